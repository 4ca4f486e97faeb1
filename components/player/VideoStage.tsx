import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {FULL_FRAME_RECT, type Project, type Rect} from '../../models';
import {describeError, useServices} from '../generic';
import {getTouchRect} from './geometry/rectEditing';
import {StageMessage, StageSpinner} from './StageMessage';
import {useIsVideoMissing} from './useIsVideoMissing';
import {usePlaybackState, type Playback} from './usePlayback';
import type {Viewport} from './useViewport';
import {VideoFrame} from './VideoFrame';
import {ZoomButton} from './ZoomButton';

type VideoStageProps = {
  project: Project;
  playback: Playback;
  viewport: Viewport;
  isZoomable?: boolean;
  /** Returns the area that the zoom button enlarges. */
  getZoomTarget?(): Rect;
  /** `touchRect` is the part of the frame under the finger. */
  onTap?(touchRect: Rect): void;
  /** `StageRect`, `EditableRect` or `RectDrawingLayer`. */
  children?: ReactNode;
};

/** Separates a tap from a swipe. */
const MAX_TAP_DISTANCE_PT = 10;

/** The letterboxed video and its overlays. It takes the free height of its parent. */
export function VideoStage({
  project,
  playback,
  viewport,
  isZoomable = true,
  getZoomTarget = () => FULL_FRAME_RECT,
  onTap,
  children,
}: VideoStageProps): ReactElement {
  const {t} = useTranslation();
  const {frameBox, panGesture, pinchGesture} = viewport;
  const uri = useServices().storage.files.getUri(project.videoPath);
  const status = usePlaybackState(playback, state => state.status);
  const [reloadCount, setReloadCount] = useState(0);
  const hasMetadata = project.width > 0;
  const isUnavailable =
    useIsVideoMissing(project) || (!hasMetadata && project.status === 'failed');
  const hasVideo = hasMetadata && !isUnavailable;

  const gesture = useMemo(() => {
    const tapGesture = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE_PT)
      .onStart(event => {
        if (onTap) {
          scheduleOnRN(onTap, getTouchRect(event, frameBox.get()));
        }
      });
    return isZoomable
      ? Gesture.Race(pinchGesture, panGesture, tapGesture)
      : tapGesture;
  }, [frameBox, isZoomable, onTap, panGesture, pinchGesture]);

  function renderForeground(): ReactNode {
    if (isUnavailable) {
      return <StageMessage message={t('player.videoUnavailable')} />;
    }
    switch (status) {
      case 'loading':
        return <StageSpinner />;
      case 'failed':
        return (
          <StageMessage
            message={describeError('video/unreadable').title}
            onRetry={() => setReloadCount(reloadCount + 1)}
          />
        );
      case 'ready':
        return (
          isZoomable && (
            <ZoomButton viewport={viewport} getZoomTarget={getZoomTarget} />
          )
        );
    }
  }

  return (
    <View style={styles.stage} onLayout={viewport.handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {hasVideo && (
            <VideoFrame
              key={`${reloadCount} ${uri}`}
              uri={uri}
              playback={playback}
              viewport={viewport}
            />
          )}
          {hasVideo && status === 'ready' && children}
        </View>
      </GestureDetector>
      {renderForeground()}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, marginTop: 8, marginBottom: 4, overflow: 'hidden'},
});
