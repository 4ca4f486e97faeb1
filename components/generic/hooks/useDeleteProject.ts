import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../../models';
import {useServices} from '../data/contexts';
import {usePrompt} from '../overlays/PromptProvider';
import {useAction} from './useAction';

/** Returns an action that asks first, deletes the project and then calls `onDeleted`. */
export function useDeleteProject(
  onDeleted?: () => void,
): (project: Project) => Promise<void> {
  const {t} = useTranslation();
  const {projects} = useServices();
  const queryClient = useQueryClient();
  const {confirmAction} = usePrompt();
  const [deleteProject] = useAction(async ({id, title}: Project) => {
    const isConfirmed = await confirmAction({
      title: t('common.deleteProject.title', {title}),
      message: t('common.deleteProject.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await projects.deleteProject(id);
      // The files are deleted after the record, so a measurement in between still counts them.
      queryClient.invalidateQueries({queryKey: ['storageUsage']});
      onDeleted?.();
    }
  });
  return deleteProject;
}
