import {clamp} from 'es-toolkit';
import type {Size} from '../../../models';
import {getCenter} from '../../video/rects';
import type {IllustratedStep, ZoomImage} from '../images/renderStepImages';
import {getAspectRatio, isTall} from '../screenShape';

// `imageScale`, at most 1, makes a card shorter: it shows less of the close-up's height.

/**
 * `tall`: the text above the close-up, and the whole screen beside both.
 * `wide`: the text above both images. `single`: the text above the whole screen.
 */
export type CardLayout = 'tall' | 'wide' | 'single';

/** The height of a heading and one line of instruction, relative to their width. */
const TEXT_HEIGHT_PER_WIDTH = 0.155;

/** A shortened close-up stays this much higher than its control, so that the highlight is whole. */
const MIN_CONTEXT_FACTOR = 1.3;

const MAX_SINGLE_IMAGE_HEIGHT_PX = 500;

export function getCardLayout({screen, zoom}: IllustratedStep): CardLayout {
  if (!zoom) {
    return 'single';
  }
  return isTall(screen) ? 'tall' : 'wide';
}

/** Returns the displayed rows of the close-up, in its pixels. */
export function getZoomWindow(
  zoom: ZoomImage,
  imageScale: number,
): Size & {top: number} {
  const heightShare = clamp(
    MIN_CONTEXT_FACTOR * zoom.controlRect.h,
    imageScale,
    1,
  );
  const topShare = clamp(
    getCenter(zoom.controlRect).y - heightShare / 2,
    0,
    1 - heightShare,
  );
  return {
    top: Math.floor(topShare * zoom.height),
    width: zoom.width,
    height: Math.floor(heightShare * zoom.height),
  };
}

/** Returns the whole screen's share of the two columns, at which they are about equally high. */
export function getScreenColumnShare(screenSize: Size, zoomSize: Size): number {
  const otherHeightPerWidth =
    1 / getAspectRatio(zoomSize) +
    (isTall(screenSize) ? TEXT_HEIGHT_PER_WIDTH : 0);
  const screenAspect = getAspectRatio(screenSize);
  return screenAspect / (screenAspect + 1 / otherHeightPerWidth);
}

/** Returns the largest displayed width of a whole screen that has no close-up beside it. */
export function getSingleImageWidthPx(
  screenSize: Size,
  imageScale: number,
): number {
  return Math.floor(
    MAX_SINGLE_IMAGE_HEIGHT_PX * imageScale * getAspectRatio(screenSize),
  );
}
