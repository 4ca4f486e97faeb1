import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {TranscriptSegment} from '../../models';
import {getFrameIndexRange, getFrameTimeMs} from '../../services/video/clock';
import {containsTime} from '../../services/video/timeRanges';
import {createThemedStyles, PAGE_PADDING} from '../../stylesheets';
import {formatDuration} from '../../translation/formatters';
import {AppText, useColumnStyle, useTranscriptSegments} from '../generic';
import {usePlaybackState, type Playback} from '../player';

type TranscriptProps = {projectId: string; playback: Playback};

type SegmentRowProps = {segment: TranscriptSegment; playback: Playback};

function SegmentRow({segment, playback}: SegmentRowProps): ReactElement {
  const styles = useStyles();
  const isCurrent = usePlaybackState(playback, state =>
    containsTime(segment, state.timeMs),
  );
  return (
    <TouchableRipple
      role="button"
      onPress={() =>
        playback.seekTo(getFrameTimeMs(getFrameIndexRange(segment).startIndex))
      }
      style={[styles.row, isCurrent && styles.currentRow]}>
      <View style={styles.content}>
        <AppText variant="label" color="primary" isTabular>
          {formatDuration(segment.startMs)}
        </AppText>
        <AppText style={styles.text}>{segment.text}</AppText>
      </View>
    </TouchableRipple>
  );
}

export function Transcript({
  projectId,
  playback,
}: TranscriptProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <FlatList
      data={useTranscriptSegments(projectId)}
      keyExtractor={segment => segment.id}
      renderItem={({item}) => <SegmentRow segment={item} playback={playback} />}
      windowSize={7}
      contentContainerStyle={useColumnStyle()}
      ListFooterComponent={
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {t('projectDetail.transcriptHint')}
        </AppText>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  currentRow: {backgroundColor: colors.primaryContainer},
  content: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 16,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
  },
  text: {flex: 1},
  hint: {padding: PAGE_PADDING},
}));
