import type {Rect, TimeRange} from '../../../models';
import {computeFrameChange, type FrameChange} from '../../frames/frameChange';
import type {Motion} from '../../frames/motion';
import type {Frame} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {forEachFrame} from '../../video/forEachFrame';

/** A slow fade passes as noise from frame to frame, and shows over this interval. */
const DRIFT_CHECK_INTERVAL_MS = 160;

/** A frame that differs visibly from the frame of the previous update. */
export type FrameUpdate = {
  frame: Frame;
  changedRects: Rect[];
  motions: Motion[];
};

/** Returns the change since the last frame that passed, or undefined when only noise changed. */
export type NoiseFilter = (
  frame: Frame,
  change: FrameChange | undefined,
) => FrameChange | undefined;

/** The first frame always passes, with an empty change. */
export function createNoiseFilter(): NoiseFilter {
  let passedFrame: Frame | undefined;
  let checkedAtMs = 0;
  return (frame, change) => {
    let visibleChange = change?.changedRects.length ? change : undefined;
    if (!visibleChange) {
      if (passedFrame && frame.atMs - checkedAtMs < DRIFT_CHECK_INTERVAL_MS) {
        return undefined;
      }
      visibleChange = computeFrameChange(passedFrame ?? frame, frame);
    }
    checkedAtMs = frame.atMs;
    if (passedFrame && visibleChange.changedRects.length === 0) {
      return undefined;
    }
    passedFrame = frame;
    return visibleChange;
  };
}

/**
 * Decodes the updates in `range`. Without `previousFrame`, the first frame is an update
 * with no change.
 */
export async function readFrameUpdates(
  job: ProjectJob,
  range: TimeRange,
  previousFrame?: Frame,
): Promise<FrameUpdate[]> {
  const updates: FrameUpdate[] = [];
  await forEachFrame(job, range, frame => {
    const lastFrame = updates.at(-1)?.frame ?? previousFrame;
    const {changedRects, motions} = computeFrameChange(
      lastFrame ?? frame,
      frame,
    );
    if (!lastFrame || changedRects.length > 0) {
      updates.push({frame, changedRects, motions});
    }
  });
  return updates;
}
