import type {Frame} from '../interfaces';
import {
  getChangedFraction,
  isCaret,
  MAX_FRAME_GAP_MS,
  type FrameActivity,
} from './frameActivity';
import {
  getSignature,
  getSignatureDistance,
  type ScreenSignature,
} from './screenSignature';

/** Separates the last phase of an animation from the user's fastest reaction to it. */
export const MAX_SETTLING_GAP_MS = 200;
/** Bounds the memory of a burst that never ends, such as a full-screen video. */
export const MAX_BURST_FRAME_COUNT = 150;
/** Separates the settling of an animation from its main part, as a ratio of changed areas. */
const SETTLED_RATIO = 0.2;
/** Of the viewport. Separates a transition from the feedback of a press. */
const MIN_TRANSITION_FRACTION = 0.15;

/** Consecutive frames with activity. */
export type Burst = {
  activities: FrameActivity[];
  /** The stable frame before the burst. */
  frameBefore: Frame;
  firstFrame: Frame;
  lastFrame: Frame;
  /** How long the screen was still before the burst. */
  idleMs: number;
  /** The sum of the signature distances between consecutive frames. */
  pathDistance: number;
};

export type BurstTracker = {
  /** Returns the burst that ended before `frame`, if any. */
  addFrame(
    previousFrame: Frame,
    frame: Frame,
    activity: FrameActivity,
  ): Burst | undefined;
  /** Returns the burst that is open at the end of the recording, if any. */
  endBurst(): Burst | undefined;
};

/** True when `next` starts a new transition while the previous one is settling. */
function isRestart(activities: FrameActivity[], next: FrameActivity): boolean {
  const nextFraction = getChangedFraction(next);
  if (nextFraction < MIN_TRANSITION_FRACTION) {
    return false;
  }
  const recentFraction = Math.max(
    ...activities.slice(-2).map(getChangedFraction),
  );
  return (
    recentFraction < SETTLED_RATIO * nextFraction &&
    activities.some(
      activity =>
        getChangedFraction(activity) >=
        Math.max(MIN_TRANSITION_FRACTION, recentFraction / SETTLED_RATIO),
    )
  );
}

function isContinuation(
  {activities, lastFrame}: Burst,
  next: FrameActivity,
): boolean {
  return (
    next.atMs - lastFrame.atMs <= MAX_FRAME_GAP_MS &&
    next.viewport.rotationDegrees === activities[0].viewport.rotationDegrees &&
    activities.length < MAX_BURST_FRAME_COUNT &&
    !isRestart(activities, next)
  );
}

export function createBurstTracker(): BurstTracker {
  let openBurst: (Burst & {signature: ScreenSignature}) | undefined;
  let lastActivityMs = -Infinity;

  function endBurst(): Burst | undefined {
    const burst = openBurst;
    openBurst = undefined;
    return burst;
  }

  function extendBurst(
    previousFrame: Frame,
    frame: Frame,
    activity: FrameActivity,
  ): void {
    openBurst ??= {
      activities: [],
      frameBefore: previousFrame,
      firstFrame: frame,
      lastFrame: frame,
      idleMs: frame.atMs - lastActivityMs,
      pathDistance: 0,
      signature: getSignature(previousFrame),
    };
    const signature = getSignature(frame);
    openBurst.activities.push(activity);
    openBurst.lastFrame = frame;
    openBurst.pathDistance += getSignatureDistance(
      openBurst.signature,
      signature,
    );
    openBurst.signature = signature;
    lastActivityMs = frame.atMs;
  }

  return {
    addFrame(previousFrame, frame, activity) {
      const endedBurst =
        openBurst && !isContinuation(openBurst, activity)
          ? endBurst()
          : undefined;
      if (!activity.patches.every(isCaret)) {
        extendBurst(previousFrame, frame, activity);
      }
      return endedBurst;
    },
    endBurst,
  };
}
