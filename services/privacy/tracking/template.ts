import {clamp, range} from 'es-toolkit';
import type {Point, Rect, Size} from '../../../models';
import type {Frame} from '../../interfaces';

/** The ratio between two zoom levels. It moves the ends of a typical value by under a pixel. */
const ZOOM_STEP = 1.02;
/** A short word alone matches any other, so its template includes the surroundings. */
const MIN_WIDTH_PX = 20;
/** Bounds the cost of one comparison: a larger template skips rows. */
const MAX_SAMPLE_COUNT = 1000;
/** Separates a faded glyph from the residue that an encoder leaves after it. */
const MIN_CONTRAST_RATIO = 0.1;
/** Separates a part that identifies the content from one that matches by chance. */
const MIN_COMPARED_WIDTH_PX = 12;
/** Per sample of a row. Separates texture from a plain surface. */
const MIN_PATCH_VARIANCE = 64;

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

export function getPlacedBox(
  {box}: Template,
  {x, y, zoomLevel}: Placement,
): Rect {
  const scale = ZOOM_STEP ** zoomLevel;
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
  const ratio = ZOOM_STEP ** levelCount;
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

function getPatch(template: Template, zoomLevel: number, phase: Point): Patch {
  const key = 4 * zoomLevel + 4 * phase.y + 2 * phase.x;
  let patch = template.patches.get(key);
  if (!patch) {
    patch = renderPatch(template, ZOOM_STEP ** zoomLevel, phase);
    template.patches.set(key, patch);
  }
  return patch;
}

/**
 * Returns the normalized cross-correlation of `frame` and the template at `placement`, rounded
 * to half a pixel. `part` limits it to a rect in template pixels. Each row loses its own mean:
 * otherwise any two lines of text correlate, as dark stripes.
 */
export function computeCorrelation(
  template: Template,
  frame: Frame,
  placement: Placement,
  part?: Rect,
): number {
  const x = Math.round(2 * placement.x) / 2;
  const y = Math.round(2 * placement.y) / 2;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const patch = getPatch(template, placement.zoomLevel, {
    x: x - left,
    y: y - top,
  });
  const {box, rowStep} = template;
  const scale = ZOOM_STEP ** placement.zoomLevel;
  const {x: partX, y: partY, w, h} = part ?? {x: 0, y: 0, w: box.w, h: box.h};
  const startColumn = Math.max(Math.round(partX * scale), 1 - left);
  const columnCount =
    Math.min(Math.round((partX + w) * scale), frame.width - 1 - left) -
    startColumn;
  const startRow =
    Math.ceil(Math.max(Math.round(partY * scale), -top) / rowStep) * rowStep;
  const endRow =
    Math.min(Math.round((partY + h) * scale), frame.height - top) - 1;
  if (columnCount < MIN_COMPARED_WIDTH_PX) {
    return 0;
  }
  const {luma} = frame;
  const lowerLuma = luma.subarray(frame.width);
  const {values} = patch;
  // After smoothing, every second column carries the whole signal.
  const sampleCount = Math.ceil(columnCount / 2);
  let covariance = 0;
  let frameVariance = 0;
  let patchVariance = 0;
  for (let row = startRow; row < endRow; row += rowStep) {
    let frameIndex = (top + row) * frame.width + left + startColumn;
    let patchIndex = (row / rowStep) * patch.width + startColumn;
    const endIndex = patchIndex + columnCount;
    let leftValue = luma[frameIndex - 1] + lowerLuma[frameIndex - 1];
    let frameSum = 0;
    let patchSum = 0;
    let frameSquares = 0;
    let patchSquares = 0;
    let products = 0;
    for (; patchIndex < endIndex; patchIndex += 2, frameIndex += 2) {
      const rightValue = luma[frameIndex + 1] + lowerLuma[frameIndex + 1];
      const frameValue =
        leftValue + 2 * (luma[frameIndex] + lowerLuma[frameIndex]) + rightValue;
      leftValue = rightValue;
      const patchValue = values[patchIndex];
      frameSum += frameValue;
      patchSum += patchValue;
      frameSquares += frameValue * frameValue;
      patchSquares += patchValue * patchValue;
      products += frameValue * patchValue;
    }
    covariance += products - (frameSum * patchSum) / sampleCount;
    frameVariance += frameSquares - (frameSum * frameSum) / sampleCount;
    patchVariance += patchSquares - (patchSum * patchSum) / sampleCount;
  }
  return patchVariance > MIN_PATCH_VARIANCE * sampleCount &&
    frameVariance > MIN_CONTRAST_RATIO ** 2 * patchVariance
    ? covariance / Math.sqrt(frameVariance * patchVariance)
    : 0;
}
