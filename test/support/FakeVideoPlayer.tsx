import {useEffect, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import type {VideoPlayerProps} from '../../services/interfaces';

export const VIDEO_PLAYER_TEST_ID = 'video-player';

/**
 * Loads at once. The host view's props hold `uri`, `isPlaying` and the last `seekTimeMs`;
 * `fireEvent(view, 'timeChange' | 'end' | 'error')` simulates the player's events.
 */
export function FakeVideoPlayer({
  ref,
  uri,
  isPlaying,
  onLoad,
}: VideoPlayerProps) {
  const [seekTimeMs, setSeekTimeMs] = useState(0);
  useImperativeHandle(ref, () => ({seekTo: setSeekTimeMs}), []);
  useEffect(() => onLoad(), [onLoad, uri]);

  return (
    <View testID={VIDEO_PLAYER_TEST_ID} {...{uri, isPlaying, seekTimeMs}} />
  );
}
