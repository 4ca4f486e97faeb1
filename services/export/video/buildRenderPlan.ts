import {compact} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type RenderLayer,
  type RenderPlan,
  type Size,
} from '../../../models';
import {lightColors} from '../../../stylesheets/tokens';
import {toNormalizedRect} from '../../video/rects';
import type {ExportSource} from '../content/exportSource';
import {
  buildCropKeyframes,
  type FocusTarget,
} from '../focus/buildCropKeyframes';
import {
  getVideoLayout,
  type VideoLayout,
  type VideoLayoutName,
} from './videoLayout';

/** The focus layer, where the layout has one, comes first. */
export function buildLayers(
  {canvasSize, focusRect, screenRect}: VideoLayout,
  sourceSize: Size,
  focusTargets: FocusTarget[],
): RenderLayer[] {
  return compact([
    focusRect && {
      targetRect: toNormalizedRect(focusRect, canvasSize),
      cropKeyframes: buildCropKeyframes(
        focusTargets,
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
    backgroundColor: lightColors.playerBackground,
    ...source.range,
    maskRegions: source.maskRegions,
    layers: buildLayers(layout, source.frameSize, source.focusTargets),
    isAudioIncluded: source.hasSound,
    mutedRanges: source.mutedRanges,
  };
}
