import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatTimecode} from '../../translation/formatters';
import {IconButton} from '../generic';
import {PlayButton} from './PlayButton';
import {CurrentTimeLabel, TimeLabel} from './TimeLabel';
import type {Playback} from './usePlayback';

/** Play, frame stepping and the times, for the line below a `Timeline`. */
export function FrameControls({playback}: {playback: Playback}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <CurrentTimeLabel playback={playback} formatTime={formatTimecode} />
      </View>
      <IconButton
        icon={StepBack}
        iconSize={20}
        label={t('player.previousFrame')}
        color="onPlayer"
        onPress={() => playback.stepFrames(-1)}
      />
      <PlayButton playback={playback} />
      <IconButton
        icon={StepForward}
        iconSize={20}
        label={t('player.nextFrame')}
        color="onPlayer"
        onPress={() => playback.stepFrames(1)}
      />
      <View style={styles.end}>
        <TimeLabel text={formatTimecode(playback.durationMs)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 24,
  },
  start: {flex: 1},
  end: {flex: 1, alignItems: 'flex-end'},
});
