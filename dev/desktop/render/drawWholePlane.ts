import sharp from 'sharp';
import type {Rect} from '../../../models';
import {toPixelRect} from '../../../services/video/rects';
import type {Plane} from './planes';

/** A faster `drawLayer` for an uncropped source. sharp cannot crop at a fraction of a pixel. */
export async function drawWholePlane(
  {samples, width, height}: Plane,
  canvas: Plane,
  targetRect: Rect,
): Promise<void> {
  const {x, y, w, h} = toPixelRect(targetRect, canvas);
  const scaledSamples =
    w === width && h === height
      ? samples
      : await sharp(samples, {raw: {width, height, channels: 1}})
          .resize(w, h, {fit: 'fill', kernel: 'linear'})
          .toColourspace('b-w')
          .raw()
          .toBuffer();
  for (let row = 0; row < h; row++) {
    canvas.samples.set(
      scaledSamples.subarray(row * w, (row + 1) * w),
      (y + row) * canvas.width + x,
    );
  }
}
