import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {radii} from '../../stylesheets';
import {usePlatformComponents} from '../generic';
import {usePlaybackState, type Playback} from './usePlayback';
import type {Viewport} from './useViewport';
import {useZoomStyle} from './useZoomStyle';

type VideoFrameProps = {uri: string; playback: Playback; viewport: Viewport};

/** Each action centers the middle of one edge of the stage. */
const PAN_ACTIONS = [
  {name: 'moveUp', x: 0.5, y: 0},
  {name: 'moveDown', x: 0.5, y: 1},
  {name: 'moveLeft', x: 0, y: 0.5},
  {name: 'moveRight', x: 1, y: 0.5},
] as const;

/** The platform's player, at the viewport's position and zoom. */
export function VideoFrame({
  uri,
  playback,
  viewport,
}: VideoFrameProps): ReactElement {
  const {t} = useTranslation();
  const {VideoPlayer} = usePlatformComponents();
  const {fittedBox, isZoomed} = viewport;
  const isPlaying = usePlaybackState(
    playback,
    state => state.isPlaying && state.status === 'ready',
  );
  const zoomStyle = useZoomStyle(viewport);
  useEffect(() => playback.resetStatus, [playback.resetStatus]);

  return (
    <Animated.View
      accessible={isZoomed}
      aria-label={isZoomed ? t('player.zoomedVideo') : undefined}
      accessibilityActions={PAN_ACTIONS.map(({name}) => ({
        name,
        label: t(`player.rectActions.${name}`),
      }))}
      onAccessibilityAction={({nativeEvent}) => {
        const action = PAN_ACTIONS.find(
          ({name}) => name === nativeEvent.actionName,
        );
        if (action) {
          viewport.centerStagePoint(action);
        }
      }}
      style={[
        styles.frame,
        !isZoomed && styles.roundedFrame,
        fittedBox,
        zoomStyle,
      ]}>
      <VideoPlayer {...playback.playerProps} uri={uri} isPlaying={isPlaying} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', overflow: 'hidden', pointerEvents: 'box-only'},
  roundedFrame: {borderRadius: radii.control},
});
