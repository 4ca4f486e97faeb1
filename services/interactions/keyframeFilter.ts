import {
  getChangedFraction,
  isCaret,
  MAX_FRAME_GAP_MS,
  type FrameActivity,
} from './frameActivity';

/** Separate the scattered noise of a keyframe from compact input, and from a transition. */
const MIN_NOISE_REGION_COUNT = 5;
const MAX_NOISE_FRACTION = 0.12;

/** Returns a filter, called once per frame, that removes the edges that a keyframe redraws on a still screen. */
export function createKeyframeFilter(): (
  activity: FrameActivity,
) => FrameActivity {
  let lastChangeMs = -Infinity;

  return activity => {
    const {atMs, patches, speckRects} = activity;
    // A step of a fade looks the same, but it follows another step.
    const isKeyframe =
      atMs - lastChangeMs > MAX_FRAME_GAP_MS &&
      patches.length + speckRects.length >= MIN_NOISE_REGION_COUNT &&
      getChangedFraction(activity) <= MAX_NOISE_FRACTION;
    if (!patches.every(isCaret)) {
      lastChangeMs = atMs;
    }
    return isKeyframe
      ? {...activity, patches: patches.filter(patch => patch.isDistinct)}
      : activity;
  };
}
