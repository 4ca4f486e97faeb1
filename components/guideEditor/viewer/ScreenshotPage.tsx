import {useEffect, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {Project, Size, Step} from '../../../models';
import {
  getRotationAt,
  rotateRect,
  rotateSize,
} from '../../../services/video/rotation';
import {StepImage} from '../../generic';
import {useViewport, useZoomStyle, ZoomButton} from '../../player';

type ScreenshotPageProps = {
  project: Project;
  step: Step;
  number: number;
  size: Size;
  isCurrent: boolean;
  /** Called by the current page only. */
  onZoomChange(isZoomed: boolean): void;
};

/** One screenshot, which a pinch or a button enlarges. */
export function ScreenshotPage({
  project,
  step,
  number,
  size,
  isCurrent,
  onZoomChange,
}: ScreenshotPageProps): ReactElement {
  const {t} = useTranslation();
  const rotationDegrees = getRotationAt(
    project.orientationChanges,
    step.screenshotAtMs,
  );
  const viewport = useViewport(rotateSize(project, rotationDegrees));
  const {pinchGesture, panGesture, isZoomed, resetZoom} = viewport;
  const gesture = useMemo(
    () => Gesture.Race(pinchGesture, panGesture),
    [panGesture, pinchGesture],
  );
  const zoomStyle = useZoomStyle(viewport);

  useEffect(() => {
    if (isCurrent) {
      onZoomChange(isZoomed);
    } else if (isZoomed) {
      resetZoom();
    }
  }, [isCurrent, isZoomed, onZoomChange, resetZoom]);

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, size]}>
      <GestureDetector
        gesture={gesture}
        touchAction={isZoomed ? 'none' : 'pan-x'}>
        <View
          accessible
          role="img"
          aria-label={t('guideEditor.screenshot', {number})}
          collapsable={false}
          onLayout={viewport.handleLayout}
          style={styles.stage}>
          <Animated.View style={[styles.frame, viewport.fittedBox, zoomStyle]}>
            <StepImage
              project={project}
              step={step}
              fit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButton
        viewport={viewport}
        getZoomTarget={() => rotateRect(step.focusRect, rotationDegrees)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {padding: 4},
  stage: {flex: 1, overflow: 'hidden'},
  frame: {position: 'absolute', pointerEvents: 'none'},
});
