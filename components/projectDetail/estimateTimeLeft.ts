import type {ProcessingProgress} from '../../services/processing/progress';

export type TimeLeft = {unit: 'seconds' | 'minutes'; amount: number};

/** Below this fraction, a skipped transcription dominates the measured rate. */
const MIN_ESTIMATE_FRACTION = 0.15;

/** A finer estimate would flicker. */
const ROUNDING_SECONDS = 5;

/** Extrapolates the rate so far. Undefined until the rate is meaningful. */
export function estimateTimeLeft(
  {
    totalFraction,
    startedAtMs,
  }: Pick<ProcessingProgress, 'totalFraction' | 'startedAtMs'>,
  nowMs: number,
): TimeLeft | undefined {
  if (totalFraction < MIN_ESTIMATE_FRACTION) {
    return undefined;
  }
  const remainingSeconds =
    ((nowMs - startedAtMs) / 1000) * (1 / totalFraction - 1);
  const roundedSeconds =
    Math.max(1, Math.ceil(remainingSeconds / ROUNDING_SECONDS)) *
    ROUNDING_SECONDS;
  return roundedSeconds < 60
    ? {unit: 'seconds', amount: roundedSeconds}
    : {unit: 'minutes', amount: Math.round(roundedSeconds / 60)};
}
