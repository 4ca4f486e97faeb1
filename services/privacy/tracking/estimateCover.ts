import {uniqBy} from 'es-toolkit';
import type {Point, Rect} from '../../../models';
import {expandRect, unionRects} from '../../video/rects';
import {isSliding, type ContentState} from './candidates';
import {
  getPlacedBox,
  shiftPlacement,
  zoomPlacement,
  type Placement,
} from './template';
import type {Transition} from './transition';

/** How much faster than in the previous update an eased animation can move. */
const MAX_ACCELERATION_RATIO = 2;
/** How many levels a fading dialog or screen can zoom in one update. */
const ZOOM_LEVELS_PER_UPDATE = 3;
const MAX_ZOOM_LEVEL_COUNT = 6;

/** The position error of a weak match or an estimate: a constant, and a fraction of the speed. */
const UNCERTAINTY_PX = 1;
const UNCERTAINTY_PER_SPEED = 0.25;

export type CoverEstimate = {
  /** The most likely position. */
  placement: Placement;
  /** Everywhere the content can be, in frame pixels, the most likely area first. */
  boxes: Rect[];
};

export function addUncertainty(boxes: Rect[], velocity: Point): Rect[] {
  const [errorX, errorY] = [velocity.x, velocity.y].map(
    speed => UNCERTAINTY_PX + UNCERTAINTY_PER_SPEED * Math.abs(speed),
  );
  return boxes.map(box => expandRect(box, errorX, errorY));
}

/** Returns the row of `box`, from `box` to the edge of the frame that `headingX` points to. */
function extendToEdge(box: Rect, headingX: number, frameWidth: number): Rect {
  return unionRects(box, {...box, x: headingX < 0 ? 0 : frameWidth, w: 0});
}

/** A list scrolls as one layer, so its shift carries the content. Without one, the speed is a guess. */
function estimateVerticalCover(
  {template, placement, velocity}: ContentState,
  {shifts}: Transition,
): CoverEstimate {
  const shift = shifts.find(({y}) => y * velocity.y > 0);
  const nextPlacement = shiftPlacement(placement, shift ?? velocity);
  const sweptPlacements = shift
    ? [nextPlacement]
    : [
        placement,
        shiftPlacement(placement, {
          x: 0,
          y: MAX_ACCELERATION_RATIO * velocity.y,
        }),
      ];
  return {
    placement: nextPlacement,
    boxes: [
      sweptPlacements
        .map(position => getPlacedBox(template, position))
        .reduce(unionRects),
    ],
  };
}

/** Content that was at rest may be fading with a zoom, or starting to follow any of the shifts. */
function estimateRestingCover(
  {template, placement}: ContentState,
  {shifts, to}: Transition,
  lostUpdateCount: number,
): CoverEstimate {
  const levelCount = Math.min(
    ZOOM_LEVELS_PER_UPDATE * lostUpdateCount,
    MAX_ZOOM_LEVEL_COUNT,
  );
  const frameCenter = {x: to.width / 2, y: to.height / 2};
  const zoomedBox = [-levelCount, levelCount]
    .map(count =>
      getPlacedBox(template, zoomPlacement(placement, count, frameCenter)),
    )
    .reduce(unionRects);
  const shiftedBoxes = uniqBy(shifts, shift => shift.x === 0).map(shift =>
    shift.x === 0
      ? getPlacedBox(template, shiftPlacement(placement, shift))
      : extendToEdge(getPlacedBox(template, placement), shift.x, to.width),
  );
  return {placement, boxes: [zoomedBox, ...shiftedBoxes]};
}

/** Returns the area that content may sweep in the `lostUpdateCount`th update without a match. */
export function estimateCover(
  state: ContentState,
  transition: Transition,
  lostUpdateCount: number,
): CoverEstimate {
  const {template, placement, velocity} = state;
  if (!isSliding(velocity)) {
    return estimateRestingCover(state, transition, lostUpdateCount);
  }
  if (Math.abs(velocity.y) > Math.abs(velocity.x)) {
    return estimateVerticalCover(state, transition);
  }
  // The two screens of a push move at different speeds, and the content can be on either.
  return {
    placement: shiftPlacement(placement, velocity),
    boxes: [
      extendToEdge(
        getPlacedBox(template, state.matchedPlacement),
        velocity.x,
        transition.to.width,
      ),
    ],
  };
}
