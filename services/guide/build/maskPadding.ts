import type {TimeRange} from '../../../models';
import {containsTime} from '../../video/timeRanges';
import type {StepDraft} from './stepDraft';

/** Longer than the padding at each end of a mask. */
const SCREENSHOT_SHIFT_MS = 300;

/**
 * A mask's padding reaches into the screens before and after its value, where it hides nothing
 * and looks like a defect. Returns a screenshot time outside it, further from the action,
 * when one of `stableRanges` shows the same screen at that time.
 */
export function avoidMaskPadding(
  {atMs, screenshotAtMs}: Pick<StepDraft, 'atMs' | 'screenshotAtMs'>,
  maskRanges: TimeRange[],
  stableRanges: TimeRange[],
): number {
  const shiftedMs =
    screenshotAtMs + Math.sign(screenshotAtMs - atMs) * SCREENSHOT_SHIFT_MS;
  const isInPadding = maskRanges.some(
    range =>
      containsTime(range, screenshotAtMs) && !containsTime(range, shiftedMs),
  );
  return isInPadding &&
    stableRanges.some(
      range =>
        containsTime(range, screenshotAtMs) && containsTime(range, shiftedMs),
    )
    ? shiftedMs
    : screenshotAtMs;
}
