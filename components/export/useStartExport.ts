import {useTranslation} from 'react-i18next';
import type {ExportRecord} from '../../models';
import {useAction, usePrompt, useServices, useSnackbar} from '../generic';
import type {ExportSelection} from './form/useExportSelection';
import {useReviewPrompts} from './useReviewPrompts';

type ExportStarter = {
  startExport(selection: ExportSelection): void;
  retryExport(record: ExportRecord): void;
};

/** Both actions ask the review prompts first. `onStart` receives what is then exported. */
export function useStartExport(
  projectId: string,
  onStart: (selection: ExportSelection) => void,
): ExportStarter {
  const {t} = useTranslation();
  const services = useServices();
  const {requestChoice} = usePrompt();
  const {hideMessage} = useSnackbar();
  const confirmSelection = useReviewPrompts(projectId);

  /** The switch on the screen can be on while the failed export had masks off. */
  function requestMaskingAnswer(): Promise<boolean | undefined> {
    return requestChoice({
      title: t('exportScreen.unmasked.title'),
      message: t('exportScreen.masks.offMessage'),
      choices: [
        {
          value: true,
          label: t('exportScreen.unmasked.exportAgain'),
          role: 'primary',
        },
        {
          value: false,
          label: t('exportScreen.unmasked.retry'),
          role: 'destructive',
        },
      ],
    });
  }

  async function runExport(
    selection: ExportSelection,
    failedExportId?: string,
  ): Promise<void> {
    const confirmedSelection = await confirmSelection(selection);
    if (!confirmedSelection) {
      return;
    }
    hideMessage();
    onStart(confirmedSelection);
    const request = {
      ...confirmedSelection,
      projectId,
      isUnreviewedConfirmed: true,
    };
    await (failedExportId
      ? services.exports.retryExport(projectId, failedExportId, request)
      : services.exports.startExport(request));
  }

  const [startExport] = useAction(runExport);
  const [retryExport] = useAction(
    async ({id, format, masksApplied, isSoundIncluded}: ExportRecord) => {
      const isMaskingEnabled = masksApplied || (await requestMaskingAnswer());
      if (isMaskingEnabled !== undefined) {
        await runExport(
          {formats: [format], isMaskingEnabled, isSoundIncluded},
          id,
        );
      }
    },
  );

  return {startExport, retryExport};
}
