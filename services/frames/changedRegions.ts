import type {Rect} from '../../models';
import {toFrameRect, type CellBounds, type CellGrid} from './cellGrid';

/** Separates the spaces inside one line of text from the distance between two controls. */
const MAX_COLUMN_GAP = 3;

/** Returns the bounding rects of the groups of adjacent changed cells. */
export function findChangedRects(grid: CellGrid): Rect[] {
  const {cells, columnCount, rowCount} = grid;
  let regions: CellBounds[] = [];
  if (grid.changedIndices.length === 0) {
    return [];
  }
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      if (cells[row * columnCount + column] === 0) {
        continue;
      }
      const run = {left: column, right: column, top: row, bottom: row};
      while (
        column + 1 < columnCount &&
        cells[row * columnCount + column + 1]
      ) {
        run.right = ++column;
      }
      regions = regions.filter(region => {
        const isAdjacent =
          region.bottom >= row - 1 &&
          region.left <= run.right + MAX_COLUMN_GAP &&
          run.left <= region.right + MAX_COLUMN_GAP;
        if (isAdjacent) {
          run.left = Math.min(run.left, region.left);
          run.right = Math.max(run.right, region.right);
          run.top = Math.min(run.top, region.top);
        }
        return !isAdjacent;
      });
      regions.push(run);
    }
  }
  return regions.map(region => toFrameRect(region, grid));
}
