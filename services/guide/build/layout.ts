import type {Rect} from '../../../models';
import {getArea, getCenter, intersectRects} from '../../video/rects';

export function isOverlapping(first: Rect, second: Rect): boolean {
  return getArea(intersectRects(first, second)) > 0;
}

/** True when the vertical centre of either rect lies within the other. */
export function isInSameRow(first: Rect, second: Rect): boolean {
  return (
    Math.abs(getCenter(first).y - getCenter(second).y) <=
    Math.max(first.h, second.h) / 2
  );
}

/** Returns the vertical distance from the bottom of `upper` to the top of `lower`. */
export function getVerticalGap(upper: Rect, lower: Rect): number {
  return lower.y - upper.y - upper.h;
}
