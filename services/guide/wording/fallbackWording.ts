import {
  getLanguageCode,
  stepInstructionSchema,
  stepTitleSchema,
  type LanguageTag,
} from '../../../models';
import {cleanNarration} from './cleanNarration';
import {cleanSentence, startsWithImperative} from './cleanSentence';
import {mapSentences} from './mapSentences';
import {getPrefixPattern} from './phrases';
import {VOCABULARIES} from './vocabulary';

/** A capital or a quoted label's placeholder. Tells "On the Account screen" from "On the other hand". */
const NAME_PATTERN = /[\p{Lu}\ue000-\uf8ff]/u;

/** Rewrites "On the Account screen, tap X." as "Tap X on the Account screen." */
function moveLocationToEnd(sentence: string, language: LanguageTag): string {
  const [, location = '', action = ''] =
    /^([^,]+), ([^,]+)\.$/.exec(sentence) ?? [];
  const {locationPrefixes} = VOCABULARIES[getLanguageCode(language)];
  if (
    !getPrefixPattern(locationPrefixes).test(location) ||
    !NAME_PATTERN.test(location.slice(1)) ||
    !startsWithImperative(action, language)
  ) {
    return sentence;
  }
  return cleanSentence(
    `${action} ${location[0].toLowerCase()}${location.slice(1)}.`,
    language,
  );
}

/** The rule-based wording of a step title. Idempotent; never exceeds the length limit. */
export function refineTitleByRules(
  title: string,
  language: LanguageTag,
): string {
  const cleanedTitle = mapSentences(title, sentence =>
    cleanSentence(sentence, language),
  ).replace(/(?<![. ])\.$/, '');
  const isBareName =
    /^\p{L}+$/u.test(cleanedTitle) &&
    !startsWithImperative(cleanedTitle, language);
  const refinedTitle = isBareName
    ? VOCABULARIES[getLanguageCode(language)].formatSelection(cleanedTitle)
    : cleanedTitle;
  return stepTitleSchema.catch(title).parse(refinedTitle);
}

/** The rule-based wording of a step instruction. Idempotent; never exceeds the length limit. */
export function refineInstructionByRules(
  instruction: string,
  language: LanguageTag,
): string {
  const refinedInstruction = mapSentences(
    cleanNarration(instruction, language),
    sentence => moveLocationToEnd(sentence, language),
  );
  return stepInstructionSchema.catch(instruction).parse(refinedInstruction);
}
