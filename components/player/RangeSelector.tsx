import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type {TimeRange} from '../../models';
import {radii} from '../../stylesheets';
import {toTrackOffset, type RangeEdge} from './geometry/timeAxis';
import {playerColors} from './playerColors';
import {RangeHandle} from './RangeHandle';
import {
  FILMSTRIP_HEIGHT_PT,
  FILMSTRIP_TOP_PT,
  TIMELINE_INSET_PT,
} from './timelineLayout';
import {useDraftValue} from './useDraftValue';
import type {Playback} from './usePlayback';

export type RangeSelection = {
  range: TimeRange;
  minLengthMs: number;
  edgeLabels: Record<RangeEdge, string>;
  isOutsideDimmed?: boolean;
  /** Called once, when a drag ends. */
  onChange(range: TimeRange): void;
};

type RangeSelectorProps = RangeSelection & {
  playback: Playback;
  trackWidth: number;
};

const EDGES: RangeEdge[] = ['startMs', 'endMs'];
const GRIP_WIDTH_PT = 12;
const BORDER_WIDTH_PT = 2;

/** Start and end handles over a `Timeline`. They lie outside the range, so a short one keeps both. */
export function RangeSelector({
  playback,
  trackWidth,
  range: {startMs, endMs},
  minLengthMs,
  edgeLabels,
  isOutsideDimmed,
  onChange,
}: RangeSelectorProps): ReactElement {
  const {durationMs} = playback;
  // The worklets copy `range` to the UI thread, so it must not be a whole record.
  const range = useMemo(() => ({startMs, endMs}), [startMs, endMs]);
  const {draft, commitDraft} = useDraftValue(range, onChange);
  const left = useDerivedValue(() =>
    toTrackOffset(draft.get().startMs, durationMs, trackWidth),
  );
  const right = useDerivedValue(() =>
    toTrackOffset(draft.get().endMs, durationMs, trackWidth),
  );
  const leftScrimStyle = useAnimatedStyle(() => ({left: 0, width: left.get()}));
  const rightScrimStyle = useAnimatedStyle(() => ({
    left: right.get(),
    width: trackWidth - right.get(),
  }));
  const frameStyle = useAnimatedStyle(() => ({
    left: left.get() - GRIP_WIDTH_PT,
    width: right.get() - left.get() + 2 * GRIP_WIDTH_PT,
  }));

  return (
    <>
      <View style={styles.track}>
        {isOutsideDimmed && (
          <>
            <Animated.View style={[styles.scrim, leftScrimStyle]} />
            <Animated.View style={[styles.scrim, rightScrimStyle]} />
          </>
        )}
        <Animated.View style={[styles.frame, frameStyle]}>
          <View style={styles.grip}>
            <View style={styles.gripLine} />
          </View>
          <View style={styles.window} />
          <View style={styles.grip}>
            <View style={styles.gripLine} />
          </View>
        </Animated.View>
      </View>
      {EDGES.map(edge => (
        <RangeHandle
          key={edge}
          playback={playback}
          trackWidth={trackWidth}
          edge={edge}
          label={edgeLabels[edge]}
          range={range}
          draft={draft}
          minLengthMs={minLengthMs}
          onChange={commitDraft}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: FILMSTRIP_TOP_PT,
    left: TIMELINE_INSET_PT,
    right: TIMELINE_INSET_PT,
    height: FILMSTRIP_HEIGHT_PT,
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: playerColors.scrim,
  },
  frame: {
    position: 'absolute',
    top: -BORDER_WIDTH_PT,
    bottom: -BORDER_WIDTH_PT,
    flexDirection: 'row',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  window: {
    flex: 1,
    borderTopWidth: BORDER_WIDTH_PT,
    borderBottomWidth: BORDER_WIDTH_PT,
    borderColor: playerColors.accent,
  },
  grip: {
    width: GRIP_WIDTH_PT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: playerColors.accent,
  },
  gripLine: {
    width: 2,
    height: 14,
    borderRadius: 1,
    backgroundColor: playerColors.onAccent,
  },
});
