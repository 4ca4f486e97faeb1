import FileX from 'lucide-react-native/icons/file-x';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../../models';
import {EmptyState} from '../content/EmptyState';
import {Button} from '../controls/Button';
import {useProject} from '../data/useRecords';
import {useOpenTab} from '../hooks/useRootNavigation';
import {Screen} from './Screen';

type ProjectGuardProps = {
  projectId: string;
  children(project: Project): ReactElement;
};

/** Renders `children` with the current project, or a whole screen with a way back once it is deleted. */
export function ProjectGuard({
  projectId,
  children,
}: ProjectGuardProps): ReactElement {
  const {t} = useTranslation();
  const project = useProject(projectId);
  const openTab = useOpenTab();
  if (project) {
    // The key resets the screen's state when a notification opens another project in this route.
    return <Fragment key={projectId}>{children(project)}</Fragment>;
  }
  return (
    <Screen>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('common.projectDeleted.title')}
        message={t('common.projectDeleted.message')}>
        <Button
          label={t('common.backToProjects')}
          onPress={() => openTab('Projects')}
        />
      </EmptyState>
    </Screen>
  );
}
