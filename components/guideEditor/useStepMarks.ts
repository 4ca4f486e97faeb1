import type {Step, TimeRange} from '../../models';
import {containsTime} from '../../services/video/timeRanges';
import {useHasUnsavedText} from './text/unsavedText';

const STEP_MARKS = ['unsaved', 'trimmed', 'edited'] as const;

export type StepMark = (typeof STEP_MARKS)[number];

/** Returns the marks that apply to `step`, the most urgent first. */
export function useStepMarks(
  step: Step,
  trimRange: TimeRange | undefined,
): StepMark[] {
  const isSetByMark: Record<StepMark, boolean> = {
    unsaved: useHasUnsavedText(step.id),
    trimmed: trimRange !== undefined && !containsTime(trimRange, step.atMs),
    edited: step.locked,
  };
  return STEP_MARKS.filter(mark => isSetByMark[mark]);
}
