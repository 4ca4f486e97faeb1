import type {Point} from '../../../models';
import {clampValue} from '../../player/geometry/letterbox';

/** A grid of equal cells. Lengths are in points; positions are relative to the scrolled content. */
export type GridLayout = {
  itemCount: number;
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  /** The horizontal margin before the first column. */
  marginLeft: number;
  /** The right-hand corner of a cell that starts a drag without a long press. */
  handleCorner: 'top' | 'bottom';
};

/** Includes `startIndex` and excludes `endIndex`. */
type IndexRange = {startIndex: number; endIndex: number};

export const CELL_GAP = 12;
const VERTICAL_MARGIN = 16;
const HANDLE_SIZE = 52;

/** Rendered above and below the viewport, in viewport heights, so that a fling shows no gap. */
const OVERSCAN_RATIO = 1.5;

export function getRowHeight(layout: GridLayout): number {
  'worklet';
  return layout.cellHeight + CELL_GAP;
}

export function getCellPosition(layout: GridLayout, index: number): Point {
  'worklet';
  const {columnCount, cellWidth, marginLeft} = layout;
  return {
    x: marginLeft + (index % columnCount) * (cellWidth + CELL_GAP),
    y: VERTICAL_MARGIN + Math.floor(index / columnCount) * getRowHeight(layout),
  };
}

export function getContentHeight(layout: GridLayout): number {
  'worklet';
  return (
    getCellPosition(layout, layout.itemCount - 1).y +
    layout.cellHeight +
    VERTICAL_MARGIN
  );
}

/** Returns the index of the cell whose top-left corner is nearest to `position`. */
export function findNearestIndex(layout: GridLayout, position: Point): number {
  'worklet';
  const {itemCount, columnCount, cellWidth, marginLeft} = layout;
  const columnIndex = clampValue(
    Math.round((position.x - marginLeft) / (cellWidth + CELL_GAP)),
    0,
    columnCount - 1,
  );
  const rowIndex = Math.max(
    Math.round((position.y - VERTICAL_MARGIN) / getRowHeight(layout)),
    0,
  );
  return Math.min(rowIndex * columnCount + columnIndex, itemCount - 1);
}

/** Returns the cell that contains `point`, with `point` relative to that cell; undefined between cells. */
export function findCellAt(
  layout: GridLayout,
  point: Point,
): {index: number; offset: Point} | undefined {
  'worklet';
  const {cellWidth, cellHeight} = layout;
  const index = findNearestIndex(layout, {
    x: point.x - cellWidth / 2,
    y: point.y - cellHeight / 2,
  });
  const position = getCellPosition(layout, index);
  const x = point.x - position.x;
  const y = point.y - position.y;
  return x >= 0 && x <= cellWidth && y >= 0 && y <= cellHeight
    ? {index, offset: {x, y}}
    : undefined;
}

/** `offset` is relative to a cell. */
export function isOnHandle(layout: GridLayout, offset: Point): boolean {
  'worklet';
  const verticalDistance =
    layout.handleCorner === 'top' ? offset.y : layout.cellHeight - offset.y;
  return (
    layout.cellWidth - offset.x <= HANDLE_SIZE &&
    verticalDistance <= HANDLE_SIZE
  );
}

/** Returns the index at which another item is displayed while the item at `fromIndex` is held over `toIndex`. */
export function getShiftedIndex(
  index: number,
  fromIndex: number,
  toIndex: number,
): number {
  'worklet';
  if (fromIndex < index && index <= toIndex) {
    return index - 1;
  }
  return toIndex <= index && index < fromIndex ? index + 1 : index;
}

/** Returns the items to mount while the row at `topRowIndex` is the first visible one. */
export function getRenderedRange(
  layout: GridLayout,
  topRowIndex: number,
  viewportHeight: number,
): IndexRange {
  const {itemCount, columnCount} = layout;
  const visibleRowCount = Math.ceil(viewportHeight / getRowHeight(layout));
  const overscanRowCount = Math.ceil(visibleRowCount * OVERSCAN_RATIO);
  // After a deletion, the scroll offset can lie beyond the content until the next scroll event.
  const rowIndex = Math.min(topRowIndex, Math.ceil(itemCount / columnCount));
  return {
    startIndex: Math.max((rowIndex - overscanRowCount) * columnCount, 0),
    endIndex: Math.min(
      (rowIndex + visibleRowCount + overscanRowCount) * columnCount,
      itemCount,
    ),
  };
}

/** Returns the scroll offset nearest to `scrollOffset` at which the cell at `index` is wholly visible. */
export function getRevealingOffset(
  layout: GridLayout,
  index: number,
  scrollOffset: number,
  viewportHeight: number,
): number {
  const {y} = getCellPosition(layout, index);
  return clampValue(
    scrollOffset,
    y + layout.cellHeight + VERTICAL_MARGIN - viewportHeight,
    y - VERTICAL_MARGIN,
  );
}
