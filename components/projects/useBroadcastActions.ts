import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toAppError, type Broadcast, type ErrorCode} from '../../models';
import {
  useAction,
  usePrompt,
  useRootNavigation,
  useServices,
  useSnackbar,
} from '../generic';

type BroadcastActions = {
  /** Imports in order, and stops at the first failure. */
  importBroadcasts(broadcasts: Broadcast[]): Promise<void>;
  discardBroadcast(broadcast: Broadcast): Promise<void>;
  isImporting: boolean;
  importErrorCode: ErrorCode | undefined;
};

export function useBroadcastActions(
  onInboxChange: () => Promise<unknown>,
): BroadcastActions {
  const {t} = useTranslation();
  const {imports} = useServices();
  const navigation = useRootNavigation();
  const {confirmAction} = usePrompt();
  const {showMessage} = useSnackbar();
  const [importErrorCode, setImportErrorCode] = useState<ErrorCode>();

  const [importBroadcasts, isImporting] = useAction(
    async (broadcasts: Broadcast[]) => {
      setImportErrorCode(undefined);
      try {
        for (const broadcast of broadcasts) {
          const projectId = await imports.importBroadcast(broadcast);
          // The sort order or a search can place the new row off screen.
          showMessage(t('projects.import.done'), {
            label: t('common.open'),
            onPress: () => navigation.navigate('ProjectDetail', {projectId}),
          });
        }
      } catch (error) {
        setImportErrorCode(toAppError(error).code);
      }
      await onInboxChange();
    },
  );

  const [discardBroadcast] = useAction(async (broadcast: Broadcast) => {
    const isConfirmed = await confirmAction({
      title: t('projects.import.discardTitle'),
      message: t('projects.import.discardMessage'),
      confirmLabel: t('projects.import.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await imports.discardVideo(broadcast);
      await onInboxChange();
      setImportErrorCode(undefined);
    }
  });

  return {importBroadcasts, discardBroadcast, isImporting, importErrorCode};
}
