import type {Rect} from '../../models';
import type {Frame} from '../interfaces';
import {toNormalizedRect, toPixelRect} from '../video/rects';

/** The luma difference that separates a redrawn pixel from encoder noise. */
const MIN_PIXEL_DIFFERENCE = 8;

export type ChangedPixels = {rect: Rect; pixelCount: number};

/** Returns the exact bounds of the change inside a small `region`. Both rects are normalized. */
export function measureChangedPixels(
  previous: Frame,
  current: Frame,
  region: Rect,
): ChangedPixels {
  const {x: startX, y: startY, w, h} = toPixelRect(region, current);
  let left = startX + w;
  let top = startY + h;
  let right = startX;
  let bottom = startY;
  let pixelCount = 0;
  for (let y = startY; y < startY + h; y++) {
    for (let x = startX; x < startX + w; x++) {
      const index = y * current.width + x;
      const difference = current.luma[index] - previous.luma[index];
      if (
        difference >= MIN_PIXEL_DIFFERENCE ||
        difference <= -MIN_PIXEL_DIFFERENCE
      ) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = y + 1;
        pixelCount++;
      }
    }
  }
  return {
    rect:
      pixelCount === 0
        ? region
        : toNormalizedRect(
            {x: left, y: top, w: right - left, h: bottom - top},
            current,
          ),
    pixelCount,
  };
}
