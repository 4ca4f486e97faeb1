import {useState} from 'react';
import type {Step} from '../../models';

/** Returns the index of the active step. Once that step is deleted or regenerated, the index stays where it was. */
export function useActiveIndex(
  steps: Step[],
  activeStepId: string | undefined,
): number {
  const [lastIndex, setLastIndex] = useState(0);
  const index = steps.findIndex(step => step.id === activeStepId);
  if (index === -1) {
    return Math.min(lastIndex, steps.length - 1);
  }
  if (index !== lastIndex) {
    setLastIndex(index);
  }
  return index;
}
