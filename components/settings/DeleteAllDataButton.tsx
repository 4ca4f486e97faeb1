import {useQueryClient} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAllData} from '../../services/projects/deleteAllData';
import {
  Button,
  useAction,
  usePrompt,
  useServices,
  useSnackbar,
} from '../generic';

export function DeleteAllDataButton(): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const {confirmAction} = usePrompt();
  const {showMessage} = useSnackbar();

  const [deleteData, isDeleting] = useAction(async () => {
    await deleteAllData(services);
    await queryClient.invalidateQueries();
    showMessage(t('settings.deleteAll.done'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteData();
    }
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={t('settings.deleteAll.button')}
      isLoading={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
