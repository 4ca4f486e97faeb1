import type {ProjectJob} from '../../jobs/projectJob';
import {readFrameSteps, type FrameStep} from './frameSteps';
import {createTransition, type Transition} from './transition';

/** Bounds the memory of the frames that one read returns. */
export const READ_DURATION_MS = 4000;

/**
 * Calls `visitTransition` backward from the last of `recentSteps` until it returns false or
 * the video starts. Frames before `recentSteps` are decoded again.
 */
export async function walkBackward(
  job: ProjectJob,
  recentSteps: FrameStep[],
  visitTransition: (transition: Transition) => Promise<boolean>,
): Promise<void> {
  let steps = recentSteps;
  for (;;) {
    for (let index = steps.length - 1; index > 0; index--) {
      if (
        !(await visitTransition(
          createTransition(steps[index - 1].frame, steps[index], -1),
        ))
      ) {
        return;
      }
    }
    const earliestMs = steps[0].frame.atMs;
    if (earliestMs === 0) {
      return;
    }
    steps = await readFrameSteps(job, {
      startMs: Math.max(0, earliestMs - READ_DURATION_MS),
      endMs: earliestMs + 1,
    });
  }
}
