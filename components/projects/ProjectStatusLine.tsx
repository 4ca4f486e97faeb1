import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project, ProjectStatus} from '../../models';
import type {Tone} from '../../stylesheets';
import {Badge, ProgressBar, useProcessingProgress} from '../generic';

const TONES_BY_STATUS: Record<ProjectStatus, Tone> = {
  recording: 'error',
  importing: 'neutral',
  processing: 'primary',
  ready: 'success',
  failed: 'error',
};

function ProcessingBar({projectId}: {projectId: string}): ReactElement {
  const {t} = useTranslation();
  const progress = useProcessingProgress(projectId);
  return (
    <ProgressBar
      fraction={progress?.totalFraction ?? 0}
      label={t('projects.status.processing')}
      style={styles.progressBar}
    />
  );
}

export function ProjectStatusLine({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const {id, status, suggestedMaskCount} = project;
  return (
    <View style={styles.line}>
      <Badge
        label={t(`projects.status.${status}`)}
        tone={TONES_BY_STATUS[status]}
      />
      {status === 'processing' && <ProcessingBar projectId={id} />}
      {status === 'ready' && suggestedMaskCount > 0 && (
        <Badge
          label={t('common.reviewCount', {count: suggestedMaskCount})}
          tone="warning"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    marginTop: 6,
  },
  progressBar: {flex: 1, marginLeft: 8},
});
