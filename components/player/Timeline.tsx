import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Project} from '../../models';
import {radii} from '../../stylesheets';
import {useElementSize} from '../generic';
import {Filmstrip} from './Filmstrip';
import {toTrackOffset} from './geometry/timeAxis';
import {playerColors} from './playerColors';
import {RangeSelector, type RangeSelection} from './RangeSelector';
import {ScrubArea} from './ScrubArea';
import {
  FILMSTRIP_HEIGHT_PT,
  FILMSTRIP_TOP_PT,
  TIMELINE_INSET_PT,
} from './timelineLayout';
import type {Playback} from './usePlayback';

type TimelineProps = {
  project: Project;
  playback: Playback;
  selection?: RangeSelection;
  /** Drawn below the filmstrip, on the same time axis. */
  children?: ReactNode;
};

/** A filmstrip that scrubs, with a playhead and optional range handles. */
export function Timeline({
  project,
  playback,
  selection,
  children,
}: TimelineProps): ReactElement {
  const {durationMs, positionMs} = playback;
  const [trackSize, handleLayout] = useElementSize();
  const trackWidth = trackSize?.width ?? 0;
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: toTrackOffset(positionMs.get(), durationMs, trackWidth)},
    ],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.filmstrip} onLayout={handleLayout}>
        <Filmstrip project={project} width={trackWidth} />
      </View>
      <View style={styles.lane}>{children}</View>
      <ScrubArea
        playback={playback}
        trackLeft={TIMELINE_INSET_PT}
        trackWidth={trackWidth}
      />
      {selection && (
        <RangeSelector
          {...selection}
          playback={playback}
          trackWidth={trackWidth}
        />
      )}
      <Animated.View style={[styles.playhead, playheadStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: FILMSTRIP_TOP_PT, overflow: 'hidden'},
  filmstrip: {
    height: FILMSTRIP_HEIGHT_PT,
    marginHorizontal: TIMELINE_INSET_PT,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  lane: {
    height: 4,
    marginTop: 6,
    marginBottom: 2,
    marginHorizontal: TIMELINE_INSET_PT,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TIMELINE_INSET_PT - 1.5,
    width: 3,
    borderRadius: 1.5,
    backgroundColor: playerColors.highlight,
    pointerEvents: 'none',
  },
});
