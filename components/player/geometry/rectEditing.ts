import type {Point, Rect} from '../../../models';
import {clampValue, toFramePoint, type Box} from './letterbox';

/** The edges that a drag moves along one axis. `both` translates the rect. */
export type AxisTarget = 'start' | 'end' | 'both' | 'none';

export type DragTarget = {x: AxisTarget; y: AxisTarget};

/** The shortest normalized side; a smaller rect covers no character. */
export const MIN_RECT_SIDE = 0.01;

/** Half of a 44 pt touch target. */
const TOUCH_RADIUS_PT = 22;

/** Returns the part of the frame under a finger at `stagePoint`. */
export function getTouchRect(stagePoint: Point, frameBox: Box): Rect {
  'worklet';
  const {x, y} = toFramePoint(stagePoint, frameBox);
  const radiusX = TOUCH_RADIUS_PT / frameBox.width;
  const radiusY = TOUCH_RADIUS_PT / frameBox.height;
  return {x: x - radiusX, y: y - radiusY, w: 2 * radiusX, h: 2 * radiusY};
}

function findAxisTarget(
  position: number,
  start: number,
  length: number,
): AxisTarget {
  'worklet';
  // The middle half of a short side remains available for translation.
  const inset = Math.min(TOUCH_RADIUS_PT, length / 4);
  if (position < start + inset) {
    return 'start';
  }
  return position > start + length - inset ? 'end' : 'none';
}

/** Returns the edges that a touch at `point` drags, or undefined when it misses `box`. */
export function findDragTarget(box: Box, point: Point): DragTarget | undefined {
  'worklet';
  if (
    point.x < box.left - TOUCH_RADIUS_PT ||
    point.x > box.left + box.width + TOUCH_RADIUS_PT ||
    point.y < box.top - TOUCH_RADIUS_PT ||
    point.y > box.top + box.height + TOUCH_RADIUS_PT
  ) {
    return undefined;
  }
  const x = findAxisTarget(point.x, box.left, box.width);
  const y = findAxisTarget(point.y, box.top, box.height);
  // A finger cannot distinguish the long edge of a thin box from its interior.
  const isTranslation =
    (x === 'none' && (y === 'none' || box.height < 2 * TOUCH_RADIUS_PT)) ||
    (y === 'none' && box.width < 2 * TOUCH_RADIUS_PT);
  return isTranslation ? {x: 'both', y: 'both'} : {x, y};
}

function dragAxis(
  start: number,
  length: number,
  target: AxisTarget,
  delta: number,
): {start: number; length: number} {
  'worklet';
  const end = start + length;
  // A tracked rect can extend past the frame; a drag never moves it further out.
  const minStart = Math.min(0, start);
  const maxEnd = Math.max(1, end);
  switch (target) {
    case 'none':
      return {start, length};
    case 'both':
      return {
        start: clampValue(start + delta, minStart, maxEnd - length),
        length,
      };
    case 'start': {
      const newStart = clampValue(start + delta, minStart, end - MIN_RECT_SIDE);
      return {start: newStart, length: end - newStart};
    }
    case 'end':
      return {
        start,
        length: clampValue(length + delta, MIN_RECT_SIDE, maxEnd - start),
      };
  }
}

/** Moves the edges in `target` by the normalized `delta`, within the frame. */
export function dragRect(rect: Rect, target: DragTarget, delta: Point): Rect {
  'worklet';
  const horizontal = dragAxis(rect.x, rect.w, target.x, delta.x);
  const vertical = dragAxis(rect.y, rect.h, target.y, delta.y);
  return {
    x: horizontal.start,
    y: vertical.start,
    w: horizontal.length,
    h: vertical.length,
  };
}

/** Returns the part of the frame between two opposite corners. */
export function getRectBetween(first: Point, second: Point): Rect {
  'worklet';
  const x = clampValue(Math.min(first.x, second.x), 0, 1);
  const y = clampValue(Math.min(first.y, second.y), 0, 1);
  return {
    x,
    y,
    w: clampValue(Math.max(first.x, second.x), 0, 1) - x,
    h: clampValue(Math.max(first.y, second.y), 0, 1) - y,
  };
}

/** Enlarges `rect` around its center, within the frame, until each side is at least `minSide`. */
export function enlargeRect(rect: Rect, minSide: number): Rect {
  'worklet';
  const w = Math.max(rect.w, minSide);
  const h = Math.max(rect.h, minSide);
  return {
    x: clampValue(rect.x - (w - rect.w) / 2, 0, 1 - w),
    y: clampValue(rect.y - (h - rect.h) / 2, 0, 1 - h),
    w,
    h,
  };
}
