import {useEffect, useEffectEvent, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {Project, Step} from '../../../models';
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
  width: number;
  isCurrent: boolean;
};

/** One screenshot, which a pinch or a button enlarges. While it is enlarged, a drag pans instead of paging. */
export function ScreenshotPage({
  project,
  step,
  number,
  width,
  isCurrent,
}: ScreenshotPageProps): ReactElement {
  const {t} = useTranslation();
  const rotationDegrees = getRotationAt(
    project.orientationChanges,
    step.screenshotAtMs,
  );
  const viewport = useViewport(rotateSize(project, rotationDegrees));
  const {pinchGesture, panGesture} = viewport;
  const gesture = useMemo(
    () => Gesture.Race(pinchGesture, panGesture),
    [panGesture, pinchGesture],
  );
  const zoomStyle = useZoomStyle(viewport);

  const resetZoom = useEffectEvent(viewport.resetZoom);
  useEffect(() => {
    if (!isCurrent) {
      resetZoom();
    }
  }, [isCurrent]);

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, {width}]}>
      <GestureDetector
        gesture={gesture}
        touchAction={viewport.isZoomed ? 'none' : 'pan-x'}>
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
  page: {height: '100%', padding: 4},
  stage: {flex: 1, overflow: 'hidden'},
  frame: {position: 'absolute', pointerEvents: 'none'},
});
