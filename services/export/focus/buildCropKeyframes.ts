import {
  FULL_FRAME_RECT,
  type CropKeyframe,
  type FocusKeyframe,
  type Rect,
  type Size,
  type TimeRange,
} from '../../../models';
import {interpolateCrop} from '../../video/interpolateCrop';
import {getCenter, toNormalizedRect, toPixelRect} from '../../video/rects';
import {isPhoneShaped} from '../screenShape';
import {
  getPanWindow,
  getTopSpeedDurationMs,
  samplePan,
  schedulePan,
} from './panTiming';
import {planCrops} from './planCrops';

export type FocusTarget = Pick<FocusKeyframe, 'atMs' | 'rect'>;

/** The top speed of the crop's centre in any direction, in source widths per second. */
const MAX_PAN_SPEED = 0.2;

/** The top rate at which the crop's width changes, in the same unit. Faster zooms look like cuts. */
const MAX_ZOOM_SPEED = 0.7;

/** A tablet's controls are small for its screen, so its crop takes this share of the largest that fits. */
const TABLET_CROP_SHARE = 0.7;

function getBaseSize(sourceSize: Size, aspectRatio: number): Size {
  const share = isPhoneShaped(sourceSize) ? 1 : TABLET_CROP_SHARE;
  return {
    width: share * Math.min(sourceSize.width, sourceSize.height * aspectRatio),
    height: share * Math.min(sourceSize.height, sourceSize.width / aspectRatio),
  };
}

/** Rects are in source pixels. */
function buildPanKeyframes(
  startRect: Rect,
  endRect: Rect,
  panWindow: TimeRange,
  sourceWidth: number,
): CropKeyframe[] {
  const [start, end] = [startRect, endRect].map(getCenter);
  const topSpeedDurationMs =
    (1000 / sourceWidth) *
    Math.max(
      Math.hypot(end.x - start.x, end.y - start.y) / MAX_PAN_SPEED,
      Math.abs(endRect.w - startRect.w) / MAX_ZOOM_SPEED,
    );
  if (topSpeedDurationMs === 0) {
    return [];
  }
  const endpoints = [
    {atMs: 0, rect: startRect},
    {atMs: 1, rect: endRect},
  ];
  return samplePan(schedulePan(panWindow, topSpeedDurationMs)).map(
    ({atMs, fraction}) => ({atMs, rect: interpolateCrop(endpoints, fraction)}),
  );
}

/**
 * Returns the path of a crop with `aspectRatio` (width / height in pixels) that contains
 * each of `focusTargets` at its time. Without targets, it shows the whole frame.
 */
export function buildCropKeyframes(
  focusTargets: FocusTarget[],
  sourceSize: Size,
  aspectRatio: number,
): CropKeyframe[] {
  const targets =
    focusTargets.length > 0
      ? [...focusTargets].sort((first, second) => first.atMs - second.atMs)
      : [{atMs: 0, rect: FULL_FRAME_RECT}];
  const panWindows = targets
    .slice(1)
    .map((target, index) => getPanWindow(targets[index].atMs, target.atMs));
  const listMaxDistances = (speed: number): number[] =>
    panWindows.map(
      panWindow =>
        (speed * sourceSize.width * getTopSpeedDurationMs(panWindow)) / 1000,
    );
  const crops = planCrops(
    targets.map(target => toPixelRect(target.rect, sourceSize)),
    {
      sourceSize,
      baseSize: getBaseSize(sourceSize, aspectRatio),
      maxPanDistances: listMaxDistances(MAX_PAN_SPEED),
      maxWidthChanges: listMaxDistances(MAX_ZOOM_SPEED),
    },
  );
  const panKeyframes = panWindows.flatMap((panWindow, index) =>
    buildPanKeyframes(
      crops[index],
      crops[index + 1],
      panWindow,
      sourceSize.width,
    ),
  );
  return [{atMs: 0, rect: crops[0]}, ...panKeyframes].map(({atMs, rect}) => ({
    atMs,
    rect: toNormalizedRect(rect, sourceSize),
  }));
}
