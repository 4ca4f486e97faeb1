/* eslint-disable no-bitwise -- four 7-bit pixels are compared in one 32-bit operation */
import type {Frame} from '../interfaces';
import {CELL_SIZE_PX, type CellGrid} from './cellGrid';

/** A luma difference of at most 3 in each byte is encoder noise. */
const NOISE_OFFSET = 0x03030303;
const ABOVE_NOISE_BITS = ~0x07070707;

const wordsByFrame = new WeakMap<Frame, Int32Array>();

/** Returns the luma as words of four pixels; each row starts at a word boundary. */
function getWords(frame: Frame): Int32Array {
  const {luma, width, height} = frame;
  let words = wordsByFrame.get(frame);
  if (words) {
    return words;
  }
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  if (width % CELL_SIZE_PX === 0) {
    words = new Int32Array(luma.buffer, 0, columnCount * height);
  } else {
    words = new Int32Array(columnCount * height);
    const paddedLuma = new Uint8Array(words.buffer);
    for (let y = 0; y < height; y++) {
      paddedLuma.set(
        luma.subarray(y * width, (y + 1) * width),
        y * columnCount * CELL_SIZE_PX,
      );
    }
  }
  wordsByFrame.set(frame, words);
  return words;
}

/** Marks the cells in which a pixel differs by more than encoder noise. */
export function computeDifference(previous: Frame, current: Frame): CellGrid {
  const {width, height} = current;
  const previousWords = getWords(previous);
  const currentWords = getWords(current);
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  const rowCount = Math.ceil(height / CELL_SIZE_PX);
  const cells = new Uint8Array(columnCount * rowCount);
  const changedIndices: number[] = [];
  for (let y = 0; y < height; y++) {
    const endIndex = (y + 1) * columnCount;
    const cellOffset = (Math.floor(y / CELL_SIZE_PX) - y) * columnCount;
    for (let index = y * columnCount; index < endIndex; index++) {
      const delta = currentWords[index] - previousWords[index];
      if (
        delta !== 0 &&
        ((NOISE_OFFSET + delta) | (NOISE_OFFSET - delta)) & ABOVE_NOISE_BITS &&
        cells[index + cellOffset]++ === 0
      ) {
        changedIndices.push(index + cellOffset);
      }
    }
  }
  return {width, height, columnCount, rowCount, cells, changedIndices};
}
