import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type {TimeRange} from '../../models';
import {useElementSize} from '../generic';
import {toTrackOffset} from './geometry/timeAxis';
import {playerColors} from './playerColors';
import {ScrubArea} from './ScrubArea';
import type {Playback} from './usePlayback';

export type SeekBarProps = {
  playback: Playback;
  /** The track is dimmed outside it. */
  activeRange: TimeRange;
  markerTimesMs: number[];
};

const THUMB_SIZE_PT = 14;
const TRACK_HEIGHT_PT = 4;
const TRACK_INSET_PT = 14;

export function SeekBar({
  playback,
  activeRange,
  markerTimesMs,
}: SeekBarProps): ReactElement {
  const {durationMs, positionMs} = playback;
  const [trackSize, handleLayout] = useElementSize();
  const trackWidth = trackSize?.width ?? 0;
  const getOffset = (timeMs: number): number =>
    Math.round(toTrackOffset(timeMs, durationMs, trackWidth));
  const rangeLeft = getOffset(activeRange.startMs);
  const rangeWidth = getOffset(activeRange.endMs) - rangeLeft;

  const thumbOffset = useDerivedValue(() =>
    toTrackOffset(positionMs.get(), durationMs, trackWidth),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: thumbOffset.get()}],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: Math.min(0, thumbOffset.get() - rangeLeft - rangeWidth)},
    ],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.track} onLayout={handleLayout}>
        <View style={[styles.range, {left: rangeLeft, width: rangeWidth}]}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        {uniq(markerTimesMs.map(getOffset)).map(left => (
          <View key={left} style={[styles.marker, {left}]} />
        ))}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
      <ScrubArea
        playback={playback}
        trackLeft={TRACK_INSET_PT}
        trackWidth={trackWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, height: 44, justifyContent: 'center'},
  track: {
    height: TRACK_HEIGHT_PT,
    marginHorizontal: TRACK_INSET_PT,
    justifyContent: 'center',
    borderRadius: TRACK_HEIGHT_PT / 2,
    backgroundColor: playerColors.placeholder,
  },
  range: {
    position: 'absolute',
    height: TRACK_HEIGHT_PT,
    borderRadius: TRACK_HEIGHT_PT / 2,
    overflow: 'hidden',
    backgroundColor: playerColors.track,
  },
  fill: {flex: 1, backgroundColor: playerColors.accent},
  marker: {
    position: 'absolute',
    width: 3,
    height: 8,
    marginLeft: -1.5,
    borderRadius: 1.5,
    backgroundColor: playerColors.text,
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE_PT / 2,
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    borderRadius: THUMB_SIZE_PT / 2,
    backgroundColor: playerColors.accent,
  },
});
