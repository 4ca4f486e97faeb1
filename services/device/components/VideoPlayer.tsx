import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Video, {ViewType, type VideoRef} from 'react-native-video';
import type {VideoPlayerProps} from '../../interfaces';
import {getFrameTimeMs} from '../../video/clock';
import {createSeekQueue} from './seekQueue';

const FRAME_DURATION_MS = getFrameTimeMs(1);

/**
 * AVPlayer displays the last frame at or before the position, so the position moves past
 * the timestamp's sub-millisecond part. ExoPlayer displays the first frame at or after
 * it, so the position moves to just after the previous clock frame.
 */
const SEEK_OFFSET_MS = Platform.OS === 'ios' ? 1.25 : 1 - FRAME_DURATION_MS;

export function VideoPlayer({
  ref,
  uri,
  isPlaying,
  onLoad,
  onTimeChange,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
  const [seekQueue] = useState(() =>
    createSeekQueue(timeMs =>
      videoRef.current?.seek(Math.max(0, timeMs + SEEK_OFFSET_MS) / 1000, 0),
    ),
  );
  useImperativeHandle(ref, () => ({seekTo: seekQueue.requestSeek}), [
    seekQueue,
  ]);
  useEffect(() => seekQueue.cancelSeeks, [seekQueue]);

  return (
    <Video
      ref={videoRef}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="stretch"
      // Unlike a SurfaceView, a TextureView follows its parent's transform and clipping.
      // The library ignores this property unless its patch in patches/ is applied.
      viewType={ViewType.TEXTURE}
      paused={!isPlaying}
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback={false}
      progressUpdateInterval={FRAME_DURATION_MS}
      onLoad={onLoad}
      onSeek={seekQueue.completeSeek}
      onProgress={({currentTime}) => {
        if (!seekQueue.isSeeking()) {
          onTimeChange(currentTime * 1000);
        }
      }}
      onEnd={onEnd}
      onError={onError}
    />
  );
}
