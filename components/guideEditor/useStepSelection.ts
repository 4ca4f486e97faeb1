import {useIsFocused} from '@react-navigation/native';
import {xor} from 'es-toolkit';
import {useCallback, useState} from 'react';
import type {Step} from '../../models';
import {useBackHandler} from '../generic';

export type StepSelection = {
  isSelecting: boolean;
  /** In list order. */
  selectedSteps: Step[];
  /** Enters selection mode with exactly `steps` selected. */
  selectSteps(steps: Step[]): void;
  /** Keeps its identity. */
  toggleStep(stepId: string): void;
  endSelection(): void;
};

/** Holds selection mode, which Android's back button ends. */
export function useStepSelection(steps: Step[]): StepSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const isSelecting = selectedIds !== undefined;
  const toggleStep = useCallback(
    (stepId: string) => setSelectedIds(ids => ids && xor(ids, [stepId])),
    [],
  );
  const endSelection = (): void => setSelectedIds(undefined);
  useBackHandler(useIsFocused() && isSelecting, endSelection);

  return {
    isSelecting,
    selectedSteps: steps.filter(step => selectedIds?.includes(step.id)),
    selectSteps: newSteps => setSelectedIds(newSteps.map(step => step.id)),
    toggleStep,
    endSelection,
  };
}
