import type {Point} from '../../../models';
import {clampValue} from '../../player/geometry/letterbox';
import {
  getCellPosition,
  getContentHeight,
  type GridLayout,
} from './gridGeometry';

export type Drag = {
  /** False after the drop. The other fields keep the cell in position until the new order renders. */
  isActive: boolean;
  fromIndex: number;
  /** The pointer's position in the dragged cell. */
  cellOffset: Point;
  /** Relative to the viewport, like `pointer`. */
  startPointer: Point;
  pointer: Point;
};

const ORIGIN: Point = {x: 0, y: 0};

export const NO_DRAG: Drag = {
  isActive: false,
  fromIndex: 0,
  cellOffset: ORIGIN,
  startPointer: ORIGIN,
  pointer: ORIGIN,
};

/** A pointer nearer than this to the top or bottom of the viewport scrolls it. */
const SCROLL_ZONE_HEIGHT = 72;

/** Separates picking up a cell that is already near an edge from dragging it there. */
const MIN_SCROLL_TRAVEL = 16;

/** In points per millisecond, reached at the viewport's edge. */
const MAX_SCROLL_SPEED = 1.2;

/** Returns the position of the dragged cell, kept inside the grid. */
export function getDragPosition(
  layout: GridLayout,
  {pointer, cellOffset}: Drag,
  scrollOffset: number,
): Point {
  'worklet';
  return {
    x: clampValue(
      pointer.x - cellOffset.x,
      layout.marginLeft,
      getCellPosition(layout, layout.columnCount - 1).x,
    ),
    y: clampValue(
      pointer.y + scrollOffset - cellOffset.y,
      0,
      getContentHeight(layout) - layout.cellHeight,
    ),
  };
}

/** Returns the scroll speed in points per millisecond: negative near the top edge, 0 away from both edges. */
export function getScrollSpeed(
  {pointer, startPointer}: Drag,
  viewportHeight: number,
): number {
  'worklet';
  const travel = pointer.y - startPointer.y;
  const edgeDistance = travel < 0 ? pointer.y : viewportHeight - pointer.y;
  if (
    Math.abs(travel) < MIN_SCROLL_TRAVEL ||
    edgeDistance >= SCROLL_ZONE_HEIGHT
  ) {
    return 0;
  }
  const depth = Math.min(1 - edgeDistance / SCROLL_ZONE_HEIGHT, 1);
  return Math.sign(travel) * depth * MAX_SCROLL_SPEED;
}
