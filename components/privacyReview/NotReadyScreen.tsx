import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import {
  BackToProjectButton,
  Button,
  describeError,
  EmptyState,
  ProcessingState,
  Screen,
  useServices,
} from '../generic';

/** Replaces the review while the project's suggestions are incomplete. */
export function NotReadyScreen({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const {processing} = useServices();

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
          <BackToProjectButton projectId={project.id} />
        </EmptyState>
      ) : (
        <ProcessingState
          projectId={project.id}
          icon={ScanSearch}
          title={t('privacyReview.notReady.title')}
          message={t('privacyReview.notReady.message')}
        />
      )}
    </Screen>
  );
}
