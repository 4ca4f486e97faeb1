import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {createStore, useStore, type StoreApi} from 'zustand';
import type {TimeRange} from '../../models';
import type {
  VideoPlayerHandle,
  VideoPlayerProps,
} from '../../services/interfaces';
import {
  clampToFrame,
  getEdgeFrameTimeMs,
  offsetByFrames,
} from './geometry/timeAxis';

export type PlaybackState = {
  /** The time of the displayed clock frame. */
  timeMs: number;
  isPlaying: boolean;
  status: 'loading' | 'ready' | 'failed';
};

export type Playback = {
  durationMs: number;
  /** Subscribe with `usePlaybackState`. */
  state: StoreApi<PlaybackState>;
  /** `timeMs` on the UI thread. During a drag it is ahead of `state`. */
  positionMs: SharedValue<number>;
  playerProps: Omit<VideoPlayerProps, 'uri' | 'isPlaying'>;
  togglePlayback(): void;
  pausePlayback(): void;
  /** Keeps the play state. */
  seekTo(timeMs: number): void;
  /** Pauses and seeks, for a drag that writes `positionMs` itself. */
  scrubTo(timeMs: number): void;
  /** Pauses and moves by `frameCount` clock frames. */
  stepFrames(frameCount: number): void;
  /** Sets `status` to `loading`, for a player that is about to mount. */
  resetStatus(): void;
};

type PlaybackOptions = {
  durationMs: number;
  initialTimeMs?: number;
  /** Limits playing; seeking reaches the whole recording. */
  playRange?: TimeRange;
};

/** Controls one video. The calling component does not render when the time changes. */
export function usePlayback({
  durationMs,
  initialTimeMs = 0,
  playRange,
}: PlaybackOptions): Playback {
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [state] = useState(() =>
    createStore<PlaybackState>(() => ({
      timeMs: clampToFrame(initialTimeMs, durationMs),
      isPlaying: false,
      status: 'loading',
    })),
  );
  const positionMs = useSharedValue(state.getInitialState().timeMs);
  const {startMs, endMs} = playRange ?? {startMs: 0, endMs: durationMs};

  const resetStatus = useCallback(
    () => state.setState({status: 'loading'}),
    [state],
  );

  const playback = useMemo((): Playback => {
    const lastFrameTimeMs = getEdgeFrameTimeMs({startMs, endMs}, 'endMs');

    function setTime(timeMs: number): number {
      const frameTimeMs = clampToFrame(timeMs, durationMs);
      state.setState({timeMs: frameTimeMs});
      return frameTimeMs;
    }

    function seekPlayer(): void {
      const {status, timeMs} = state.getState();
      if (status === 'ready') {
        playerRef.current?.seekTo(timeMs);
      }
    }

    function seekTo(timeMs: number): void {
      positionMs.set(setTime(timeMs));
      seekPlayer();
    }

    function pausePlayback(): void {
      state.setState({isPlaying: false});
    }

    // A paused player reports the position of a finished seek, which a drag has already left.
    function handleTimeChange(timeMs: number): void {
      if (!state.getState().isPlaying) {
        return;
      }
      if (timeMs < endMs) {
        positionMs.set(setTime(timeMs));
      } else {
        pausePlayback();
        seekTo(lastFrameTimeMs);
      }
    }

    return {
      durationMs,
      state,
      positionMs,
      playerProps: {
        ref: playerRef,
        onLoad() {
          state.setState({status: 'ready'});
          seekPlayer();
        },
        onTimeChange: handleTimeChange,
        onEnd: () => handleTimeChange(endMs),
        onError: () => state.setState({status: 'failed', isPlaying: false}),
      },
      togglePlayback() {
        const {isPlaying, timeMs} = state.getState();
        if (!isPlaying && (timeMs < startMs || timeMs >= lastFrameTimeMs)) {
          seekTo(startMs);
        }
        state.setState({isPlaying: !isPlaying});
      },
      pausePlayback,
      seekTo,
      scrubTo(timeMs) {
        if (state.getState().isPlaying) {
          // A progress event may have overwritten the drag's first position.
          positionMs.set(timeMs);
          pausePlayback();
        }
        setTime(timeMs);
        seekPlayer();
      },
      stepFrames(frameCount) {
        pausePlayback();
        seekTo(offsetByFrames(state.getState().timeMs, frameCount));
      },
      resetStatus,
    };
  }, [durationMs, startMs, endMs, state, positionMs, resetStatus]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      playback.pausePlayback();
    }
    const subscription = AppState.addEventListener(
      'change',
      playback.pausePlayback,
    );
    return () => subscription.remove();
  }, [isFocused, playback]);

  return playback;
}

export function usePlaybackState<Selection>(
  playback: Playback,
  selectState: (state: PlaybackState) => Selection,
): Selection {
  return useStore(playback.state, selectState);
}
