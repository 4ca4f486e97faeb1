import type {Point, Rect, Size} from '../../models';

/** Separates floating-point error from a real fraction of a pixel. */
const PIXEL_EPSILON = 1e-6;

export function getArea(rect: Rect): number {
  return rect.w * rect.h;
}

export function getCenter(rect: Rect): Point {
  return {x: rect.x + rect.w / 2, y: rect.y + rect.h / 2};
}

export function containsPoint(rect: Rect, {x, y}: Point): boolean {
  'worklet';
  return (
    x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h
  );
}

/** Returns the common part; its area is 0 when the rects are disjoint. */
export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(0, Math.min(first.x + first.w, second.x + second.w) - x),
    h: Math.max(0, Math.min(first.y + first.h, second.y + second.h) - y),
  };
}

/** Returns the smallest rect that contains both. */
export function unionRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}

export function expandRect(rect: Rect, marginX: number, marginY: number): Rect {
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    w: rect.w + 2 * marginX,
    h: rect.h + 2 * marginY,
  };
}

/** Converts a normalized rect to whole pixels, rounding outward and clipping to `size`. */
export function toPixelRect(rect: Rect, {width, height}: Size): Rect {
  const clipValue = (value: number, limit: number): number =>
    Math.min(Math.max(value, 0), limit);
  const left = clipValue(Math.floor(rect.x * width + PIXEL_EPSILON), width);
  const top = clipValue(Math.floor(rect.y * height + PIXEL_EPSILON), height);
  const right = clipValue(
    Math.ceil((rect.x + rect.w) * width - PIXEL_EPSILON),
    width,
  );
  const bottom = clipValue(
    Math.ceil((rect.y + rect.h) * height - PIXEL_EPSILON),
    height,
  );
  return {
    x: left,
    y: top,
    w: Math.max(0, right - left),
    h: Math.max(0, bottom - top),
  };
}

export function toNormalizedRect(pixelRect: Rect, {width, height}: Size): Rect {
  return {
    x: pixelRect.x / width,
    y: pixelRect.y / height,
    w: pixelRect.w / width,
    h: pixelRect.h / height,
  };
}

/** Converts `rect`, which is normalized to `region`, to the coordinates that `region` is in. */
export function mapFromRegion(rect: Rect, region: Rect): Rect {
  return {
    x: region.x + rect.x * region.w,
    y: region.y + rect.y * region.h,
    w: rect.w * region.w,
    h: rect.h * region.h,
  };
}

/** The inverse of `mapFromRegion`. */
export function mapToRegion(rect: Rect, region: Rect): Rect {
  return {
    x: (rect.x - region.x) / region.w,
    y: (rect.y - region.y) / region.h,
    w: rect.w / region.w,
    h: rect.h / region.h,
  };
}

export function scaleToLongSide(
  {width, height}: Size,
  longSidePx: number,
): Size {
  const scaleSide = (sidePx: number): number =>
    Math.max(1, Math.round((sidePx * longSidePx) / Math.max(width, height)));
  return {width: scaleSide(width), height: scaleSide(height)};
}
