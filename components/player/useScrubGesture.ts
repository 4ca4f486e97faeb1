import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {clampToFrame} from './geometry/timeAxis';
import type {Playback} from './usePlayback';

/** Separates a horizontal drag from the jitter of a tap. */
export const DRAG_THRESHOLD_PT = 2;

/** Seeks on a tap or a drag over a track that starts `trackLeft` points inside the gesture's view. */
export function useScrubGesture(
  {durationMs, positionMs, scrubTo}: Playback,
  trackLeft: number,
  trackWidth: number,
): ComposedGesture {
  return useMemo(() => {
    const scrubToTouch = ({x}: {x: number}): void => {
      'worklet';
      const timeMs = clampToFrame(
        ((x - trackLeft) / trackWidth) * durationMs,
        durationMs,
      );
      if (timeMs !== positionMs.get()) {
        positionMs.set(timeMs);
        scheduleOnRN(scrubTo, timeMs);
      }
    };
    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onStart(scrubToTouch)
        .onUpdate(scrubToTouch),
      Gesture.Tap().onStart(scrubToTouch),
    );
  }, [durationMs, positionMs, scrubTo, trackLeft, trackWidth]);
}
