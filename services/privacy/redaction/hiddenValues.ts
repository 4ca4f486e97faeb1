import {partition, uniq} from 'es-toolkit';
import type {Mask} from '../../../models';
import {getComparisonKey} from '../detection';
import type {CoveredText} from './coveredText';

export type HiddenValues = {
  /** Redacted wherever they occur. */
  values: string[];
  /** Too short or too common to redact in a sentence; redacted inside a quoted label. */
  shortValues: string[];
  /** Partly typed values that may be ordinary words; redacted as a whole quoted label. */
  typedPrefixes: string[];
};

/** Separates a name or a code from an initial, an icon read as a letter, or a step number. */
const MIN_VALUE_KEY_LENGTH = 3;

/** Function words and the verbs of generated steps. Hiding a paragraph must not remove them from the guide. */
const COMMON_WORDS = new Set(
  [
    'the and for you your are was were with this that these from have has not but all can will our its then there here when what they into now tap type open scroll screen down',
    'der die das den dem des und ein eine einen ist sind mit von fur auf aus bei nicht sie wir ich dann zum zur nach oder tippe',
    'los las del una con por para que como mas este esta pero sus toca pantalla',
    'les des une est sont avec pour dans sur pas vous nous votre qui par puis aux touchez ecran',
    'gli della per che non sono nel nella sul alla poi tocca schermata',
    'het een van voor met zijn niet dat dit aan naar dan ook bij tik scherm',
  ].flatMap(words => words.split(' ')),
);

function isDistinctive(text: string): boolean {
  const key = getComparisonKey(text);
  // Two characters of a script without case, such as Han, are a whole name.
  const minLength = /^[a-z\d]*$/.test(key)
    ? MIN_VALUE_KEY_LENGTH
    : MIN_VALUE_KEY_LENGTH - 1;
  return key.length >= minLength && !COMMON_WORDS.has(key);
}

function splitWords(texts: Iterable<string>): string[] {
  return uniq([...texts].flatMap(text => text.split(' ')));
}

/** Returns the strings that exported text must not contain, given the accepted `masks`. */
export function listHiddenValues(
  masks: Mask[],
  {userPhrases, detectedPhrases, readableLines}: CoveredText,
): HiddenValues {
  const readableKeys = new Set(splitWords(readableLines).map(getComparisonKey));
  const isNeverReadable = (word: string): boolean =>
    !readableKeys.has(getComparisonKey(word));
  const matchedTexts = masks.map(mask => mask.matchedText);
  const joinedKeys = matchedTexts
    .map(text => ` ${getComparisonKey(text)}`)
    .join('');
  // While orders@example.org is typed, a sample reads "order", which is also an ordinary word.
  const isTypedPrefix = (phrase: string): boolean =>
    (/^[A-Za-z]+\W?$/.test(phrase) || !isDistinctive(phrase)) &&
    joinedKeys.includes(` ${getComparisonKey(phrase)}`);

  const [typedPrefixes, hiddenPhrases] = partition(
    [...detectedPhrases].filter(phrase =>
      phrase.split(' ').some(isNeverReadable),
    ),
    isTypedPrefix,
  );
  const [values, shortValues] = partition(
    [...matchedTexts, ...userPhrases],
    isDistinctive,
  );
  // Narration often names one word of a covered phrase, such as a first name.
  const hiddenWords = splitWords(userPhrases).filter(isNeverReadable);
  return {
    values: [
      ...values,
      ...[...hiddenWords, ...hiddenPhrases].filter(isDistinctive),
    ],
    shortValues,
    typedPrefixes,
  };
}
