import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import {
  BackToProjectButton,
  describeError,
  EmptyState,
  ProcessingState,
  Screen,
} from '../generic';

/** Replaces the editor until processing has built the steps. */
export function NotReadyScreen({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('guideEditor.title')}>
      {project.status === 'failed' ? (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title={t('guideEditor.notReady.failedTitle')}
          message={describeError(project.errorCode).message}>
          <BackToProjectButton projectId={project.id} />
        </EmptyState>
      ) : (
        <ProcessingState
          projectId={project.id}
          icon={ListOrdered}
          title={t('guideEditor.notReady.title')}
          message={t('guideEditor.notReady.message')}
        />
      )}
    </Screen>
  );
}
