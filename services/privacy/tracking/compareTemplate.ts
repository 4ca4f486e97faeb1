import type {Rect} from '../../../models';
import type {Frame} from '../../interfaces';
import {getPatch, getScale, type Placement, type Template} from './template';

/** Separates a faded glyph from the residue that an encoder leaves after it. */
const MIN_CONTRAST_RATIO = 0.08;
/** Separates a part that identifies the content from one that matches by chance. */
const MIN_COMPARED_WIDTH_PX = 12;
/** Per sample of a row. Separates texture from a plain surface. */
const MIN_PATCH_VARIANCE = 64;

/** Bounds the size of a patch, at about 2.2 times the template on each side. */
const MAX_ZOOM_LEVEL = 40;

export type Match = {
  placement: Placement;
  /** The normalized cross-correlation; 0 when there is too little to compare. */
  score: number;
  /** Of the frame, relative to the template. It falls as content fades. */
  contrast: number;
};

/**
 * Compares `frame` with the template at `placement`, rounded
 * to half a pixel. `part` limits it to a rect in template pixels. Each row loses its own mean:
 * otherwise any two lines of text correlate, as dark stripes.
 */
export function compareTemplate(
  template: Template,
  frame: Frame,
  placement: Placement,
  part?: Rect,
): Match {
  if (placement.zoomLevel > MAX_ZOOM_LEVEL) {
    return {placement, score: 0, contrast: 0};
  }
  const x = Math.round(2 * placement.x) / 2;
  const y = Math.round(2 * placement.y) / 2;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const patch = getPatch(template, placement.zoomLevel, {
    x: x - left,
    y: y - top,
  });
  const {box, rowStep} = template;
  const scale = getScale(placement.zoomLevel);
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
    return {placement, score: 0, contrast: 0};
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
  const contrast = covariance / patchVariance;
  return patchVariance > MIN_PATCH_VARIANCE * sampleCount &&
    contrast > MIN_CONTRAST_RATIO
    ? {
        placement,
        score: covariance / Math.sqrt(frameVariance * patchVariance),
        contrast,
      }
    : {placement, score: 0, contrast: 0};
}
