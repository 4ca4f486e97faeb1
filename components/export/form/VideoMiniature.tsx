import {memo, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  FULL_FRAME_RECT,
  getExportRange,
  hasHighlight,
  type Project,
  type Rect,
  type Size,
  type Step,
  type VideoFormat,
} from '../../../models';
import {listStepsInRange} from '../../../services/export/content/guideContent';
import {buildLayers} from '../../../services/export/video/buildRenderPlan';
import {getVideoLayout} from '../../../services/export/video/videoLayout';
import {mapToRegion, scaleToLongSide} from '../../../services/video/rects';
import {getRotationAt} from '../../../services/video/rotation';
import {darkColors} from '../../../stylesheets';
import {
  useIsShortWindow,
  useIsWideLayout,
  useServices,
  useSteps,
} from '../../generic';

/** In points. The square is the shortest, so that the three look equally large. */
const LONG_SIDES: Record<VideoFormat, number> = {
  mp4Landscape: 76,
  mp4Portrait: 70,
  mp4Square: 52,
};

const TABLET_SCALE = 1.7;

type VideoMiniatureProps = {project: Project; format: VideoFormat};

/** Screenshots are upright, so only an unrotated one matches the video frame. */
function findPicturedStep(project: Project, steps: Step[]): Step | undefined {
  return listStepsInRange(steps, getExportRange(project)).find(
    step =>
      hasHighlight(step) &&
      getRotationAt(project.orientationChanges, step.screenshotAtMs) === 0,
  );
}

function getBox(
  {x, y, w, h}: Rect,
  {width, height}: Size,
): Size & {left: number; top: number} {
  return {
    left: x * width,
    top: y * height,
    width: w * width,
    height: h * height,
  };
}

/** One frame of the project, arranged by the code that plans the exported video. */
export const VideoMiniature = memo(function VideoMiniatureContent({
  project,
  format,
}: VideoMiniatureProps): ReactElement {
  const {files} = useServices().storage;
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const scale = isWide && !isShort ? TABLET_SCALE : 1;
  const step = findPicturedStep(project, useSteps(project.id));
  const imagePath = step?.screenshotPath ?? project.thumbnailPath;
  const layout = getVideoLayout(format, project);
  const layers = buildLayers(
    layout,
    project,
    step ? [{atMs: 0, rect: step.focusRect}] : [],
  );
  const canvasSize = scaleToLongSide(
    layout.canvasSize,
    LONG_SIDES[format] * scale,
  );

  return (
    <View
      aria-hidden
      style={[
        styles.container,
        {
          width: LONG_SIDES.mp4Landscape * scale,
          height: LONG_SIDES.mp4Portrait * scale,
        },
      ]}>
      <View style={[styles.canvas, canvasSize]}>
        {layers.map(({targetRect, cropKeyframes: [crop]}, index) => {
          const layerBox = getBox(targetRect, canvasSize);
          return (
            <View key={index} style={[styles.layer, layerBox]}>
              {imagePath !== undefined && (
                <Image
                  accessibilityIgnoresInvertColors
                  source={{uri: files.getUri(imagePath)}}
                  resizeMethod="resize"
                  style={[
                    styles.image,
                    getBox(mapToRegion(FULL_FRAME_RECT, crop.rect), layerBox),
                  ]}
                />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  canvas: {
    boxSizing: 'content-box',
    borderWidth: 2,
    borderColor: darkColors.appBarBackground,
    borderRadius: 4,
    backgroundColor: darkColors.appBarBackground,
  },
  layer: {position: 'absolute', borderRadius: 2, overflow: 'hidden'},
  image: {position: 'absolute', backgroundColor: darkColors.secondaryText},
});
