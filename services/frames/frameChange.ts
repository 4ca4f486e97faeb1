import type {Rect} from '../../models';
import type {Frame} from '../interfaces';
import type {CellGrid} from './cellGrid';
import {findChangedRects} from './changedRegions';
import {computeDifference} from './frameDifference';
import {estimateMotions, type Motion} from './motion';

/** What differs from the previous delivered frame, with encoder noise removed. */
export type FrameChange = {
  grid: CellGrid;
  /** The fraction of the cells that changed. */
  changedFraction: number;
  /** The normalized bounds of each group of adjacent changed cells. Empty when only noise changed. */
  changedRects: Rect[];
  /** Candidate translations of the changed content, best first. */
  motions: Motion[];
};

export function computeFrameChange(
  previous: Frame,
  current: Frame,
): FrameChange {
  const grid = computeDifference(previous, current);
  return {
    grid,
    changedFraction: grid.changedIndices.length / grid.cells.length,
    changedRects: findChangedRects(grid),
    motions: estimateMotions(previous, current, grid),
  };
}
