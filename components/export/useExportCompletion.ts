import {differenceBy} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportRecord} from '../../models';
import type {ExportProgress} from '../../services/export/queue/exportProgress';
import {useRootNavigation, useServices, useSnackbar} from '../generic';

type CompletionListeners = {
  onEnd(): void;
  /** Called only when every format succeeded, so that an incomplete set is not shared unnoticed. */
  onSuccess(records: ExportRecord[]): void;
};

/**
 * Reports each request that ends, uncancelled, while the user sees this screen. It observes
 * the queue, because the screen that started a request may have been closed and reopened.
 */
export function useExportCompletion(
  projectId: string,
  {onEnd, onSuccess}: CompletionListeners,
): void {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const {showMessage} = useSnackbar();

  const handleEnd = useEffectEvent(({exportIds}: ExportProgress) => {
    const records = services.exports
      .listExports(projectId)
      .filter(({id}) => exportIds.includes(id));
    const isCancelled = records.length < exportIds.length;
    const isVisible =
      navigation.isFocused() && services.platform.appLifecycle.isForeground();
    if (isCancelled || !isVisible) {
      return;
    }
    onEnd();
    const failureCount = records.filter(
      ({status}) => status === 'failed',
    ).length;
    if (failureCount > 0) {
      showMessage(t('exportScreen.failureCount', {count: failureCount}));
    } else {
      onSuccess(records);
    }
  });

  useEffect(
    () =>
      services.exports.progress.subscribe((entries, previousEntries) =>
        differenceBy(previousEntries, entries, entry => entry.exportIds)
          .filter(entry => entry.projectId === projectId)
          .forEach(entry => handleEnd(entry)),
      ),
    [services, projectId],
  );
}
