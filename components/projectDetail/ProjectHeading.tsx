import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {formatDuration} from '../../translation/formatters';
import {
  AppText,
  formatDateTime,
  formatSize,
  IconButton,
  joinDetails,
} from '../generic';

type ProjectHeadingProps = {project: Project; onRename(): void};

export function ProjectHeading({
  project,
  onRename,
}: ProjectHeadingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          suppressHighlighting
          onPress={onRename}>
          {project.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(
            formatDateTime(project.createdAt),
            project.durationMs > 0 && formatDuration(project.durationMs),
            project.videoSizeBytes > 0 && formatSize(project.videoSizeBytes),
            project.hasMic && t('projectDetail.narrated'),
          )}
        </AppText>
      </View>
      <IconButton
        icon={Pencil}
        iconSize={20}
        color="primary"
        label={t('projectDetail.title.edit')}
        onPress={onRename}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the button's icon with the page edge and the first line.
  row: {flexDirection: 'row', marginRight: -12, marginTop: -8},
  text: {flex: 1, paddingTop: 8},
});
