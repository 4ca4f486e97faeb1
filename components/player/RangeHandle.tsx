import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TimeRange} from '../../models';
import {
  getEdgeFrameTimeMs,
  moveRangeEdge,
  toTrackOffset,
  type RangeEdge,
} from './geometry/timeAxis';
import {getSliderProps} from './getSliderProps';
import {HANDLE_TARGET_SIZE_PT, TIMELINE_INSET_PT} from './timelineLayout';
import type {Playback} from './usePlayback';
import {DRAG_THRESHOLD_PT} from './useScrubGesture';

type RangeHandleProps = {
  playback: Playback;
  trackWidth: number;
  edge: RangeEdge;
  label: string;
  range: TimeRange;
  draft: SharedValue<TimeRange>;
  minLengthMs: number;
  onChange(range: TimeRange): void;
};

/** How far a touch target reaches into the range, unless the other edge's target is there. */
const MAX_INNER_EXTENT_PT = 20;

/** The invisible touch target of one edge. The video displays the edge's frame during a drag. */
export function RangeHandle({
  playback: {durationMs, positionMs, scrubTo, seekTo},
  trackWidth,
  edge,
  label,
  range,
  draft,
  minLengthMs,
  onChange,
}: RangeHandleProps): ReactElement {
  const startX = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onBegin(({absoluteX}) => startX.set(absoluteX))
        .onUpdate(({absoluteX}) => {
          const deltaMs =
            ((absoluteX - startX.get()) / trackWidth) * durationMs;
          const newRange = moveRangeEdge(
            range,
            edge,
            range[edge] + deltaMs,
            durationMs,
            minLengthMs,
          );
          if (newRange[edge] !== draft.get()[edge]) {
            const frameTimeMs = getEdgeFrameTimeMs(newRange, edge);
            draft.set(newRange);
            positionMs.set(frameTimeMs);
            scheduleOnRN(scrubTo, frameTimeMs);
          }
        })
        .onEnd((_event, isCompleted) => {
          if (isCompleted) {
            scheduleOnRN(onChange, draft.get());
          } else {
            draft.set(range);
          }
        }),
    [
      draft,
      durationMs,
      edge,
      minLengthMs,
      onChange,
      positionMs,
      range,
      scrubTo,
      startX,
      trackWidth,
    ],
  );

  const positionStyle = useAnimatedStyle(() => {
    const left = toTrackOffset(draft.get().startMs, durationMs, trackWidth);
    const right = toTrackOffset(draft.get().endMs, durationMs, trackWidth);
    const innerExtent = Math.min(MAX_INNER_EXTENT_PT, (right - left) / 4);
    const translateX =
      edge === 'startMs'
        ? left + innerExtent - HANDLE_TARGET_SIZE_PT
        : right - innerExtent;
    return {transform: [{translateX}]};
  });

  function adjustEdge(timeMs: number): void {
    const newRange = moveRangeEdge(
      range,
      edge,
      timeMs,
      durationMs,
      minLengthMs,
    );
    onChange(newRange);
    seekTo(getEdgeFrameTimeMs(newRange, edge));
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...getSliderProps({
          label,
          timeMs: range[edge],
          durationMs,
          onChange: adjustEdge,
        })}
        style={[styles.target, positionStyle]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    left: TIMELINE_INSET_PT,
    width: HANDLE_TARGET_SIZE_PT,
    height: HANDLE_TARGET_SIZE_PT,
  },
});
