import {compact} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type RenderLayer,
  type RenderPlan,
  type Size,
} from '../../../models';
import {darkColors} from '../../../stylesheets/tokens';
import {toNormalizedRect} from '../../video/rects';
import {listMaskRegions, type ExportSource} from '../content/exportSource';
import {
  buildCropKeyframes,
  type FocusTarget,
} from '../focus/buildCropKeyframes';
import {
  getVideoLayout,
  type VideoLayout,
  type VideoLayoutName,
} from './videoLayout';

/** Beside the whole screen, a crop with no action to follow enlarges the screen's heading. */
const HEADING_TARGET: FocusTarget = {atMs: 0, rect: {x: 0.5, y: 0, w: 0, h: 0}};

/** The focus layer, where the layout has one, comes first. */
export function buildLayers(
  {canvasSize, focusRect, screenRect}: VideoLayout,
  sourceSize: Size,
  focusTargets: FocusTarget[],
): RenderLayer[] {
  const targets =
    screenRect && focusTargets.length === 0 ? [HEADING_TARGET] : focusTargets;
  return compact([
    focusRect && {
      targetRect: toNormalizedRect(focusRect, canvasSize),
      cropKeyframes: buildCropKeyframes(
        targets,
        sourceSize,
        focusRect.w / focusRect.h,
      ),
    },
    screenRect && {
      targetRect: toNormalizedRect(screenRect, canvasSize),
      cropKeyframes: [{atMs: 0, rect: FULL_FRAME_RECT}],
    },
  ]);
}

export function buildRenderPlan(
  source: ExportSource,
  layoutName: VideoLayoutName,
  outputPath: string,
): RenderPlan {
  const layout = getVideoLayout(layoutName, source.frameSize);
  return {
    sourcePath: source.videoPath,
    outputPath,
    ...layout.canvasSize,
    // A neutral dark colour would hide the edges of a dark recording.
    backgroundColor: darkColors.appBarBackground,
    ...source.range,
    maskRegions: listMaskRegions(source, source.range),
    layers: buildLayers(layout, source.frameSize, source.focusTargets),
    isAudioIncluded: source.hasSound,
    mutedRanges: source.mutedRanges,
  };
}
