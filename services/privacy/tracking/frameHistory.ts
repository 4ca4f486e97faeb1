import type {ProjectJob} from '../../jobs/projectJob';
import {readFrameUpdates, type FrameUpdate} from './frameUpdates';
import {createTransition, type Transition} from './transition';

/** Bounds the memory of the frames that one read returns. */
export const READ_DURATION_MS = 4000;

/**
 * Calls `visitTransition` backward from the last of `recentUpdates` until it returns false or
 * the video starts. Frames before `recentUpdates` are decoded again.
 */
export async function walkBackward(
  job: ProjectJob,
  recentUpdates: FrameUpdate[],
  visitTransition: (transition: Transition) => Promise<boolean>,
): Promise<void> {
  let updates = recentUpdates;
  for (;;) {
    for (let index = updates.length - 1; index > 0; index--) {
      if (
        !(await visitTransition(
          createTransition(updates[index - 1].frame, updates[index], -1),
        ))
      ) {
        return;
      }
    }
    const earliestMs = updates[0].frame.atMs;
    if (earliestMs === 0) {
      return;
    }
    updates = await readFrameUpdates(job, {
      startMs: Math.max(0, earliestMs - READ_DURATION_MS),
      endMs: earliestMs + 1,
    });
  }
}
