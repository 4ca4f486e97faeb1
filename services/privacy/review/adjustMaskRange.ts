import {clamp} from 'es-toolkit';
import {AppError, type Mask, type TimeRange} from '../../../models';
import {FRAME_RATE} from '../../video/clock';

/** The shortest range that always contains a frame. */
export const MIN_MASK_DURATION_MS = Math.ceil(1000 / FRAME_RATE);

/**
 * Sets either end or both, limited to the recording and to at least one frame.
 * The track is kept whole, so that a shortened mask can be extended again.
 */
export function adjustMaskRange(
  mask: Mask,
  range: Partial<TimeRange>,
  durationMs: number,
): Mask {
  const requestedStartMs = Math.round(range.startMs ?? mask.startMs);
  const requestedEndMs = Math.round(range.endMs ?? mask.endMs);
  if (Number.isNaN(requestedStartMs) || Number.isNaN(requestedEndMs)) {
    throw new AppError(
      'input/invalid',
      `startMs and endMs must be numbers, received ${range.startMs} and ${range.endMs}`,
    );
  }
  const startLimitMs =
    range.endMs === undefined ? Math.min(mask.endMs, durationMs) : durationMs;
  const startMs = Math.max(
    0,
    Math.min(requestedStartMs, startLimitMs - MIN_MASK_DURATION_MS),
  );
  const endMs = clamp(
    requestedEndMs,
    startMs + MIN_MASK_DURATION_MS,
    durationMs,
  );
  return startMs === mask.startMs && endMs === mask.endMs
    ? mask
    : {...mask, startMs, endMs, isEdited: true};
}
