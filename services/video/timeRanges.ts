import type {TimeRange} from '../../models';

export function containsTime(range: TimeRange, timeMs: number): boolean {
  'worklet';
  return range.startMs <= timeMs && timeMs < range.endMs;
}

export function areRangesOverlapping(
  first: TimeRange,
  second: TimeRange,
): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Returns sorted, disjoint ranges that cover the same times as `ranges`. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  const sortedRanges = [...ranges].sort(
    (first, second) => first.startMs - second.startMs,
  );
  for (const {startMs, endMs} of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) {
      lastRange.endMs = Math.max(lastRange.endMs, endMs);
    } else {
      mergedRanges.push({startMs, endMs});
    }
  }
  return mergedRanges;
}
