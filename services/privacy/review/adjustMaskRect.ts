import {isEqual} from 'es-toolkit';
import {AppError, FULL_FRAME_RECT, type Mask, type Rect} from '../../../models';
import {getArea, intersectRects, unionRects} from '../../video/rects';
import {getNearestContentRects} from './maskRegions';

/** Fraction of the frame. Separates a rect that can still be seen and selected from a collapsed one. */
const MIN_MASK_SIZE = 0.005;

/** A rect's extent along one axis. */
type Interval = {start: number; size: number};

const getHorizontalInterval = ({x, w}: Rect): Interval => ({start: x, size: w});
const getVerticalInterval = ({y, h}: Rect): Interval => ({start: y, size: h});

/** Throws `input/invalid` unless `rect` covers part of the frame. */
export function validateMaskRect(rect: Rect): void {
  if (!(getArea(intersectRects(rect, FULL_FRAME_RECT)) > 0)) {
    throw new AppError(
      'input/invalid',
      `rect must cover part of the frame, received ${JSON.stringify(rect)}`,
    );
  }
}

/**
 * Moves the edges of `interval` as those of `source` moved to `target`. An interval
 * smaller than `draggedSize` shrinks in proportion, so that trimming the large area
 * swept by a scroll cannot collapse the positions at rest.
 */
function adjustInterval(
  interval: Interval,
  source: Interval,
  target: Interval,
  draggedSize: number,
): Interval {
  const startOffset = target.start - source.start;
  const shrinkage = source.size - target.size;
  if (shrinkage <= 0) {
    return {
      start: interval.start + startOffset,
      size: interval.size - shrinkage,
    };
  }
  const scale = Math.min(1, interval.size / draggedSize);
  const startInset = Math.min(Math.max(startOffset, 0), shrinkage);
  const translation = startOffset - startInset;
  return {
    start: interval.start + translation + startInset * scale,
    size: Math.max(interval.size - shrinkage * scale, MIN_MASK_SIZE),
  };
}

/** Changes the mask's bounds at `timeMs` to `targetRect`, and every other position in the same way. */
export function adjustMaskRect(
  mask: Mask,
  timeMs: number,
  targetRect: Rect,
): Mask {
  validateMaskRect(targetRect);
  const draggedRects = getNearestContentRects(mask, timeMs);
  const sourceRect = draggedRects.reduce(unionRects);
  if (isEqual(sourceRect, targetRect)) {
    return mask;
  }
  if (mask.track.length === 0) {
    return {...mask, rect: targetRect, isEdited: true};
  }

  function adjustRect(rect: Rect): Rect {
    const [horizontal, vertical] = [
      getHorizontalInterval,
      getVerticalInterval,
    ].map(getInterval =>
      adjustInterval(
        getInterval(rect),
        getInterval(sourceRect),
        getInterval(targetRect),
        Math.max(...draggedRects.map(dragged => getInterval(dragged).size)),
      ),
    );
    return {
      x: horizontal.start,
      y: vertical.start,
      w: horizontal.size,
      h: vertical.size,
    };
  }

  return {
    ...mask,
    rect: adjustRect(mask.rect),
    track: mask.track.map(entry => ({...entry, rect: adjustRect(entry.rect)})),
    isEdited: true,
  };
}
