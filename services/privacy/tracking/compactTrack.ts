import {clamp, groupBy, uniq} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type Rect,
  type TimedRect,
  type TimeRange,
} from '../../../models';
import type {ProjectJob} from '../../jobs/projectJob';
import {
  getArea,
  intersectRects,
  toNormalizedRect,
  toPixelRect,
  unionRects,
} from '../../video/rects';

/** Coordinates are rounded outward to four decimals, which is under a pixel of any screen. */
const ROUNDING_GRID = {width: 10000, height: 10000};

/** A track and the range that it covers. */
export type TrackedRegion = TimeRange & {track: TimedRect[]};

/** Replaces two rects with their union wherever that is no larger than both together. */
function mergeRects(rects: Rect[]): Rect[] {
  let mergedRects: Rect[] = [];
  for (const rect of rects) {
    let union = rect;
    const separateRects: Rect[] = [];
    for (const other of mergedRects) {
      if (
        getArea(unionRects(union, other)) <=
        getArea(union) + getArea(other)
      ) {
        union = unionRects(union, other);
      } else {
        separateRects.push(other);
      }
    }
    mergedRects = [...separateRects, union];
  }
  return mergedRects;
}

/** Returns a sorted track that covers `entries` within the video, with equal neighbours merged. */
export async function compactTrack(
  job: ProjectJob,
  entries: TimedRect[],
): Promise<TrackedRegion> {
  const {durationMs} = job.project;
  const visibleEntries = entries
    .map(({startMs, endMs, rect}) => ({
      startMs: clamp(startMs, 0, durationMs),
      endMs: clamp(endMs, 0, durationMs),
      rect: intersectRects(rect, FULL_FRAME_RECT),
    }))
    .filter(({startMs, endMs, rect}) => startMs < endMs && getArea(rect) > 0);
  const entriesByStartMs = groupBy(visibleEntries, entry => entry.startMs);
  const timesMs = uniq(
    visibleEntries.flatMap(({startMs, endMs}) => [startMs, endMs]),
  ).sort((first, second) => first - second);
  const track: TimedRect[] = [];
  const lastEntryByRect = new Map<string, TimedRect>();
  let activeEntries: TimedRect[] = [];
  for (let index = 1; index < timesMs.length; index++) {
    const startMs = timesMs[index - 1];
    const endMs = timesMs[index];
    activeEntries = [
      ...activeEntries.filter(entry => entry.endMs > startMs),
      ...(entriesByStartMs[startMs] ?? []),
    ];
    for (const mergedRect of mergeRects(
      activeEntries.map(entry => entry.rect),
    )) {
      const gridRect = toPixelRect(mergedRect, ROUNDING_GRID);
      const rectKey = Object.values(gridRect).join();
      const lastEntry = lastEntryByRect.get(rectKey);
      if (lastEntry?.endMs === startMs) {
        lastEntry.endMs = endMs;
      } else {
        const entry = {
          startMs,
          endMs,
          rect: toNormalizedRect(gridRect, ROUNDING_GRID),
        };
        track.push(entry);
        lastEntryByRect.set(rectKey, entry);
      }
    }
    await job.yieldIfDue();
  }
  return {startMs: timesMs.at(0) ?? 0, endMs: timesMs.at(-1) ?? 0, track};
}
