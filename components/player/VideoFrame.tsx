import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radii} from '../../stylesheets';
import {usePlatformComponents} from '../generic';
import {usePlaybackState, type Playback} from './usePlayback';
import type {Viewport} from './useViewport';

type VideoFrameProps = {uri: string; playback: Playback; viewport: Viewport};

/** The platform's player, laid out at `fittedBox` and transformed to `frameBox`. */
export function VideoFrame({
  uri,
  playback,
  viewport: {fittedBox, frameBox, isZoomed},
}: VideoFrameProps): ReactElement {
  const {VideoPlayer} = usePlatformComponents();
  const isPlaying = usePlaybackState(
    playback,
    state => state.isPlaying && state.status === 'ready',
  );
  const zoomStyle = useAnimatedStyle(() => {
    const {left, top, width, height} = frameBox.get();
    return {
      transform: [
        {translateX: left - fittedBox.left + (width - fittedBox.width) / 2},
        {translateY: top - fittedBox.top + (height - fittedBox.height) / 2},
        {scale: width / fittedBox.width},
      ],
    };
  });
  useEffect(() => playback.resetStatus, [playback.resetStatus]);

  return (
    <Animated.View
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
  frame: {position: 'absolute', overflow: 'hidden', pointerEvents: 'none'},
  roundedFrame: {borderRadius: radii.control},
});
