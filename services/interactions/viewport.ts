import type {Rect, RotationDegrees, Size} from '../../models';
import type {Frame} from '../interfaces';
import {toNormalizedRect, toPixelRect} from '../video/rects';
import {invertRotation, rotateRect, rotateSize} from '../video/rotation';

/**
 * The frame as the user saw it. Every rule of the detector works in its pixels,
 * so "top" and "down" keep their meaning when the content is sideways.
 */
export type Viewport = Size & {rotationDegrees: RotationDegrees};

export function createViewport(
  frameSize: Size,
  rotationDegrees: RotationDegrees,
): Viewport {
  return {...rotateSize(frameSize, rotationDegrees), rotationDegrees};
}

/** Converts a normalized frame rect to viewport pixels. */
export function toViewportRect(rect: Rect, viewport: Viewport): Rect {
  return toPixelRect(rotateRect(rect, viewport.rotationDegrees), viewport);
}

/** The inverse of `toViewportRect`. */
export function fromViewportRect(rect: Rect, viewport: Viewport): Rect {
  return rotateRect(
    toNormalizedRect(rect, viewport),
    invertRotation(viewport.rotationDegrees),
  );
}

/** Exact for whole pixels. */
export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

/** Returns the luma of the viewport pixel (`x`, `y`). */
export function getViewportLuma(
  {luma, width, height}: Frame,
  {rotationDegrees}: Viewport,
  x: number,
  y: number,
): number {
  switch (rotationDegrees) {
    case 0:
      return luma[y * width + x];
    case 90:
      return luma[(height - 1 - x) * width + y];
    case 180:
      return luma[(height - 1 - y) * width + width - 1 - x];
    case 270:
      return luma[x * width + width - 1 - y];
  }
}
