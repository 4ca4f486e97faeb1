import {maxBy} from 'es-toolkit';
import type {Rect} from '../../../models';
import {
  containsPoint,
  expandRect,
  getArea,
  getCenter,
  intersectRects,
} from '../../video/rects';
import {compareTemplate} from './compareTemplate';
import type {ContentState} from './candidates';
import {createTemplate, getPlacedBox, shiftPlacement} from './template';
import {extractFeatures} from './templateFeatures';
import type {Transition} from './transition';

// An app that closes or a card that opens changes size and position too fast to be matched.

/** Of the frame. Separates a zooming screen from a toast or a control that changes. */
const MIN_ZOOMING_AREA = 0.2;
/** Separates a scroll or a push from a zoom, which no translation explains. */
const MAX_ZOOM_SHIFT_SUPPORT = 0.4;
/** Separate content that vanished at once from content that was fading or being covered. */
const MIN_INTACT_CONTRAST = 0.75;
const MIN_INTACT_SCORE = 0.8;
/** The distance that content can travel in one update of a zoom. */
const ZOOM_SPEED_PX = 24;
/** Beyond this distance or this many updates, zooming text is too small or too faint to read. */
const MAX_ZOOM_DISTANCE_PX = 96;
const MAX_ZOOM_UPDATE_COUNT = 7;
/** Separates a zoom from a refinement that chose a neighbouring level. */
const MIN_ZOOM_LEVEL_COUNT = 2;
/** About two list rows above and below the content. */
const SURROUNDINGS_PX = 40;
/** Separates unmoved text, even under a scrim, from text that moved by a fraction of a pixel. */
const MIN_RESTING_SCORE = 0.98;

function findZoomingArea({changedRects, to}: Transition): Rect | undefined {
  const rect = maxBy(changedRects, getArea);
  return rect && getArea(rect) >= MIN_ZOOMING_AREA * to.width * to.height
    ? rect
    : undefined;
}

/** Returns true when text near the content stays in place, as it does around a sheet or a dialog. */
function areSurroundingsAtRest(box: Rect, {from, to}: Transition): boolean {
  const surroundings = createTemplate(
    from,
    expandRect(box, 0, SURROUNDINGS_PX),
  );
  const placement = {
    x: surroundings.box.x,
    y: surroundings.box.y,
    zoomLevel: 0,
  };
  return extractFeatures(surroundings).parts.some(
    part =>
      compareTemplate(surroundings, to, placement, part).score >=
      MIN_RESTING_SCORE,
  );
}

/** Returns true when nothing but a zoom or a cut explains the loss of the content in `transition`. */
export function isZoomSuspected(
  {template, placement, velocity}: ContentState,
  transition: Transition,
): boolean {
  const area = findZoomingArea(transition);
  const predictedBox = getPlacedBox(
    template,
    shiftPlacement(placement, velocity),
  );
  if (!area || !containsPoint(area, getCenter(predictedBox))) {
    return false;
  }
  const {score, contrast} = compareTemplate(
    template,
    transition.from,
    placement,
  );
  if (score < MIN_INTACT_SCORE || contrast < MIN_INTACT_CONTRAST) {
    return false;
  }
  const wasZooming =
    velocity.zoomLevel !== 0 &&
    Math.abs(placement.zoomLevel) >= MIN_ZOOM_LEVEL_COUNT;
  return (
    wasZooming ||
    (transition.shiftSupport < MAX_ZOOM_SHIFT_SUPPORT &&
      !areSurroundingsAtRest(predictedBox, transition))
  );
}

/** Returns the part of the changing area in which the content can still be readable. */
export function estimateZoomCover(
  {template, matchedPlacement}: ContentState,
  transition: Transition,
  lostUpdateCount: number,
): Rect | undefined {
  const area = findZoomingArea(transition);
  const distancePx = Math.min(
    ZOOM_SPEED_PX * lostUpdateCount,
    MAX_ZOOM_DISTANCE_PX,
  );
  return area && lostUpdateCount <= MAX_ZOOM_UPDATE_COUNT
    ? intersectRects(
        expandRect(
          getPlacedBox(template, matchedPlacement),
          distancePx,
          distancePx,
        ),
        area,
      )
    : undefined;
}
