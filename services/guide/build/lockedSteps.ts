import type {Step} from '../../../models';
import {renumberSteps} from '../stepEdits';

/** Returns `generatedSteps`, which are in time order, without those that a locked step covers. */
function dropCoveredSteps(
  generatedSteps: Step[],
  currentSteps: Step[],
): Step[] {
  const coveredTimesMs = new Set(
    currentSteps
      .filter(step => step.locked)
      .flatMap(step => step.actionTimesMs),
  );
  return generatedSteps.filter(
    step => !step.actionTimesMs.some(atMs => coveredTimesMs.has(atMs)),
  );
}

/**
 * Replaces the unlocked `currentSteps` with `generatedSteps`, which are in time order.
 * Each locked step stays between the same neighbours, even where the user moved it out of time order.
 */
export function replaceUnlockedSteps(
  currentSteps: Step[],
  generatedSteps: Step[],
): Step[] {
  const remainingSteps = dropCoveredSteps(
    generatedSteps,
    currentSteps,
  ).reverse();
  const steps: Step[] = [];
  let lockedRun: Step[] = [];

  function appendStepsBefore(timeMs: number): void {
    for (
      let step = remainingSteps.at(-1);
      step && step.atMs < timeMs;
      step = remainingSteps.at(-1)
    ) {
      steps.push(step);
      remainingSteps.pop();
    }
  }

  function appendUntil(unlockedStepMs: number): void {
    for (const lockedStep of lockedRun) {
      appendStepsBefore(Math.min(lockedStep.atMs, unlockedStepMs));
      steps.push(lockedStep);
    }
    lockedRun = [];
    appendStepsBefore(unlockedStepMs + 1);
  }

  for (const step of currentSteps) {
    if (step.locked) {
      lockedRun.push(step);
    } else {
      appendUntil(step.atMs);
    }
  }
  appendUntil(Infinity);
  return renumberSteps(steps);
}
