import {attempt} from 'es-toolkit';
import Merge from 'lucide-react-native/icons/merge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toAppError, type Project, type Step} from '../../../models';
import {mergeSteps, MIN_MERGE_COUNT} from '../../../services/guide/stepEdits';
import {PAGE_PADDING} from '../../../stylesheets';
import {formatDuration} from '../../../translation/formatters';
import {
  AppText,
  Card,
  EmptyState,
  ErrorState,
  PageHeading,
  ScrollColumn,
  StepImage,
} from '../../generic';

type MergePreviewProps = {project: Project; selectedSteps: Step[]};

/** The storyboard's right column in selection mode: the step that Merge would produce. */
export function MergePreview({
  project,
  selectedSteps,
}: MergePreviewProps): ReactElement {
  const {t} = useTranslation();
  if (selectedSteps.length < MIN_MERGE_COUNT) {
    return (
      <EmptyState
        icon={Merge}
        title={t('guideEditor.selection.hintTitle')}
        message={t('guideEditor.selection.hint')}
      />
    );
  }
  const [error, step] = attempt(() => mergeSteps(selectedSteps));
  if (!step) {
    return <ErrorState code={toAppError(error).code} />;
  }
  return (
    <ScrollColumn>
      <PageHeading>{t('guideEditor.merge.preview')}</PageHeading>
      <Card style={styles.card} contentStyle={styles.content}>
        <StepImage project={project} step={step} style={styles.image} />
        <View style={styles.text}>
          <AppText variant="caption" color="secondaryText" isTabular>
            {formatDuration(step.atMs)}
          </AppText>
          <AppText variant="subtitle">{step.title}</AppText>
          <AppText color="secondaryText">{step.instruction}</AppText>
        </View>
      </Card>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  card: {margin: PAGE_PADDING},
  content: {flexDirection: 'row', alignItems: 'flex-start', gap: 16},
  image: {width: '32%', aspectRatio: 0.7},
  text: {flex: 1, gap: 4},
});
