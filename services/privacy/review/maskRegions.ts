import {clamp, minBy} from 'es-toolkit';
import type {Mask, MaskRegion, Rect, TimedRect} from '../../../models';
import {
  getFrameIndex,
  getFrameIndexRange,
  getFrameTimeMs,
} from '../../video/clock';
import {unionRects} from '../../video/rects';
import {containsTime} from '../../video/timeRanges';

// Masks are immutable, and overlays request their regions on every displayed frame.
const regionsByMask = new WeakMap<Mask, MaskRegion[]>();

/** Returns `mask.track`, with its first and last positions held to the ends of the mask's range. */
function getExtendedTrack({track, rect, startMs, endMs}: Mask): TimedRect[] {
  if (track.length === 0) {
    return [{startMs, endMs, rect}];
  }
  const trackStartMs = track[0].startMs;
  const trackEndMs = track.reduce(
    (latestMs, entry) => Math.max(latestMs, entry.endMs),
    0,
  );
  return track.map(entry => ({
    startMs:
      entry.startMs === trackStartMs
        ? Math.min(startMs, trackStartMs)
        : entry.startMs,
    endMs:
      entry.endMs === trackEndMs ? Math.max(endMs, trackEndMs) : entry.endMs,
    rect: entry.rect,
  }));
}

/** Returns everything that `mask` covers, whatever its state. Overlays and exports both draw these. */
export function getMaskRegions(mask: Mask): MaskRegion[] {
  const regions =
    regionsByMask.get(mask) ??
    [...getExtendedTrack(mask), ...mask.keyboardTrack]
      .map(entry => ({
        startMs: Math.max(entry.startMs, mask.startMs),
        endMs: Math.min(entry.endMs, mask.endMs),
        rect: entry.rect,
        style: mask.style,
      }))
      .filter(region => region.startMs < region.endMs);
  regionsByMask.set(mask, regions);
  return regions;
}

/** Includes the keyboard. Empty outside the mask's range. */
export function getMaskRectsAt(mask: Mask, timeMs: number): Rect[] {
  if (!containsTime(mask, timeMs)) {
    return [];
  }
  return getMaskRegions(mask)
    .filter(region => containsTime(region, timeMs))
    .map(region => region.rect);
}

/** Returns the rects over the content, without the keyboard, at the tracked time nearest to `timeMs`. */
export function getNearestContentRects(mask: Mask, timeMs: number): Rect[] {
  const track = getExtendedTrack(mask);
  const nearestMs = minBy(
    track.map(entry => clamp(timeMs, entry.startMs, entry.endMs - 1)),
    candidateMs => Math.abs(candidateMs - timeMs),
  );
  const rects = track
    .filter(entry => containsTime(entry, nearestMs ?? timeMs))
    .map(entry => entry.rect);
  return rects.length > 0 ? rects : [mask.rect];
}

/** Returns the rect that the user moves and resizes at `timeMs`. */
export function getMaskBoundsAt(mask: Mask, timeMs: number): Rect {
  return getNearestContentRects(mask, timeMs).reduce(unionRects);
}

/** Returns the frame time to show for a selected mask: `referenceMs`, limited to the mask's range. */
export function getMaskSeekMs(mask: Mask): number {
  const {startIndex, endIndex} = getFrameIndexRange(mask);
  return getFrameTimeMs(
    clamp(getFrameIndex(mask.referenceMs), startIndex, endIndex - 1),
  );
}
