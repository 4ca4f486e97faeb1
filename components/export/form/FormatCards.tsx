import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ExportFormat, Project, VideoFormat} from '../../../models';
import {AppText, Card, Icon, useIsLargeText} from '../../generic';
import {FORMAT_ICONS} from '../formatIcons';
import {useIsNarrowWindow} from '../useIsNarrowWindow';
import {VideoMiniature} from './VideoMiniature';

const ASPECT_RATIO_LABELS: Record<VideoFormat, string> = {
  mp4Landscape: '16:9',
  mp4Portrait: '9:16',
  mp4Square: '1:1',
};

const CHECK_MARK_SIZE = 16;

type FormatCardProps<Format> = {
  format: Format;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
};

/** Keeps its width while hidden, so that a selection does not rewrap the label. */
function CheckMark({isVisible}: {isVisible: boolean}): ReactElement {
  return (
    <View style={styles.checkMark}>
      {isVisible && (
        <Icon icon={CircleCheck} color="primary" size={CHECK_MARK_SIZE} />
      )}
    </View>
  );
}

export function VideoFormatCard({
  project,
  format,
  ...cardProps
}: FormatCardProps<VideoFormat> & {project: Project}): ReactElement {
  const {t} = useTranslation();
  const isRow = useIsLargeText();
  return (
    <Card
      {...cardProps}
      role="checkbox"
      aria-label={t(`exportScreen.formats.${format}`)}
      style={isRow ? styles.fullWidth : styles.thirdWidth}
      contentStyle={isRow ? styles.videoRow : styles.videoColumn}>
      <VideoMiniature project={project} format={format} />
      <View style={isRow && styles.label}>
        <AppText
          variant="label"
          isCentered={!isRow}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {t(`settings.videoFormats.${format}`)}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered={!isRow}>
          {ASPECT_RATIO_LABELS[format]}
        </AppText>
      </View>
      <View style={styles.corner}>
        <CheckMark isVisible={cardProps.isSelected} />
      </View>
    </Card>
  );
}

export function DocumentFormatCard({
  format,
  ...cardProps
}: FormatCardProps<ExportFormat>): ReactElement {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const name = t(`exportScreen.formats.${format}`);
  return (
    <Card
      {...cardProps}
      role="checkbox"
      aria-label={name}
      style={isNarrow ? styles.fullWidth : styles.halfWidth}
      contentStyle={styles.documentRow}>
      <Icon icon={FORMAT_ICONS[format]} color="primary" />
      <AppText variant="label" style={[styles.label, styles.documentLabel]}>
        {name}
      </AppText>
      <CheckMark isVisible={cardProps.isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: {width: '100%'},
  halfWidth: {flexBasis: '40%', flexGrow: 1},
  thirdWidth: {flexBasis: '30%', flexGrow: 1},
  videoColumn: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 2,
    paddingTop: 10,
    paddingBottom: 8,
  },
  videoRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  documentRow: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  label: {flex: 1},
  documentLabel: {marginLeft: 8},
  checkMark: {width: CHECK_MARK_SIZE},
  corner: {position: 'absolute', top: 4, right: 4},
});
