import type {ReactElement} from 'react';
import {MAX_BAR_FONT_SCALE} from '../../stylesheets';
import {AppText} from '../generic';
import {usePlaybackState, type Playback} from './usePlayback';

type CurrentTimeLabelProps = {
  playback: Playback;
  formatTime(timeMs: number): string;
};

export function TimeLabel({text}: {text: string}): ReactElement {
  return (
    <AppText
      variant="caption"
      color="onPlayer"
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </AppText>
  );
}

export function CurrentTimeLabel({
  playback,
  formatTime,
}: CurrentTimeLabelProps): ReactElement {
  return (
    <TimeLabel
      text={usePlaybackState(playback, state => formatTime(state.timeMs))}
    />
  );
}
