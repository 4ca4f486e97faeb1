import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {UndoEdit} from '../../services/guide/guideService';
import {useAction, useServices, useSnackbar} from '../generic';

/** The object and its functions keep their identity. */
export type StepEdits = {
  moveStep(fromIndex: number, toIndex: number): void;
  deleteSteps(stepIds: string[]): void;
  mergeSteps(stepIds: string[]): void;
};

export type StepEditResult = {
  kind: 'move' | 'delete' | 'merge';
  /** The moved step, the merged step, or the successor of the deleted ones. Undefined when none remains. */
  stepId: string | undefined;
};

/** Changes the list of steps, offers Undo, and calls `onEdited` after each change that succeeds. */
export function useStepEdits(
  projectId: string,
  onEdited: (result: StepEditResult) => void,
): StepEdits {
  const {t} = useTranslation();
  const {guide, storage} = useServices();
  const {showUndo} = useSnackbar();
  const [runUndo] = useAction((undoEdit: UndoEdit) => undoEdit());

  function findFirstIndex(stepIds: string[]): number {
    return storage.steps
      .listRecords(projectId)
      .findIndex(step => stepIds.includes(step.id));
  }

  function reportEdit(kind: StepEditResult['kind'], index: number): void {
    const steps = storage.steps.listRecords(projectId);
    onEdited({kind, stepId: (steps.at(index) ?? steps.at(-1))?.id});
  }

  const [moveStep] = useAction((fromIndex: number, toIndex: number) => {
    guide.moveStep(
      projectId,
      storage.steps.listRecords(projectId)[fromIndex].id,
      toIndex,
    );
    AccessibilityInfo.announceForAccessibility(
      t('guideEditor.step.moved', {number: toIndex + 1}),
    );
    reportEdit('move', toIndex);
  });

  const [deleteSteps] = useAction((stepIds: string[]) => {
    const index = findFirstIndex(stepIds);
    // A second tap finds the steps gone, and must not replace the first tap's Undo.
    if (index !== -1) {
      const undoEdit = guide.deleteSteps(projectId, stepIds);
      showUndo(t('guideEditor.deleted', {count: stepIds.length}), () =>
        runUndo(undoEdit),
      );
      reportEdit('delete', index);
    }
  });

  const [mergeSteps] = useAction((stepIds: string[]) => {
    const index = findFirstIndex(stepIds);
    const undoEdit = guide.mergeSteps(projectId, stepIds);
    showUndo(t('guideEditor.merge.done', {count: stepIds.length}), () =>
      runUndo(undoEdit),
    );
    reportEdit('merge', index);
  });

  return useMemo(
    () => ({moveStep, deleteSteps, mergeSteps}),
    [moveStep, deleteSteps, mergeSteps],
  );
}
