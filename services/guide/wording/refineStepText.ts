import {MAX_STEP_INSTRUCTION_LENGTH, type LanguageTag} from '../../../models';
import type {WordingRefiner} from '../../interfaces';
import type {StepText} from '../stepEdits';
import {startsWithImperative} from './cleanSentence';
import {refineInstructionByRules, refineTitleByRules} from './fallbackWording';
import {listQuotedLabels} from './mapSentences';

/** Separates a rewording from an answer that adds content. */
const MAX_ADDED_LENGTH = 60;

/** Rejects refusals and commentary, which start with no imperative, and changed labels or numbers. */
function isFaithfulAnswer(
  answer: string,
  instruction: string,
  language: LanguageTag,
): boolean {
  const getDigits = (text: string): string => text.replace(/\D/g, '');
  return (
    startsWithImperative(answer, language) &&
    answer.length <=
      Math.min(
        instruction.length + MAX_ADDED_LENGTH,
        MAX_STEP_INSTRUCTION_LENGTH,
      ) &&
    listQuotedLabels(instruction).every(label => answer.includes(label)) &&
    listQuotedLabels(answer).every(label => instruction.includes(label)) &&
    getDigits(answer) === getDigits(instruction)
  );
}

/** Rewords the instruction with `model` when it is given and answers well, and everything else by rules. */
export async function refineStepText(
  {title, instruction}: StepText,
  language: LanguageTag,
  model?: WordingRefiner,
): Promise<StepText> {
  const rawAnswer =
    model && instruction.trim()
      ? await model.refine(instruction, language).catch(() => '')
      : '';
  const answer = refineInstructionByRules(rawAnswer, language);
  return {
    title: refineTitleByRules(title, language),
    instruction: isFaithfulAnswer(answer, instruction, language)
      ? answer
      : refineInstructionByRules(instruction, language),
  };
}
