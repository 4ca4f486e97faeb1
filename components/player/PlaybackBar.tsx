import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDuration} from '../../translation/formatters';
import {PlayButton} from './PlayButton';
import {SeekBar, type SeekBarProps} from './SeekBar';
import {CurrentTimeLabel, TimeLabel} from './TimeLabel';

type PlaybackBarProps = SeekBarProps & {
  /** Buttons at the end. */
  children?: ReactNode;
};

/** Play, the times and a seek bar, in one line. */
export function PlaybackBar({
  children,
  ...seekBarProps
}: PlaybackBarProps): ReactElement {
  const {playback} = seekBarProps;
  return (
    <View style={styles.bar}>
      <PlayButton playback={playback} />
      <CurrentTimeLabel playback={playback} formatTime={formatDuration} />
      <SeekBar {...seekBarProps} />
      <TimeLabel text={formatDuration(playback.durationMs)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
});
