import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Mask} from '../../../models';
import {mergeRanges} from '../../../services/video/timeRanges';
import {playerColors} from '../../player';

type MaskLaneProps = {masks: Mask[]; durationMs: number};

/** From back to front: unreviewed ranges stay visible. */
const LAYERS = ['accepted', 'suggested'] as const;

/** Keeps a short mask visible, and limits each layer to 100 bars. */
const MIN_BAR_FRACTION = 0.01;

/** The times that masks cover, for the lane of a `Timeline`. */
export function MaskLane({masks, durationMs}: MaskLaneProps): ReactElement[] {
  const minLengthMs = durationMs * MIN_BAR_FRACTION;
  const toPercent = (timeMs: number): `${number}%` =>
    `${(timeMs / durationMs) * 100}%`;

  return LAYERS.flatMap(state => {
    const ranges = masks
      .filter(mask => mask.state === state)
      .map(({startMs, endMs}) => ({
        startMs: Math.min(startMs, durationMs - minLengthMs),
        endMs: Math.min(Math.max(endMs, startMs + minLengthMs), durationMs),
      }));
    return mergeRanges(ranges).map(({startMs, endMs}) => (
      <View
        key={`${state} ${startMs}`}
        style={[
          styles.bar,
          styles[state],
          {left: toPercent(startMs), width: toPercent(endMs - startMs)},
        ]}
      />
    ));
  });
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', top: 0, bottom: 0, borderRadius: 2},
  accepted: {backgroundColor: playerColors.success},
  suggested: {backgroundColor: playerColors.warning},
});
