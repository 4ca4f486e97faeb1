import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {
  PROCESSING_STAGES,
  type ProcessingStage,
} from '../../services/processing/progress';
import {
  AppText,
  Card,
  ProgressBar,
  useMasks,
  useProcessingProgress,
  useStoredValue,
  useTranscriptSegments,
} from '../generic';
import {estimateTimeLeft} from './estimateTimeLeft';
import {findStageNote} from './findStageNote';
import {StageRow} from './StageRow';

export function ProcessingCard({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const progress = useProcessingProgress(project.id);
  const segmentCount = useTranscriptSegments(project.id).length;
  const interactionCount = useStoredValue(
    storage => storage.interactions.listRecords(project.id).length,
  );
  const valueCount = new Set(useMasks(project.id).map(mask => mask.valueKey))
    .size;
  const activeIndex = progress ? PROCESSING_STAGES.indexOf(progress.stage) : -1;
  const timeLeft = progress && estimateTimeLeft(progress, Date.now());
  const resultTexts: Partial<Record<ProcessingStage, string>> = {
    transcription: t('projectDetail.sentenceCount', {count: segmentCount}),
    interactions: t('projectDetail.processing.foundCount', {
      count: interactionCount,
    }),
    sensitiveText: t('projectDetail.processing.foundCount', {
      count: valueCount,
    }),
  };

  function renderStage(stage: ProcessingStage, index: number): ReactElement {
    if (!progress || index > activeIndex) {
      return <StageRow key={stage} stage={stage} status="pending" />;
    }
    if (index === activeIndex) {
      const percent = Math.floor(progress.stageFraction * 100);
      return (
        <StageRow
          key={stage}
          stage={stage}
          status="running"
          value={t('projectDetail.processing.percent', {percent})}
        />
      );
    }
    const note = findStageNote(project, stage);
    return (
      <StageRow
        key={stage}
        stage={stage}
        status="done"
        note={note}
        value={note ? undefined : resultTexts[stage]}
      />
    );
  }

  return (
    <>
      <Card contentStyle={styles.card}>
        <View style={styles.header}>
          <AppText role="heading" variant="bodyStrong">
            {t('projectDetail.processing.title')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {!progress &&
              t(
                project.status === 'importing'
                  ? 'projectDetail.processing.importing'
                  : 'projectDetail.processing.queued',
              )}
            {timeLeft &&
              t(`projectDetail.processing.timeLeft.${timeLeft.unit}`, {
                amount: timeLeft.amount,
              })}
          </AppText>
        </View>
        <ProgressBar
          fraction={progress?.totalFraction}
          label={t('projectDetail.processing.title')}
          style={styles.progressBar}
        />
        {PROCESSING_STAGES.map(renderStage)}
      </Card>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('projectDetail.processing.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  progressBar: {marginVertical: 4},
});
