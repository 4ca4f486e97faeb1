import {getArea} from '../video/rects';
import {
  getBounds,
  isCaret,
  MAX_FRAME_GAP_MS,
  STATUS_BAR_BOTTOM,
  type FrameActivity,
} from './frameActivity';

/** Of the height. Separate the zones of banners and toasts from the content between them. */
const BANNER_ZONE_BOTTOM = 0.25;
const TOAST_ZONE_TOP = 0.7;
/** Of the width. Separates a banner from a button in the top bar. */
const MIN_BANNER_WIDTH = 0.35;
/** Width over height. Separates a message from a tab or a round button. */
const MIN_ASPECT_RATIO = 2.5;
/** Of the overlay's bounds. Separates a fade, which changes all of it at once, from a ripple. */
const MIN_FADE_COVERAGE = 0.6;

/** True when `activities` show only a notification banner or a toast that appears or disappears. */
export function isOverlay(activities: FrameActivity[]): boolean {
  const {width, height} = activities[0].viewport;
  const patchesByFrame = activities.map(({patches}) =>
    patches.filter(patch => !isCaret(patch)),
  );
  const bounds = getBounds(patchesByFrame.flat());
  const firstBounds = getBounds(patchesByFrame[0]);
  if (activities.length === 1 || bounds.w < MIN_ASPECT_RATIO * bounds.h) {
    return false;
  }
  const isBanner =
    bounds.y < STATUS_BAR_BOTTOM * height &&
    firstBounds.w >= MIN_BANNER_WIDTH * width &&
    bounds.h <= BANNER_ZONE_BOTTOM * height;
  const isFade =
    activities[1].atMs - activities[0].atMs <= MAX_FRAME_GAP_MS &&
    getArea(firstBounds) >= MIN_FADE_COVERAGE * getArea(bounds);
  const isSlide = firstBounds.w === bounds.w && bounds.y + bounds.h === height;
  return (
    isBanner || (bounds.y >= TOAST_ZONE_TOP * height && (isFade || isSlide))
  );
}
