import type {Frame} from '../interfaces';
import {CELL_SIZE_PX, type CellGrid} from './cellGrid';

/** Content at (x, y) in the previous frame is at (x + `dx`, y + `dy`) in the current one, in frame pixels. */
export type Motion = {
  dx: number;
  dy: number;
  /** The fraction of the changed content that this translation explains. */
  support: number;
};

const PROBE_COUNT = 64;
/** Separates resampling error from different content. */
const MATCH_TOLERANCE = 6;
const MIN_SUPPORT = 0.5;

function selectProbes(
  previous: Frame,
  current: Frame,
  grid: CellGrid,
): number[] {
  const {changedIndices, columnCount, width, height} = grid;
  const stride = Math.max(1, changedIndices.length / PROBE_COUNT);
  const probes: number[] = [];
  for (let position = 0; position < changedIndices.length; position += stride) {
    const cellIndex = changedIndices[Math.floor(position)];
    const left = Math.min(
      (cellIndex % columnCount) * CELL_SIZE_PX,
      width - CELL_SIZE_PX,
    );
    const top = Math.min(
      Math.floor(cellIndex / columnCount) * CELL_SIZE_PX,
      height - CELL_SIZE_PX,
    );
    let bestIndex = 0;
    let bestDelta = -1;
    for (let offset = 0; offset < CELL_SIZE_PX; offset++) {
      const index = (top + offset) * width + left + offset;
      const delta = Math.abs(current.luma[index] - previous.luma[index]);
      if (delta > bestDelta) {
        bestDelta = delta;
        bestIndex = index;
      }
    }
    probes.push(bestIndex);
  }
  return probes;
}

/** Returns the best vertical and horizontal translations, by descending `support`. */
export function estimateMotions(
  previous: Frame,
  current: Frame,
  grid: CellGrid,
): Motion[] {
  if (grid.changedIndices.length < PROBE_COUNT) {
    return [];
  }
  const probes = selectProbes(previous, current, grid);
  function searchAxis(unitX: number, unitY: number, maxShift: number): Motion {
    let best = {shift: 0, mismatchCount: probes.length * (1 - MIN_SUPPORT) + 1};
    for (
      let shift = 1;
      shift <= maxShift;
      shift = shift > 0 ? -shift : 1 - shift
    ) {
      const offset = shift * (unitY * grid.width + unitX);
      let mismatchCount = 0;
      for (
        let index = 0;
        index < probes.length && mismatchCount < best.mismatchCount;
        index++
      ) {
        const delta =
          current.luma[probes[index]] - previous.luma[probes[index] - offset];
        mismatchCount +=
          delta <= MATCH_TOLERANCE && delta >= -MATCH_TOLERANCE ? 0 : 1;
      }
      if (mismatchCount < best.mismatchCount) {
        best = {shift, mismatchCount};
      }
    }
    return {
      dx: unitX && best.shift,
      dy: unitY && best.shift,
      support: 1 - best.mismatchCount / probes.length,
    };
  }
  return [searchAxis(0, 1, grid.height / 3), searchAxis(1, 0, grid.width / 3)]
    .filter(motion => motion.support >= MIN_SUPPORT)
    .sort((first, second) => second.support - first.support);
}
