import type {Rect, Size, VideoFormat} from '../../../models';
import {isTall} from '../screenShape';

/** `sourceAspect` is the video of the support package. */
export type VideoLayoutName = VideoFormat | 'sourceAspect';

/** Rects are in canvas pixels. All values are even, as 4:2:0 chroma requires. */
export type VideoLayout = {
  canvasSize: Size;
  focusRect?: Rect;
  screenRect?: Rect;
};

const LONG_SIDE_PX = 1920;
const SHORT_SIDE_PX = 1080;

/** The space around and between the two pictures. */
const MARGIN_PX = 40;

const INNER_SHORT_SIDE_PX = SHORT_SIDE_PX - 2 * MARGIN_PX;

/** The length along the canvas's long side that the two pictures share. */
const SHARED_LENGTH_PX = LONG_SIDE_PX - 3 * MARGIN_PX;

/** Keeps the focus crop close to a square when the whole screen needs little room. */
const MAX_FOCUS_LENGTH_PX = 1080;

function roundToEven(value: number): number {
  return 2 * Math.round(value / 2);
}

function fitSize(
  {width, height}: Size,
  maxWidth: number,
  maxHeight: number,
): Size {
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return {
    width: roundToEven(width * scale),
    height: roundToEven(height * scale),
  };
}

function centerOnCanvas({width, height}: Size, canvasSize: Size): Rect {
  return {
    x: roundToEven((canvasSize.width - width) / 2),
    y: roundToEven((canvasSize.height - height) / 2),
    w: width,
    h: height,
  };
}

/** Positions the focus crop, then the whole screen, centred along the canvas's long side. */
function arrangePictures(screenLengthPx: number): {
  focusStartPx: number;
  focusLengthPx: number;
  screenStartPx: number;
} {
  const freeLengthPx = SHARED_LENGTH_PX - screenLengthPx;
  const focusLengthPx = Math.min(MAX_FOCUS_LENGTH_PX, freeLengthPx);
  const focusStartPx =
    MARGIN_PX + roundToEven((freeLengthPx - focusLengthPx) / 2);
  return {
    focusStartPx,
    focusLengthPx,
    screenStartPx: focusStartPx + focusLengthPx + MARGIN_PX,
  };
}

function getPortraitLayout(sourceSize: Size): VideoLayout {
  const canvasSize = {width: SHORT_SIDE_PX, height: LONG_SIDE_PX};
  const screenSize = fitSize(
    sourceSize,
    INNER_SHORT_SIDE_PX,
    SHARED_LENGTH_PX / 2,
  );
  const {focusStartPx, focusLengthPx, screenStartPx} = arrangePictures(
    screenSize.height,
  );
  return {
    canvasSize,
    focusRect: {
      x: MARGIN_PX,
      y: focusStartPx,
      w: INNER_SHORT_SIDE_PX,
      h: focusLengthPx,
    },
    screenRect: {...centerOnCanvas(screenSize, canvasSize), y: screenStartPx},
  };
}

function getLandscapeLayout(sourceSize: Size): VideoLayout {
  const canvasSize = {width: LONG_SIDE_PX, height: SHORT_SIDE_PX};
  if (!isTall(sourceSize)) {
    const fittedSize = fitSize(sourceSize, LONG_SIDE_PX, SHORT_SIDE_PX);
    return {canvasSize, screenRect: centerOnCanvas(fittedSize, canvasSize)};
  }
  const screenSize = fitSize(
    sourceSize,
    SHARED_LENGTH_PX / 2,
    INNER_SHORT_SIDE_PX,
  );
  const {focusStartPx, focusLengthPx, screenStartPx} = arrangePictures(
    screenSize.width,
  );
  return {
    canvasSize,
    focusRect: {
      x: focusStartPx,
      y: MARGIN_PX,
      w: focusLengthPx,
      h: INNER_SHORT_SIDE_PX,
    },
    screenRect: {...centerOnCanvas(screenSize, canvasSize), x: screenStartPx},
  };
}

function getSquareLayout(): VideoLayout {
  const canvasSize = {width: SHORT_SIDE_PX, height: SHORT_SIDE_PX};
  return {canvasSize, focusRect: centerOnCanvas(canvasSize, canvasSize)};
}

/** Stays within 1080p, which every phone can encode, and does not enlarge the source. */
function getSourceAspectLayout(sourceSize: Size): VideoLayout {
  const [maxWidth, maxHeight] = isTall(sourceSize)
    ? [SHORT_SIDE_PX, LONG_SIDE_PX]
    : [LONG_SIDE_PX, SHORT_SIDE_PX];
  const canvasSize = fitSize(
    sourceSize,
    Math.min(maxWidth, sourceSize.width),
    maxHeight,
  );
  return {canvasSize, screenRect: centerOnCanvas(canvasSize, canvasSize)};
}

export function getVideoLayout(
  name: VideoLayoutName,
  sourceSize: Size,
): VideoLayout {
  switch (name) {
    case 'mp4Landscape':
      return getLandscapeLayout(sourceSize);
    case 'mp4Portrait':
      return getPortraitLayout(sourceSize);
    case 'mp4Square':
      return getSquareLayout();
    case 'sourceAspect':
      return getSourceAspectLayout(sourceSize);
  }
}
