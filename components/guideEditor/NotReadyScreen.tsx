import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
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
} from '../generic';

/** Replaces the editor until processing has built the steps. */
export function NotReadyScreen({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const progress = useProcessingProgress(project.id);
  const hasFailed = project.status === 'failed';
  const title = t(
    hasFailed
      ? 'guideEditor.notReady.failedTitle'
      : 'guideEditor.notReady.title',
  );

  return (
    <Screen title={t('guideEditor.title')}>
      <EmptyState
        icon={hasFailed ? CircleAlert : ListOrdered}
        tone={hasFailed ? 'error' : 'primary'}
        title={title}
        message={
          hasFailed
            ? describeError(project.errorCode).message
            : t('guideEditor.notReady.message')
        }>
        {!hasFailed && (
          <ProgressBar fraction={progress?.totalFraction} label={title} />
        )}
        <Button
          label={t('guideEditor.notReady.back')}
          variant="tonal"
          onPress={() =>
            navigation.popTo('ProjectDetail', {projectId: project.id})
          }
        />
      </EmptyState>
    </Screen>
  );
}
