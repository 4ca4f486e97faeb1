import {getLanguageCode, type LanguageTag} from '../../../models';
import {
  getPrefixPattern,
  hasPhrase,
  removeLeadingPhrases,
  removePhrases,
} from './phrases';
import {VOCABULARIES} from './vocabulary';

export function startsWithImperative(
  sentence: string,
  language: LanguageTag,
): boolean {
  return getPrefixPattern(
    VOCABULARIES[getLanguageCode(language)].imperatives,
  ).test(sentence);
}

/** Returns `sentence` unchanged when it describes no known action. */
function toImperative(sentence: string, language: LanguageTag): string {
  const {openers, leadIns, imperativesByPhrase, statementMarkers} =
    VOCABULARIES[getLanguageCode(language)];
  let candidate = removeLeadingPhrases(sentence, `${leadIns}|${openers}`);
  for (const [phrases, imperative] of Object.entries(imperativesByPhrase)) {
    candidate = candidate.replace(getPrefixPattern(phrases), imperative);
  }
  const isInstruction =
    startsWithImperative(candidate, language) &&
    !hasPhrase(candidate, statementMarkers);
  return isInstruction ? candidate : sentence;
}

/** Leaves a first word such as "iPhone" or an address, a sentence with a code in it, and bare acronyms, as they are. */
function toSentenceCase(sentence: string, language: LanguageTag): string {
  const isUppercase =
    /^[^\p{Ll}\d]*\p{Lu}{2} \p{Lu}[^\p{Ll}\d]*$/u.test(sentence) &&
    startsWithImperative(sentence, language);
  return (isUppercase ? sentence.toLowerCase() : sentence).replace(
    /^[¿¡]?\p{Ll}(?=[\p{Ll}'’]*[,.!?:]?(?:\s|$))/u,
    prefix => prefix.toUpperCase(),
  );
}

/** Drops filler words, starts with the imperative and applies sentence case. Idempotent. */
export function cleanSentence(sentence: string, language: LanguageTag): string {
  const {fillers, openers} = VOCABULARIES[getLanguageCode(language)];
  const content = removeLeadingPhrases(
    removePhrases(sentence, fillers).replace(/^[,.!?… ]*(?: |$)/, ''),
    openers,
  );
  const cleanedSentence = toSentenceCase(
    toImperative(content, language),
    language,
  );
  // One removal can expose another.
  return cleanedSentence === sentence
    ? sentence
    : cleanSentence(cleanedSentence, language);
}
