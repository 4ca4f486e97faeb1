import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {getSliderProps} from './getSliderProps';
import {usePlaybackState, type Playback} from './usePlayback';
import {useScrubGesture} from './useScrubGesture';

type ScrubAreaProps = {
  playback: Playback;
  trackLeft: number;
  trackWidth: number;
};

/** The invisible touch target that fills a seek bar or a timeline. */
export function ScrubArea({
  playback,
  trackLeft,
  trackWidth,
}: ScrubAreaProps): ReactElement {
  const {t} = useTranslation();
  const gesture = useScrubGesture(playback, trackLeft, trackWidth);
  // During playing, the accessible value changes once a second.
  const timeMs = usePlaybackState(playback, state =>
    state.isPlaying ? Math.floor(state.timeMs / 1000) * 1000 : state.timeMs,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getSliderProps({
          label: t('player.position'),
          timeMs,
          durationMs: playback.durationMs,
          onChange: playback.seekTo,
        })}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
