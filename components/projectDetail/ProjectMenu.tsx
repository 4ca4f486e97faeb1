import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import {
  HeaderButton,
  MenuSheet,
  useDeleteProject,
  useIsJobRunning,
  useOpenTab,
  usePrompt,
  useServices,
} from '../generic';
import {useIsVideoMissing} from '../player';

type ProjectMenuProps = {project: Project; onTrim(): void};

export function ProjectMenu({project, onTrim}: ProjectMenuProps): ReactElement {
  const {t} = useTranslation();
  const {processing} = useServices();
  const {confirmAction} = usePrompt();
  const openTab = useOpenTab();
  const deleteProject = useDeleteProject(() => openTab('Projects'));
  const [isOpen, setIsOpen] = useState(false);
  const isEditable = !useIsVideoMissing(project) && project.status === 'ready';
  const isExporting = useIsJobRunning(project.id, 'export');

  async function reprocessProject(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('projectDetail.reprocess.title'),
      message: t('projectDetail.reprocess.message'),
      confirmLabel: t('projectDetail.menu.reprocess'),
    });
    if (isConfirmed) {
      await processing.startProcessing(project.id);
    }
  }

  return (
    <>
      <HeaderButton
        icon={Ellipsis}
        label={t('projectDetail.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('projectDetail.menu.title')}
        items={[
          {
            icon: Scissors,
            label: t('projectDetail.menu.trim'),
            description: t('projectDetail.menu.trimDescription'),
            isDisabled: !isEditable,
            onPress: onTrim,
          },
          {
            icon: RefreshCw,
            label: t('projectDetail.menu.reprocess'),
            description: t(
              isExporting
                ? 'projectDetail.menu.waitForExport'
                : 'projectDetail.menu.reprocessDescription',
            ),
            isDisabled: !isEditable || isExporting,
            onPress: reprocessProject,
          },
          {
            icon: Trash,
            label: t('projectDetail.menu.delete'),
            isDestructive: true,
            onPress: () => deleteProject(project),
          },
        ]}
      />
    </>
  );
}
