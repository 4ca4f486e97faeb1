import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  toAppError,
  type ErrorCode,
  type ProblemReport,
  type Project,
} from '../../../models';
import {usePrompt, useRootNavigation, useServices} from '../../generic';

const EMPTY_REPORT: ProblemReport = {actualBehavior: '', expectedBehavior: ''};

type ProblemReportDraft = {
  draft: ProblemReport;
  /** Why `draft` is not stored. */
  errorCode?: ErrorCode;
  saveDraft(draft: ProblemReport): void;
};

/** Stores every change, and asks before the screen closes with one that could not be stored. */
export function useProblemReportDraft(project: Project): ProblemReportDraft {
  const {t} = useTranslation();
  const {projects} = useServices();
  const navigation = useRootNavigation();
  const {confirmAction} = usePrompt();
  const [draft, setDraft] = useState(project.problemReport ?? EMPTY_REPORT);
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  usePreventRemove(errorCode !== undefined, async ({data: {action}}) => {
    const isConfirmed = await confirmAction({
      title: t('exportScreen.report.discardTitle'),
      message: t('exportScreen.report.discardMessage'),
      confirmLabel: t('exportScreen.report.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  });

  // Not a `useAction`, which would drop a keystroke that arrives in the same task as the previous one.
  function saveDraft(nextDraft: ProblemReport): void {
    setDraft(nextDraft);
    try {
      projects.setProblemReport(project.id, nextDraft);
      setErrorCode(undefined);
    } catch (error) {
      setErrorCode(toAppError(error).code);
    }
  }

  return {draft, errorCode, saveDraft};
}
