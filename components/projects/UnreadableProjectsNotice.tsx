import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  Button,
  Notice,
  useAction,
  usePrompt,
  useServices,
  useStoredValue,
} from '../generic';

export function UnreadableProjectsNotice({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {t} = useTranslation();
  const {projects} = useServices();
  const {confirmAction} = usePrompt();
  const projectIds = useStoredValue(storage =>
    storage.projects.listCorruptProjectIds(),
  );
  const count = projectIds.length;

  const [deleteProjects] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('projects.unreadable.deleteTitle', {count}),
      message: t('projects.unreadable.deleteMessage', {count}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(
        projectIds.map(projectId => projects.deleteProject(projectId)),
      );
    }
  });

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('projects.unreadable.title', {count})}
      message={t('projects.unreadable.message')}
      actions={
        <Button
          isSmall
          variant="destructiveText"
          label={t('common.delete')}
          onPress={deleteProjects}
        />
      }
      style={style}
    />
  );
}
