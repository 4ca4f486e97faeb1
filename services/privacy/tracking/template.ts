import {clamp, range} from 'es-toolkit';
import type {Point, Rect, Size} from '../../../models';
import type {Frame} from '../../interfaces';

/** The ratio between two zoom levels. It moves the ends of a typical value by under a pixel. */
const ZOOM_STEP = 1.02;
/** A short word alone matches any other, so its template includes the surroundings. */
const MIN_WIDTH_PX = 20;
/** Bounds the cost of one comparison: a larger template skips rows. */
const MAX_SAMPLE_COUNT = 1000;

/** The top-left corner of a template in frame pixels, and its zoom level. */
export type Placement = Point & {zoomLevel: number};

/** Luma smoothed with the kernel 1, 2, 1 along a row, plus the same for the row below. */
type Patch = Size & {values: Int16Array};

export type Template = {
  frameSize: Size;
  /** Whole pixels of the frame that the template was cut from. */
  box: Rect;
  /** The pixels of `box`, and a border of one pixel. */
  source: Patch;
  rowStep: number;
  /** Every `rowStep`th row of `source`, resampled for one zoom level and half-pixel phase. */
  patches: Map<number, Patch>;
};

/** Glyphs are narrower than two pixels, so without smoothing a subpixel shift changes their pattern. */
function cutSource(
  {luma, width: frameWidth, height: frameHeight}: Frame,
  box: Rect,
): Patch {
  const width = box.w + 2;
  const height = box.h + 2;
  const values = new Int16Array(width * height);
  const columns = range(box.x - 1, box.x + box.w + 1).map(x =>
    clamp(x, 1, frameWidth - 2),
  );
  for (let row = 0; row < height; row++) {
    const rowOffset = clamp(box.y + row - 1, 0, frameHeight - 2) * frameWidth;
    for (let column = 0; column < width; column++) {
      const index = rowOffset + columns[column];
      const lowerIndex = index + frameWidth;
      values[row * width + column] =
        luma[index - 1] +
        luma[lowerIndex - 1] +
        2 * (luma[index] + luma[lowerIndex]) +
        luma[index + 1] +
        luma[lowerIndex + 1];
    }
  }
  return {width, height, values};
}

export function createTemplate(frame: Frame, contentBox: Rect): Template {
  const marginPx = Math.max(1, (MIN_WIDTH_PX - contentBox.w) / 2);
  const x = clamp(Math.floor(contentBox.x - marginPx), 0, frame.width - 1);
  const y = clamp(Math.floor(contentBox.y), 0, frame.height - 1);
  const w =
    clamp(
      Math.ceil(contentBox.x + contentBox.w + marginPx),
      x + 1,
      frame.width,
    ) - x;
  const h =
    clamp(Math.ceil(contentBox.y + contentBox.h), y + 1, frame.height) - y;
  const box = {x, y, w, h};
  return {
    frameSize: {width: frame.width, height: frame.height},
    box,
    source: cutSource(frame, box),
    rowStep: Math.ceil((w * h) / MAX_SAMPLE_COUNT),
    patches: new Map(),
  };
}

export function getScale(zoomLevel: number): number {
  return ZOOM_STEP ** zoomLevel;
}

export function getPlacedBox(
  {box}: Template,
  {x, y, zoomLevel}: Placement,
): Rect {
  const scale = getScale(zoomLevel);
  return {x, y, w: box.w * scale, h: box.h * scale};
}

export function shiftPlacement(
  {x, y, zoomLevel}: Placement,
  shift: Point,
): Placement {
  return {x: x + shift.x, y: y + shift.y, zoomLevel};
}

export function subtractPlacements(
  first: Placement,
  second: Placement,
): Placement {
  return {
    x: first.x - second.x,
    y: first.y - second.y,
    zoomLevel: first.zoomLevel - second.zoomLevel,
  };
}

/** Changes the zoom level by `levelCount` and keeps `origin` fixed. */
export function zoomPlacement(
  {x, y, zoomLevel}: Placement,
  levelCount: number,
  origin: Point,
): Placement {
  const ratio = getScale(levelCount);
  return {
    x: origin.x + (x - origin.x) * ratio,
    y: origin.y + (y - origin.y) * ratio,
    zoomLevel: zoomLevel + levelCount,
  };
}

function renderPatch(
  {source, box, rowStep}: Template,
  scale: number,
  phase: Point,
): Patch {
  const width = Math.round(box.w * scale);
  const height = Math.round(box.h * scale);
  const values = new Int16Array(width * Math.ceil(height / rowStep));
  const sourceValues = source.values;
  const firstX = (0.5 - phase.x) / scale + 0.5;
  let index = 0;
  for (let row = 0; row < height; row += rowStep) {
    const y = (row + 0.5 - phase.y) / scale + 0.5;
    const rowOffset = Math.floor(y) * source.width;
    const lowerWeight = y % 1;
    for (let column = 0; column < width; column++) {
      const x = firstX + column / scale;
      const left = Math.floor(x);
      const upperIndex = rowOffset + left;
      const lowerIndex = upperIndex + source.width;
      const upper =
        sourceValues[upperIndex] +
        (sourceValues[upperIndex + 1] - sourceValues[upperIndex]) * (x - left);
      const lower =
        sourceValues[lowerIndex] +
        (sourceValues[lowerIndex + 1] - sourceValues[lowerIndex]) * (x - left);
      values[index++] = upper + (lower - upper) * lowerWeight;
    }
  }
  return {width, height, values};
}

export function getPatch(
  template: Template,
  zoomLevel: number,
  phase: Point,
): Patch {
  const key = 4 * zoomLevel + 4 * phase.y + 2 * phase.x;
  let patch = template.patches.get(key);
  if (!patch) {
    patch = renderPatch(template, getScale(zoomLevel), phase);
    template.patches.set(key, patch);
  }
  return patch;
}
