import type {Rect} from '../../../models';
import type {Frame} from '../../interfaces';
import {intersectRects} from '../../video/rects';

/** The luma difference within a row that separates a glyph from a plain background. */
const MIN_GLYPH_CONTRAST = 10;

/** Returns true when `box`, in frame pixels, holds no glyph. A horizontal rule is plain. */
export function isPlainBox({luma, width, height}: Frame, box: Rect): boolean {
  const {x, y, w, h} = intersectRects(box, {x: 0, y: 0, w: width, h: height});
  for (let row = Math.round(y); row < Math.round(y + h); row++) {
    const values = luma.subarray(
      row * width + Math.round(x),
      row * width + Math.round(x + w),
    );
    if (
      values.some(value => Math.abs(value - values[0]) >= MIN_GLYPH_CONTRAST)
    ) {
      return false;
    }
  }
  return true;
}
