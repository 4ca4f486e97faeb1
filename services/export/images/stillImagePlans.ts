import {
  FULL_FRAME_RECT,
  type Highlight,
  type Rect,
  type RotationDegrees,
  type Size,
  type StillImagePlan,
} from '../../../models';
import {lightColors} from '../../../stylesheets/tokens';
import {expandRect, intersectRects, mapToRegion} from '../../video/rects';
import {
  getRotationAt,
  invertRotation,
  rotateRect,
  rotateSize,
} from '../../video/rotation';
import {listMaskRegions, type ExportSource} from '../content/exportSource';
import type {GuideStep} from '../content/guideContent';
import {isTall} from '../screenShape';
import {getZoomRect} from './zoomRect';

export type ImagePlan = Omit<StillImagePlan, 'outputPath'>;

type ImageStyle = Pick<StillImagePlan, 'maxWidthPx' | 'format'> & {
  /** The highlight's line width, as a share of the image's width. */
  lineWidthShare: number;
};

// Document images have about twice their displayed width, which keeps ten steps under 2 MB.
const TALL_SCREEN_STYLES = {
  zoom: {maxWidthPx: 800, format: 'jpeg', lineWidthShare: 0.009},
  screenBesideZoom: {maxWidthPx: 360, format: 'jpeg', lineWidthShare: 0.012},
  screenAlone: {maxWidthPx: 480, format: 'jpeg', lineWidthShare: 0.012},
  screenshot: {maxWidthPx: 1440, format: 'png', lineWidthShare: 0.009},
} satisfies Record<string, ImageStyle>;

type ImageRole = keyof typeof TALL_SCREEN_STYLES;

const WIDE_SCREEN_STYLES: Record<ImageRole, ImageStyle> = {
  zoom: {maxWidthPx: 720, format: 'jpeg', lineWidthShare: 0.01},
  screenBesideZoom: {maxWidthPx: 800, format: 'jpeg', lineWidthShare: 0.006},
  screenAlone: {maxWidthPx: 1120, format: 'jpeg', lineWidthShare: 0.005},
  screenshot: {maxWidthPx: 2560, format: 'png', lineWidthShare: 0.004},
};

/** The gap between a control and its highlight, as a share of the frame's short side. */
const HIGHLIGHT_GAP_SHARE = 0.008;

const CORNER_RADIUS_IN_LINE_WIDTHS = 2.5;
const HIGHLIGHT_FILL_OPACITY = 0.12;

/** A step's frame as the reader sees it. `controlRect` is normalized to the upright frame. */
type UprightFrame = {
  rotationDegrees: RotationDegrees;
  size: Size;
  controlRect?: Rect;
};

function getUprightFrame(source: ExportSource, step: GuideStep): UprightFrame {
  const rotationDegrees = getRotationAt(
    source.orientationChanges,
    step.sourceFrameMs,
  );
  return {
    rotationDegrees,
    size: rotateSize(source.frameSize, rotationDegrees),
    controlRect:
      step.highlightRect &&
      intersectRects(
        rotateRect(step.highlightRect, rotationDegrees),
        FULL_FRAME_RECT,
      ),
  };
}

/** Surrounds `controlRect`, and keeps the whole line inside the frame. Rects are upright. */
function createHighlight(
  controlRect: Rect,
  frameSize: Size,
  cropRect: Rect,
  {maxWidthPx, lineWidthShare}: ImageStyle,
): Highlight {
  const {width, height} = frameSize;
  const cropWidthPx = cropRect.w * width;
  const lineWidthPx = lineWidthShare * Math.min(maxWidthPx, cropWidthPx);
  const expandByPixels = (rect: Rect, marginPx: number): Rect =>
    expandRect(rect, marginPx / width, marginPx / height);
  return {
    rect: intersectRects(
      expandByPixels(
        controlRect,
        HIGHLIGHT_GAP_SHARE * Math.min(width, height),
      ),
      expandByPixels(FULL_FRAME_RECT, -lineWidthShare * cropWidthPx),
    ),
    color: lightColors.highlight,
    lineWidthPx,
    cornerRadiusPx: CORNER_RADIUS_IN_LINE_WIDTHS * lineWidthPx,
    fillOpacity: HIGHLIGHT_FILL_OPACITY,
  };
}

/** `cropRect` is normalized to the upright frame. */
function planImage(
  source: ExportSource,
  step: GuideStep,
  role: ImageRole,
  cropRect?: Rect,
): ImagePlan {
  const {rotationDegrees, size, controlRect} = getUprightFrame(source, step);
  const style = (isTall(size) ? TALL_SCREEN_STYLES : WIDE_SCREEN_STYLES)[role];
  const toSourceRect = (rect: Rect): Rect =>
    rotateRect(rect, invertRotation(rotationDegrees));
  const highlight =
    controlRect &&
    createHighlight(controlRect, size, cropRect ?? FULL_FRAME_RECT, style);
  return {
    sourcePath: source.videoPath,
    atMs: step.sourceFrameMs,
    maskRegions: listMaskRegions(source, {
      startMs: step.sourceFrameMs,
      endMs: step.sourceFrameMs + 1,
    }),
    cropRect: cropRect && toSourceRect(cropRect),
    highlight: highlight && {...highlight, rect: toSourceRect(highlight.rect)},
    rotationDegrees,
    maxWidthPx: style.maxWidthPx,
    format: style.format,
  };
}

export function planScreenshot(
  source: ExportSource,
  step: GuideStep,
): ImagePlan {
  return planImage(source, step, 'screenshot');
}

/** `zoom.controlRect` is normalized to the close-up. */
export function planDocumentImages(
  source: ExportSource,
  step: GuideStep,
): {screen: ImagePlan; zoom?: {plan: ImagePlan; controlRect: Rect}} {
  const {size, controlRect} = getUprightFrame(source, step);
  const zoomRect = controlRect && getZoomRect(controlRect, size);
  return controlRect && zoomRect
    ? {
        screen: planImage(source, step, 'screenBesideZoom'),
        zoom: {
          plan: planImage(source, step, 'zoom', zoomRect),
          controlRect: mapToRegion(controlRect, zoomRect),
        },
      }
    : {screen: planImage(source, step, 'screenAlone')};
}
