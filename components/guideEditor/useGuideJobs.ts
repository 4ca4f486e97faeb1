import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Step} from '../../models';
import type {UndoEdit} from '../../services/guide/guideService';
import type {ProgressListener} from '../../services/interfaces';
import {
  useAction,
  useIsJobRunning,
  usePrompt,
  useServices,
  useSnackbar,
} from '../generic';
import type {ReportUnsavedText} from './text/useUnsavedTextGuard';

export type GuideProgress = {
  /** `update` is a job that was started before the editor was reopened. */
  kind: 'refinement' | 'regeneration' | 'update';
  fraction?: number;
};

export type GuideJobs = {
  /** Undefined while no job runs. */
  progress: GuideProgress | undefined;
  refineWording(): void;
  /** Asks first, unless there is no step to replace. */
  regenerateGuide(): void;
  cancelJob(): void;
};

export function useGuideJobs(
  projectId: string,
  steps: Step[],
  reportUnsavedText: ReportUnsavedText,
): GuideJobs {
  const {t} = useTranslation();
  const {guide, jobs, storage} = useServices();
  const {confirmAction} = usePrompt();
  const {showMessage, showUndo, hideMessage} = useSnackbar();
  const [progress, setProgress] = useState<GuideProgress>({kind: 'update'});
  const isRunning = useIsJobRunning(projectId, 'guide');
  const [runUndo] = useAction((undoEdit: UndoEdit) => undoEdit());

  function startProgress(kind: GuideProgress['kind']): ProgressListener {
    // An earlier Undo would restore steps that the job is about to replace.
    hideMessage();
    setProgress({kind, fraction: 0});
    return fraction => setProgress({kind, fraction});
  }

  function confirmRegeneration(): Promise<boolean> {
    const editedCount = steps.filter(step => step.locked).length;
    return confirmAction({
      title: t('guideEditor.regenerate.title'),
      message:
        editedCount > 0
          ? t('guideEditor.regenerate.messageWithEdits', {count: editedCount})
          : t('guideEditor.regenerate.message'),
      confirmLabel: t('guideEditor.actions.regenerate'),
    });
  }

  const [refineWording] = useAction(async () => {
    const {changedCount, undoEdit} = await guide.refineWording(
      projectId,
      startProgress('refinement'),
    );
    if (changedCount > 0) {
      showUndo(t('guideEditor.refine.done', {count: changedCount}), () =>
        runUndo(undoEdit),
      );
    } else {
      showMessage(t('guideEditor.refine.unchanged'));
    }
  });

  const [regenerateGuide] = useAction(async () => {
    if (
      reportUnsavedText(steps) ||
      (steps.length > 0 && !(await confirmRegeneration()))
    ) {
      return;
    }
    await guide.regenerateGuide(projectId, startProgress('regeneration'));
    const hasSteps = storage.steps.listRecords(projectId).length > 0;
    showMessage(
      t(
        hasSteps
          ? 'guideEditor.regenerate.done'
          : 'guideEditor.regenerate.noSteps',
      ),
    );
  });

  const [cancelJob] = useAction(() => jobs.cancelJobs(projectId, 'guide'));

  return {
    progress: isRunning ? progress : undefined,
    refineWording,
    regenerateGuide,
    cancelJob,
  };
}
