import {sumBy} from 'es-toolkit';
import type {Point, Rect} from '../../../models';
import {expandRect, getArea, intersectRects} from '../../video/rects';

/** The shared area that separates the same position from the neighbouring line. */
const MIN_OVERLAP_RATIO = 0.5;
/** Separates a covered rect, with rounding error, from one that protrudes. */
const MIN_COVERED_RATIO = 0.999;

function measureOverlap(first: Rect[], second: Rect[]): number {
  return sumBy(first, rect =>
    sumBy(second, other => getArea(intersectRects(rect, other))),
  );
}

export function areOverlapping(first: Rect[], second: Rect[]): boolean {
  return (
    measureOverlap(first, second) >=
    MIN_OVERLAP_RATIO * Math.min(sumBy(first, getArea), sumBy(second, getArea))
  );
}

/** Boxes of one text differ between readings, so `inner` may use half of the margin. */
export function isCovered(
  inner: Rect[],
  outer: Rect[],
  margin: Point,
): boolean {
  return inner.every(rect =>
    outer.some(
      other =>
        measureOverlap(
          [rect],
          [expandRect(other, margin.x / 2, margin.y / 2)],
        ) >=
        MIN_COVERED_RATIO * getArea(rect),
    ),
  );
}
