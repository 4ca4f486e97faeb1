/* eslint-disable no-bitwise -- four 7-bit pixels are compared in one 32-bit operation */
import type {Frame} from '../interfaces';
import {
  CELL_SIZE_PX,
  REDRAWN_CELL,
  REPLACED_CELL,
  TINTED_CELL,
  type CellGrid,
} from './cellGrid';

// The difference of two words holds four signed pixel differences. Adding an offset to each
// byte leaves its high bits clear exactly when that difference is inside a range.

/** Differences of -8 to 7 may be encoder noise at an edge. */
const NOISE_OFFSET = 0x08080808;
const ABOVE_NOISE_BITS = ~0x0f0f0f0f;
/** Differences of -16 to 15 may be noise too, but only in a keyframe at a low bit rate. */
const KEYFRAME_OFFSET = 0x10101010;
const ABOVE_KEYFRAME_BITS = ~0x1f1f1f1f;
/** The sum of a cell's 16 differences. Separates a highlight from noise, whose mean is 0. */
const MIN_TINT_SUM = 32;

/** Element `k` is the luma from pixel row `k` on, in words, so one index addresses a whole cell. */
type CellRows = Int32Array[];

const cellRowsByFrame = new WeakMap<Frame, CellRows>();

function padToWholeCells(
  {luma, width, height}: Frame,
  columnCount: number,
  rowCount: number,
): Uint8Array {
  const stride = columnCount * CELL_SIZE_PX;
  if (stride === width && rowCount * CELL_SIZE_PX === height) {
    return luma;
  }
  const paddedLuma = new Uint8Array(stride * rowCount * CELL_SIZE_PX);
  for (let y = 0; y < height; y++) {
    paddedLuma.set(luma.subarray(y * width, (y + 1) * width), y * stride);
  }
  return paddedLuma;
}

function getCellRows(
  frame: Frame,
  columnCount: number,
  rowCount: number,
): CellRows {
  let cellRows = cellRowsByFrame.get(frame);
  if (!cellRows) {
    const {buffer, length} = padToWholeCells(frame, columnCount, rowCount);
    const words = new Int32Array(buffer, 0, length / CELL_SIZE_PX);
    cellRows = [0, 1, 2, 3].map(row => words.subarray(row * columnCount));
    cellRowsByFrame.set(frame, cellRows);
  }
  return cellRows;
}

/** Marks the cells that differ by more than encoder noise. Both frames have the same size. */
export function computeDifference(previous: Frame, current: Frame): CellGrid {
  const {width, height} = current;
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  const rowCount = Math.ceil(height / CELL_SIZE_PX);
  const [old0, old1, old2, old3] = getCellRows(previous, columnCount, rowCount);
  const [new0, new1, new2, new3] = getCellRows(current, columnCount, rowCount);
  const cells = new Uint8Array(columnCount * rowCount);
  const changedIndices: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    const startIndex = row * CELL_SIZE_PX * columnCount;
    const endIndex = startIndex + columnCount;
    const cellOffset = row * columnCount - startIndex;
    for (let index = startIndex; index < endIndex; index++) {
      const delta0 = new0[index] - old0[index];
      const delta1 = new1[index] - old1[index];
      const delta2 = new2[index] - old2[index];
      const delta3 = new3[index] - old3[index];
      if ((delta0 | delta1 | delta2 | delta3) === 0) {
        continue;
      }
      if (
        ((delta0 + NOISE_OFFSET) |
          (delta1 + NOISE_OFFSET) |
          (delta2 + NOISE_OFFSET) |
          (delta3 + NOISE_OFFSET)) &
        ABOVE_NOISE_BITS
      ) {
        const isReplaced =
          ((delta0 + KEYFRAME_OFFSET) |
            (delta1 + KEYFRAME_OFFSET) |
            (delta2 + KEYFRAME_OFFSET) |
            (delta3 + KEYFRAME_OFFSET)) &
          ABOVE_KEYFRAME_BITS;
        cells[index + cellOffset] = isReplaced ? REPLACED_CELL : REDRAWN_CELL;
        changedIndices.push(index + cellOffset);
        continue;
      }
      // 256 ≡ 1 (mod 255), so the remainder is the magnitude of the sum of the bytes, or 255 minus it.
      const remainder = Math.abs((delta0 + delta1 + delta2 + delta3) % 255);
      if (remainder >= MIN_TINT_SUM && remainder <= 255 - MIN_TINT_SUM) {
        cells[index + cellOffset] = TINTED_CELL;
        changedIndices.push(index + cellOffset);
      }
    }
  }
  return {width, height, columnCount, rowCount, cells, changedIndices};
}
