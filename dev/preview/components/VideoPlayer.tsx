import {
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {VideoPlayerProps} from '../../../services/interfaces';

/** Moves the position past the sub-millisecond part of a frame's timestamp. */
const SEEK_OFFSET_MS = 0.99;

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'fill',
  pointerEvents: 'none',
};

export function VideoPlayer({
  ref,
  uri,
  isPlaying,
  onLoad,
  onTimeChange,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      seekTo(timeMs) {
        if (videoRef.current) {
          videoRef.current.currentTime = (timeMs + SEEK_OFFSET_MS) / 1000;
        }
      },
    }),
    [],
  );

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isPlaying) {
      return;
    }
    // `timeupdate` fires about four times a second, too rarely for mask overlays.
    const reportTime = (): void => {
      onTimeChange(video.currentTime * 1000);
      requestId = requestAnimationFrame(reportTime);
    };
    let requestId = requestAnimationFrame(reportTime);
    video.play().catch((error: Error) => {
      // `pause()` rejects a pending `play()` with AbortError.
      if (error.name !== 'AbortError') {
        onError();
      }
    });
    return () => {
      cancelAnimationFrame(requestId);
      video.pause();
    };
  }, [isPlaying, onTimeChange, onError]);

  return (
    <video
      ref={videoRef}
      src={uri}
      style={VIDEO_STYLE}
      preload="auto"
      playsInline
      onLoadedData={onLoad}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
