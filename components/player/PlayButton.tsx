import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../generic';
import {usePlaybackState, type Playback} from './usePlayback';

export function PlayButton({playback}: {playback: Playback}): ReactElement {
  const {t} = useTranslation();
  const isPlaying = usePlaybackState(playback, state => state.isPlaying);
  const isReady = usePlaybackState(playback, state => state.status === 'ready');
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      color="onPlayer"
      isDisabled={!isReady}
      onPress={playback.togglePlayback}
    />
  );
}
