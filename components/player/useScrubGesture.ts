import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {clampToFrame} from './geometry/timeAxis';
import type {Playback} from './usePlayback';

/** Separates a horizontal drag from the jitter of a tap. */
export const DRAG_THRESHOLD_PT = 2;

/** Seeks on a tap or a drag over a track that starts `trackLeft` points inside the gesture's view. */
export function useScrubGesture(
  {durationMs, positionMs, scrubTo, seekTo}: Playback,
  trackLeft: number,
  trackWidth: number,
): ComposedGesture {
  return useMemo(() => {
    const getTimeAt = (x: number): number => {
      'worklet';
      return clampToFrame(
        ((x - trackLeft) / trackWidth) * durationMs,
        durationMs,
      );
    };
    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onUpdate(({x}) => {
          const timeMs = getTimeAt(x);
          if (timeMs !== positionMs.get()) {
            positionMs.set(timeMs);
            scheduleOnRN(scrubTo, timeMs);
          }
        }),
      Gesture.Tap().onStart(({x}) => scheduleOnRN(seekTo, getTimeAt(x))),
    );
  }, [durationMs, positionMs, scrubTo, seekTo, trackLeft, trackWidth]);
}
