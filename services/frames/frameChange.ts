import {sumBy} from 'es-toolkit';
import type {Rect} from '../../models';
import type {Frame} from '../interfaces';
import type {CellGrid} from './cellGrid';
import {findChangedRegions, type ChangedRegion} from './changedRegions';
import {computeDifference} from './frameDifference';
import {estimateMotions, type Motion} from './motion';

/** What differs from the previous delivered frame, with encoder noise removed. */
export type FrameChange = {
  grid: CellGrid;
  /** Empty when only noise changed. */
  regions: ChangedRegion[];
  /** The `rect` of each of `regions`. */
  changedRects: Rect[];
  /** The fraction of the cells that belong to `regions`. */
  changedFraction: number;
  /** Candidate translations of the changed content, best first. */
  motions: Motion[];
};

export function computeFrameChange(
  previous: Frame,
  current: Frame,
): FrameChange {
  const grid = computeDifference(previous, current);
  const regions = findChangedRegions(grid);
  return {
    grid,
    regions,
    changedRects: regions.map(region => region.rect),
    changedFraction:
      sumBy(regions, region => region.cellCount) / grid.cells.length,
    motions: regions.length > 0 ? estimateMotions(previous, current, grid) : [],
  };
}
