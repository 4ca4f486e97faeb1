import {minBy} from 'es-toolkit';
import type {Point, Rect} from '../../../models';
import {unionRects} from '../../video/rects';
import type {ContentState} from './locateContent';
import {
  getPlacedBox,
  shiftPlacement,
  zoomPlacement,
  type Placement,
} from './template';
import type {Transition} from './transition';

/** In pixels per step. Separates moving content from the rounding of a position. */
const MIN_SPEED = 0.25;
/** How much faster than in the previous step an eased animation can move. */
const MAX_ACCELERATION_RATIO = 2;
/** How many levels a fading dialog or screen can zoom in one step. */
const ZOOM_LEVELS_PER_STEP = 3;
const MAX_ZOOM_LEVEL_COUNT = 6;

export type CoverEstimate = {
  /** The most likely position. */
  placement: Placement;
  /** Everywhere the content can be, in frame pixels. */
  boxes: Rect[];
};

function findContinuingShift(
  velocity: Point,
  shifts: Point[],
): Point | undefined {
  const isVertical = Math.abs(velocity.y) > Math.abs(velocity.x);
  return minBy(
    shifts.filter(
      shift => (isVertical ? shift.y * velocity.y : shift.x * velocity.x) > 0,
    ),
    shift => Math.hypot(shift.x - velocity.x, shift.y - velocity.y),
  );
}

/** Returns the area that content may sweep in the `lostStepCount`th step without a match. */
export function estimateCover(
  {template, placement, velocity}: ContentState,
  {shifts, to}: Transition,
  lostStepCount: number,
): CoverEstimate {
  const getSweptBox = (placements: Placement[]): Rect =>
    placements
      .map(position => getPlacedBox(template, position))
      .reduce(unionRects);
  const isMoving = Math.hypot(velocity.x, velocity.y) >= MIN_SPEED;
  if (isMoving && velocity.zoomLevel === 0) {
    const shift = findContinuingShift(velocity, shifts);
    const nextPlacement = shiftPlacement(placement, shift ?? velocity);
    const farthestPlacement = shiftPlacement(placement, {
      x: MAX_ACCELERATION_RATIO * velocity.x,
      y: MAX_ACCELERATION_RATIO * velocity.y,
    });
    // A list scrolls as one layer, while the two screens of a push move at different speeds.
    const isScrolling = shift !== undefined && shift.x === 0;
    return {
      placement: nextPlacement,
      boxes: [
        getSweptBox(
          isScrolling
            ? [nextPlacement]
            : [placement, nextPlacement, farthestPlacement],
        ),
      ],
    };
  }
  const levelCount = Math.min(
    ZOOM_LEVELS_PER_STEP * lostStepCount,
    MAX_ZOOM_LEVEL_COUNT,
  );
  const frameCenter = {x: to.width / 2, y: to.height / 2};
  return {
    placement,
    boxes: [
      getSweptBox(
        [-levelCount, levelCount].map(count =>
          zoomPlacement(placement, count, frameCenter),
        ),
      ),
      ...shifts
        .slice(0, 1)
        .map(shift => getSweptBox([shiftPlacement(placement, shift)])),
    ],
  };
}
