import {CELL_SIZE_PX, type CellGrid} from '../frames/cellGrid';
import {findChangedRegions} from '../frames/changedRegions';
import {computeDifference} from '../frames/frameDifference';
import type {Frame} from '../interfaces';
import {isCaret, isSignificant, toPatches, type Patch} from './frameActivity';
import type {Viewport} from './viewport';

const MAX_SAMPLED_CELL_COUNT = 300;
/** In luma. Separates text and icons from plain backgrounds and skeleton placeholders. */
const MIN_DETAIL_CONTRAST = 20;
/** Of the detail that appears. Separates content that fills a blank area from content that replaces other content. */
const MAX_REMOVED_DETAIL_RATIO = 0.15;

/** The difference between the stable frames before and after a burst. */
export type NetChange = {
  patches: Patch[];
  /** True when content appeared and next to none disappeared, as when a screen finishes loading. */
  isAdditive: boolean;
};

function countDetailedCells(
  {luma, width, height}: Frame,
  {changedIndices, columnCount}: CellGrid,
): number {
  const stride = Math.ceil(changedIndices.length / MAX_SAMPLED_CELL_COUNT);
  let detailedCellCount = 0;
  for (let position = 0; position < changedIndices.length; position += stride) {
    const left = Math.min(
      (changedIndices[position] % columnCount) * CELL_SIZE_PX,
      width - CELL_SIZE_PX,
    );
    const top = Math.min(
      Math.floor(changedIndices[position] / columnCount) * CELL_SIZE_PX,
      height - CELL_SIZE_PX,
    );
    const diagonal = [0, 1, 2, 3].map(
      offset => luma[(top + offset) * width + left + offset],
    );
    if (Math.max(...diagonal) - Math.min(...diagonal) >= MIN_DETAIL_CONTRAST) {
      detailedCellCount++;
    }
  }
  return detailedCellCount;
}

export function getNetChange(
  before: Frame,
  after: Frame,
  viewport: Viewport,
): NetChange {
  const grid = computeDifference(before, after);
  return {
    patches: toPatches(
      before,
      after,
      findChangedRegions(grid),
      viewport,
    ).filter(patch => isSignificant(patch, viewport) && !isCaret(patch)),
    isAdditive:
      countDetailedCells(before, grid) <=
      MAX_REMOVED_DETAIL_RATIO * countDetailedCells(after, grid),
  };
}
