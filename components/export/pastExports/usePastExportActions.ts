import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {ExportRecord} from '../../../models';
import {useAction, usePrompt, useServices, useSnackbar} from '../../generic';
import type {ExportSelection} from '../form/useExportSelection';

export type PastExportActions = {
  /** Shares the records of one request that has just ended. */
  shareNewExports(records: ExportRecord[]): void;
  shareExport(record: ExportRecord): void;
  saveExport(record: ExportRecord): void;
  deleteExport(record: ExportRecord): void;
};

type PrivacyWarning = 'unmasked' | 'outdated';

/** `startExport` is undefined while no export can start; the warnings then offer no new one. */
export function usePastExportActions(
  projectId: string,
  startExport: ((selection: ExportSelection) => void) | undefined,
): PastExportActions {
  const {t} = useTranslation();
  const services = useServices();
  const {confirmAction, requestChoice} = usePrompt();
  const {showMessage} = useSnackbar();

  function findWarning(record: ExportRecord): PrivacyWarning | undefined {
    if (!record.masksApplied) {
      return 'unmasked';
    }
    return services.exports.isOutdated(record) ? 'outdated' : undefined;
  }

  /** Resolves with true when `records`, which come from one request, may leave the app. */
  async function confirmPrivacy(
    records: ExportRecord[],
    confirmLabel: string,
  ): Promise<boolean> {
    const warning = findWarning(records[0]);
    if (!warning) {
      return true;
    }
    const answer = await requestChoice({
      title: t(`exportScreen.${warning}.title`),
      message: t(`exportScreen.${warning}.message`),
      choices: compact([
        startExport && {
          value: 'exportAgain',
          label: t(`exportScreen.${warning}.exportAgain`),
          role: 'primary',
        },
        {value: 'confirm', label: confirmLabel, role: 'destructive'},
      ] as const),
    });
    if (answer === 'exportAgain') {
      startExport?.({
        formats: records.map(record => record.format),
        isMaskingEnabled: true,
        isSoundIncluded: records[0].isSoundIncluded,
      });
    }
    return answer === 'confirm';
  }

  const [shareExports] = useAction(
    async (records: ExportRecord[], {isConfirmed}: {isConfirmed: boolean}) => {
      if (
        isConfirmed ||
        (await confirmPrivacy(records, t('exportScreen.past.shareAnyway')))
      ) {
        await services.exports.shareExports(
          projectId,
          records.map(record => record.id),
        );
      }
    },
  );

  const [saveExport] = useAction(async (record: ExportRecord) => {
    const isSaved =
      (await confirmPrivacy([record], t('exportScreen.past.saveAnyway'))) &&
      (await services.exports.saveExport(projectId, record.id));
    if (isSaved) {
      showMessage(t('exportScreen.past.saved'));
    }
  });

  const [deleteExport] = useAction(async ({id, status}: ExportRecord) => {
    const isConfirmed =
      status === 'failed' ||
      (await confirmAction({
        title: t('exportScreen.past.deleteTitle'),
        message: t('exportScreen.past.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await services.exports.deleteExport(projectId, id);
    }
  });

  return {
    // The user has just chosen to export without masks, so that warning is not repeated.
    shareNewExports: records =>
      shareExports(records, {isConfirmed: !records[0].masksApplied}),
    shareExport: record => shareExports([record], {isConfirmed: false}),
    saveExport,
    deleteExport,
  };
}
