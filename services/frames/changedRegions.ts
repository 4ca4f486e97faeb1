import type {Rect} from '../../models';
import {
  REDRAWN_CELL,
  REPLACED_CELL,
  toFrameRect,
  type CellBounds,
  type CellGrid,
} from './cellGrid';

/** In cells. Separates the spaces inside a line of text from the distance between two controls. */
const MAX_COLUMN_DISTANCE = 3;
/** Separates a highlight from the isolated tinted cells that a keyframe leaves. */
const MIN_TINTED_CELL_COUNT = 4;

/** Each count includes the cells of the next. */
type CellCounts = {
  cellCount: number;
  redrawnCellCount: number;
  replacedCellCount: number;
};

type CellGroup = CellBounds & CellCounts;

/** A group of adjacent changed cells. */
export type ChangedRegion = CellCounts & {rect: Rect};

/** Returns the horizontal runs of changed cells, in row-major order. */
function findRuns({cells, changedIndices, columnCount}: CellGrid): CellGroup[] {
  const runs: CellGroup[] = [];
  for (let position = 0; position < changedIndices.length; ) {
    const startPosition = position;
    const firstIndex = changedIndices[position];
    const row = Math.floor(firstIndex / columnCount);
    const rowEndIndex = (row + 1) * columnCount;
    let lastIndex = firstIndex;
    let redrawnCellCount = 0;
    let replacedCellCount = 0;
    for (
      let index = firstIndex;
      index < rowEndIndex && index - lastIndex <= MAX_COLUMN_DISTANCE;
      index = changedIndices[++position] ?? rowEndIndex
    ) {
      lastIndex = index;
      redrawnCellCount += cells[index] >= REDRAWN_CELL ? 1 : 0;
      replacedCellCount += cells[index] === REPLACED_CELL ? 1 : 0;
    }
    runs.push({
      left: firstIndex % columnCount,
      right: lastIndex % columnCount,
      top: row,
      bottom: row,
      cellCount: position - startPosition,
      replacedCellCount,
      redrawnCellCount,
    });
  }
  return runs;
}

function absorbGroup(target: CellGroup, source: CellGroup): void {
  target.left = Math.min(target.left, source.left);
  target.right = Math.max(target.right, source.right);
  target.top = Math.min(target.top, source.top);
  target.cellCount += source.cellCount;
  target.redrawnCellCount += source.redrawnCellCount;
  target.replacedCellCount += source.replacedCellCount;
}

/** Groups adjacent changed cells, and drops the groups that are scattered noise. */
export function findChangedRegions(grid: CellGrid): ChangedRegion[] {
  const closedGroups: CellGroup[] = [];
  const openGroups: CellGroup[] = [];
  for (const run of findRuns(grid)) {
    for (let index = openGroups.length - 1; index >= 0; index--) {
      const group = openGroups[index];
      if (group.bottom < run.bottom - 1) {
        closedGroups.push(group);
        openGroups.splice(index, 1);
      } else if (
        group.left <= run.right + MAX_COLUMN_DISTANCE &&
        run.left <= group.right + MAX_COLUMN_DISTANCE
      ) {
        absorbGroup(run, group);
        openGroups.splice(index, 1);
      }
    }
    openGroups.push(run);
  }
  return [...closedGroups, ...openGroups]
    .filter(
      group =>
        group.redrawnCellCount > 0 || group.cellCount >= MIN_TINTED_CELL_COUNT,
    )
    .map(group => ({
      rect: toFrameRect(group, grid),
      cellCount: group.cellCount,
      redrawnCellCount: group.redrawnCellCount,
      replacedCellCount: group.replacedCellCount,
    }));
}
