import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimeRange} from '../../models';
import {formatTimecode} from '../../translation/formatters';
import {Button, Stepper} from '../generic';
import {
  getEdgeFrameTimeMs,
  moveRangeEdge,
  offsetByFrames,
  type RangeEdge,
} from './geometry/timeAxis';
import {usePlaybackState, type Playback} from './usePlayback';

type RangeFieldsProps = {
  playback: Playback;
  range: TimeRange;
  minLengthMs: number;
  onChange(range: TimeRange): void;
};

/** The precision of a displayed timecode. */
const STEP_MS = 100;

export function formatTimeRange({startMs, endMs}: TimeRange): string {
  return `${formatTimecode(startMs)}–${formatTimecode(endMs)}`;
}

function EdgeField({
  playback,
  range,
  minLengthMs,
  onChange,
  edge,
}: RangeFieldsProps & {edge: RangeEdge}): ReactElement {
  const {t} = useTranslation();
  const isStart = edge === 'startMs';
  const isPastOtherEdge = usePlaybackState(playback, ({timeMs}) =>
    isStart ? timeMs >= range.endMs : timeMs < range.startMs,
  );
  const getMovedRange = (timeMs: number): TimeRange =>
    moveRangeEdge(range, edge, timeMs, playback.durationMs, minLengthMs);
  const earlierRange = getMovedRange(range[edge] - STEP_MS);
  const laterRange = getMovedRange(range[edge] + STEP_MS);

  function applyStep(newRange: TimeRange): void {
    onChange(newRange);
    playback.pausePlayback();
    playback.seekTo(getEdgeFrameTimeMs(newRange, edge));
  }

  function applyCurrentTime(): void {
    const {timeMs} = playback.state.getState();
    // `endMs` is exclusive, and the range must contain the displayed frame.
    onChange(getMovedRange(isStart ? timeMs : offsetByFrames(timeMs, 1)));
  }

  return (
    <View style={styles.field}>
      <Stepper
        label={t(`player.edges.${edge}`)}
        valueText={formatTimecode(range[edge])}
        canDecrement={earlierRange[edge] < range[edge]}
        canIncrement={laterRange[edge] > range[edge]}
        onDecrement={() => applyStep(earlierRange)}
        onIncrement={() => applyStep(laterRange)}
      />
      <Button
        label={t('player.useCurrentTime')}
        accessibilityLabel={`${t('player.useCurrentTime')}: ${t(
          `player.edges.${edge}`,
        )}`}
        variant="text"
        isSmall
        isDisabled={isPastOtherEdge}
        onPress={applyCurrentTime}
        style={styles.button}
      />
    </View>
  );
}

/** Sets the start and the end of a range without a gesture. */
export function RangeFields(props: RangeFieldsProps): ReactElement {
  return (
    <View style={styles.row}>
      <EdgeField {...props} edge="startMs" />
      <EdgeField {...props} edge="endMs" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  field: {flex: 1},
  button: {paddingHorizontal: 0},
});
