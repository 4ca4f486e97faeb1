import {range} from 'es-toolkit';
import type {Rect} from '../../../models';
import {CELL_SIZE_PX, REDRAWN_CELL, type CellGrid} from '../../frames/cellGrid';
import type {Frame} from '../../interfaces';
import {toPixelRect} from '../../video/rects';

/** The luma step along a line that separates a glyph's stroke from noise and gradients. */
const MIN_STROKE_CONTRAST = 5;
/** Separates a stroke that a highlight or a scrim changed from one that was absent or faint. */
const MIN_KEPT_CONTRAST_RATIO = 0.6;

/** How much encoder noise changes the step between two pixels. */
const MAX_STEP_NOISE = 7;

const UNKNOWN = 0;
const PLAIN = 1;
const STROKED = 2;

/** Tells which cells of one frame can hold text. Cells are indexed as in `CellGrid`. */
export type TextCells = {
  frame: Frame;
  /** Returns true when most cells along the middle of the normalized `rect` have a stroke. */
  hasLine(rect: Rect): boolean;
  /** Returns true when the cell has a stroke that `otherFrame` lacks. */
  hasNewStroke(cellIndex: number, otherFrame: Frame): boolean;
  /** Returns true when the cell is in a run of `minCellCount` stroked cells that satisfy `isIncluded`. */
  isInRun(
    cellIndex: number,
    minCellCount: number,
    isIncluded?: (cellIndex: number) => boolean,
  ): boolean;
};

export function listRedrawnCells({cells, changedIndices}: CellGrid): number[] {
  return changedIndices.filter(index => cells[index] >= REDRAWN_CELL);
}

function isNewStep(step: number, otherStep: number): boolean {
  return (
    otherStep / step < MIN_KEPT_CONTRAST_RATIO &&
    Math.abs(step - otherStep) > MAX_STEP_NOISE
  );
}

export function createTextCells(frame: Frame, isSideways: boolean): TextCells {
  const {luma, width, height} = frame;
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  const rowCount = Math.ceil(height / CELL_SIZE_PX);
  const states = new Uint8Array(columnCount * rowCount);
  const pixelStride = isSideways ? width : 1;
  const cellStride = isSideways ? columnCount : 1;

  function findStroke(cellIndex: number, otherLuma?: Uint8Array): boolean {
    const left = (cellIndex % columnCount) * CELL_SIZE_PX;
    const top = Math.floor(cellIndex / columnCount) * CELL_SIZE_PX;
    const right = Math.min(left + CELL_SIZE_PX, isSideways ? width : width - 1);
    const bottom = Math.min(
      top + CELL_SIZE_PX,
      isSideways ? height - 1 : height,
    );
    for (let y = top; y < bottom; y++) {
      for (
        let index = y * width + left, endIndex = y * width + right;
        index < endIndex;
        index++
      ) {
        const step = luma[index + pixelStride] - luma[index];
        if (
          (step >= MIN_STROKE_CONTRAST || step <= -MIN_STROKE_CONTRAST) &&
          (!otherLuma ||
            isNewStep(step, otherLuma[index + pixelStride] - otherLuma[index]))
        ) {
          return true;
        }
      }
    }
    return false;
  }

  function hasStroke(cellIndex: number): boolean {
    if (states[cellIndex] === UNKNOWN) {
      states[cellIndex] = findStroke(cellIndex) ? STROKED : PLAIN;
    }
    return states[cellIndex] === STROKED;
  }

  function hasLine(rect: Rect): boolean {
    const {x, y, w, h} = toPixelRect(rect, frame);
    const points = isSideways
      ? range(y, y + h, CELL_SIZE_PX).map(pointY => ({x: x + w / 2, y: pointY}))
      : range(x, x + w, CELL_SIZE_PX).map(pointX => ({
          x: pointX,
          y: y + h / 2,
        }));
    const strokedPoints = points.filter(point =>
      hasStroke(
        Math.floor(point.y / CELL_SIZE_PX) * columnCount +
          Math.floor(point.x / CELL_SIZE_PX),
      ),
    );
    return 2 * strokedPoints.length >= points.length;
  }

  return {
    frame,
    hasLine,
    hasNewStroke: (cellIndex, otherFrame) =>
      hasStroke(cellIndex) && findStroke(cellIndex, otherFrame.luma),
    isInRun(cellIndex, minCellCount, isIncluded) {
      if (isIncluded?.(cellIndex) === false || !hasStroke(cellIndex)) {
        return false;
      }
      const lineStart = isSideways ? 0 : cellIndex - (cellIndex % columnCount);
      const lineEnd = isSideways ? states.length : lineStart + columnCount;
      let cellCount = 1;
      for (
        let stride = -cellStride;
        stride <= cellStride;
        stride += 2 * cellStride
      ) {
        let index = cellIndex + stride;
        while (
          cellCount < minCellCount &&
          index >= lineStart &&
          index < lineEnd &&
          isIncluded?.(index) !== false &&
          hasStroke(index)
        ) {
          cellCount++;
          index += stride;
        }
      }
      return cellCount === minCellCount;
    },
  };
}
