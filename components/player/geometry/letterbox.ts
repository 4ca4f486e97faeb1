import type {Point, Rect, Size} from '../../../models';

// A `Box` is in points, relative to the stage: the view that contains the video frame.
// A `Rect` is normalized to the video frame.

export type Box = {left: number; top: number; width: number; height: number};

/** (`centerX`, `centerY`) is the normalized frame point at the center of the stage. */
export type Zoom = {scale: number; centerX: number; centerY: number};

export const NO_ZOOM: Zoom = {scale: 1, centerX: 0.5, centerY: 0.5};

/** Beyond this scale, a phone recording displays no further detail. */
export const MAX_ZOOM_SCALE = 8;

/** The scale that the zoom button applies at least, so that a press always has an effect. */
const MIN_TARGET_SCALE = 2;

/** Keeps a zoom target's surroundings visible. A tall frame may exceed it to fill the stage's width. */
const MAX_TARGET_SCALE = 3;

/** The share of the stage that a zoom target fills; the rest holds its handles and context. */
const TARGET_FILL_RATIO = 0.65;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/**
 * Scales `frameSize` to fit `stageSize`, in whole points. Layout would round a fractional
 * size by itself, and a zoom would magnify that error between the video and its overlays.
 */
function fitSize(frameSize: Size, stageSize: Size): Size {
  'worklet';
  const scale = Math.min(
    stageSize.width / frameSize.width,
    stageSize.height / frameSize.height,
  );
  return {
    width: Math.max(1, Math.round(frameSize.width * scale)),
    height: Math.max(1, Math.round(frameSize.height * scale)),
  };
}

/** Centers a frame that is smaller than the stage; a larger one leaves no gap at an edge. */
function getFrameOffset(
  frameLength: number,
  stageLength: number,
  center: number,
): number {
  'worklet';
  return frameLength <= stageLength
    ? (stageLength - frameLength) / 2
    : clampValue(
        stageLength / 2 - center * frameLength,
        stageLength - frameLength,
        0,
      );
}

/** Returns the box of the whole video frame. */
export function getFrameBox(frameSize: Size, stageSize: Size, zoom: Zoom): Box {
  'worklet';
  const fittedSize = fitSize(frameSize, stageSize);
  const width = fittedSize.width * zoom.scale;
  const height = fittedSize.height * zoom.scale;
  return {
    left: getFrameOffset(width, stageSize.width, zoom.centerX),
    top: getFrameOffset(height, stageSize.height, zoom.centerY),
    width,
    height,
  };
}

export function toStageBox(rect: Rect, frameBox: Box): Box {
  'worklet';
  return {
    left: frameBox.left + rect.x * frameBox.width,
    top: frameBox.top + rect.y * frameBox.height,
    width: rect.w * frameBox.width,
    height: rect.h * frameBox.height,
  };
}

/** The result is outside 0–1 for a `stagePoint` in the letterbox. */
export function toFramePoint(stagePoint: Point, frameBox: Box): Point {
  'worklet';
  return {
    x: (stagePoint.x - frameBox.left) / frameBox.width,
    y: (stagePoint.y - frameBox.top) / frameBox.height,
  };
}

/** Returns the zoom at `scale` that displays `framePoint` at `stagePoint`. */
export function getAnchoredZoom(
  frameSize: Size,
  stageSize: Size,
  scale: number,
  framePoint: Point,
  stagePoint: Point,
): Zoom {
  'worklet';
  const {width, height} = fitSize(frameSize, stageSize);
  const clampedScale = clampValue(scale, 1, MAX_ZOOM_SCALE);
  return {
    scale: clampedScale,
    centerX:
      framePoint.x +
      (stageSize.width / 2 - stagePoint.x) / (width * clampedScale),
    centerY:
      framePoint.y +
      (stageSize.height / 2 - stagePoint.y) / (height * clampedScale),
  };
}

/** Returns the zoom that centers `rect` and enlarges it for editing. */
export function getTargetZoom(
  frameSize: Size,
  stageSize: Size,
  rect: Rect,
): Zoom {
  const {width, height} = fitSize(frameSize, stageSize);
  const fillingScale = Math.min(
    stageSize.width / (rect.w * width),
    stageSize.height / (rect.h * height),
  );
  return {
    scale: clampValue(
      fillingScale * TARGET_FILL_RATIO,
      MIN_TARGET_SCALE,
      Math.max(MAX_TARGET_SCALE, stageSize.width / width),
    ),
    centerX: rect.x + rect.w / 2,
    centerY: rect.y + rect.h / 2,
  };
}
