import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import {
  Button,
  describeError,
  EmptyState,
  ProgressBar,
  Screen,
  useProcessingProgress,
  useRootNavigation,
  useServices,
} from '../generic';

/** Replaces the review while the project's suggestions are incomplete. */
export function NotReadyScreen({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {processing} = useServices();
  const progress = useProcessingProgress(project.id);
  const backButton = (
    <Button
      label={t('privacyReview.notReady.back')}
      variant="tonal"
      onPress={() => navigation.popTo('ProjectDetail', {projectId: project.id})}
    />
  );

  return (
    <Screen title={t('privacyReview.title')}>
      {project.status === 'failed' ? (
        <EmptyState
          icon={ShieldAlert}
          tone="error"
          title={t('privacyReview.notReady.failedTitle')}
          message={describeError(project.errorCode).message}>
          <Button
            label={t('common.retry')}
            onPress={() => processing.startProcessing(project.id)}
          />
          {backButton}
        </EmptyState>
      ) : (
        <EmptyState
          icon={ScanSearch}
          title={t('privacyReview.notReady.title')}
          message={t('privacyReview.notReady.message')}>
          <ProgressBar
            fraction={progress?.totalFraction}
            label={t('privacyReview.notReady.title')}
          />
          {backButton}
        </EmptyState>
      )}
    </Screen>
  );
}
