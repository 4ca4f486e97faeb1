import {uniq} from 'es-toolkit';
import type {Mask, Project, Step} from '../../models';
import {foldText} from '../text/foldText';

/** `searchText` holds each distinct folded word of the steps once. */
export function summarizeSteps(
  steps: Step[],
): Pick<Project, 'stepCount' | 'searchText'> {
  const text = steps.map(step => `${step.title} ${step.instruction}`).join(' ');
  return {
    stepCount: steps.length,
    searchText: foldText(uniq(text.split(/\s+/)).join(' ')),
  };
}

/** Counts values, not appearances: the user reviews all appearances of a value at once. */
export function summarizeMasks(
  masks: Mask[],
): Pick<Project, 'suggestedMaskCount'> {
  const suggestedMasks = masks.filter(mask => mask.state === 'suggested');
  return {
    suggestedMaskCount: new Set(suggestedMasks.map(mask => mask.valueKey)).size,
  };
}
