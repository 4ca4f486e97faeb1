import {clamp, sortBy} from 'es-toolkit';
import type {Mask, Point, Rect} from '../../../models';
import {getMaskRectsAt} from '../../../services/privacy/review/maskRegions';
import {
  getArea,
  getCenter,
  intersectRects,
} from '../../../services/video/rects';

function getDistance(rect: Rect, {x, y}: Point): number {
  return Math.hypot(
    x - clamp(x, rect.x, rect.x + rect.w),
    y - clamp(y, rect.y, rect.y + rect.h),
  );
}

/** Returns the mask in `touchRect` that is nearest to its center; of nested masks, the smallest. */
export function findTouchedMask(
  masks: Mask[],
  timeMs: number,
  touchRect: Rect,
): Mask | undefined {
  const candidates = masks.flatMap(mask =>
    getMaskRectsAt(mask, timeMs)
      .filter(rect => getArea(intersectRects(rect, touchRect)) > 0)
      .map(rect => ({
        mask,
        distance: getDistance(rect, getCenter(touchRect)),
        area: getArea(rect),
      })),
  );
  return sortBy(candidates, ['distance', 'area']).at(0)?.mask;
}
