import {clamp} from 'es-toolkit';
import type {Rect, Size} from '../../../models';
import {getArea, getCenter} from '../../video/rects';
import {getAspectRatio, isPhoneShaped, isTall} from '../screenShape';

/** Width / height of the close-up. Beside a wide screen it has less width to fill. */
const TALL_SCREEN_ZOOM_ASPECT = 1.4;
const WIDE_SCREEN_ZOOM_ASPECT = 4 / 3;

/** The smallest share of the frame's width in a close-up. An upright phone keeps whole lines of text. */
const MIN_WIDTH_SHARES = {uprightPhone: 1, uprightTablet: 0.6, wide: 0.42};

/** The close-up is this much larger than the control, where the frame allows. */
const CONTEXT_FACTOR = 1.1;

/** A close-up that covers more of the frame than this adds nothing to the whole screen. */
const MAX_ZOOM_AREA = 0.7;

function getMinWidthShare(frameSize: Size): number {
  if (!isTall(frameSize)) {
    return MIN_WIDTH_SHARES.wide;
  }
  return isPhoneShaped(frameSize)
    ? MIN_WIDTH_SHARES.uprightPhone
    : MIN_WIDTH_SHARES.uprightTablet;
}

/**
 * Returns the close-up around `controlRect` in an upright frame, or undefined when
 * the control is too large for one.
 */
export function getZoomRect(
  controlRect: Rect,
  frameSize: Size,
): Rect | undefined {
  const heightPerWidth =
    getAspectRatio(frameSize) /
    (isTall(frameSize) ? TALL_SCREEN_ZOOM_ASPECT : WIDE_SCREEN_ZOOM_ASPECT);
  const w = clamp(
    CONTEXT_FACTOR * Math.max(controlRect.w, controlRect.h / heightPerWidth),
    getMinWidthShare(frameSize),
    1,
  );
  const h = Math.min(1, w * heightPerWidth);
  const center = getCenter(controlRect);
  const zoomRect = {
    x: clamp(center.x - w / 2, 0, 1 - w),
    y: clamp(center.y - h / 2, 0, 1 - h),
    w,
    h,
  };
  return controlRect.h <= h && getArea(zoomRect) <= MAX_ZOOM_AREA
    ? zoomRect
    : undefined;
}
