import {partition} from 'es-toolkit';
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

/** Returns the words of the user's phrases that no uncovered line shows, such as a surname. */
function listPrivateWords({userPhrases, readableLines}: CoveredText): string[] {
  if (userPhrases.size === 0) {
    return [];
  }
  const readableWords = new Set(
    [...readableLines].flatMap(line => line.split(' ')),
  );
  const readableKeys = new Set([...readableWords].map(getComparisonKey));
  return [...userPhrases]
    .flatMap(phrase => phrase.split(' '))
    .filter(word => !readableKeys.has(getComparisonKey(word)));
}

/** Returns the strings that exported text must not contain, given the accepted `masks`. */
export function listHiddenValues(
  masks: Mask[],
  coveredText: CoveredText,
): HiddenValues {
  const matchedTexts = masks.map(mask => mask.matchedText);
  const joinedKeys = matchedTexts
    .map(text => ` ${getComparisonKey(text)}`)
    .join('');
  // While orders@example.org is typed, a sample reads "order", which is also an ordinary word.
  const [typedPrefixes, detectedPhrases] = partition(
    [...coveredText.detectedPhrases],
    phrase =>
      (/^[A-Za-z]+\W?$/.test(phrase) || !isDistinctive(phrase)) &&
      joinedKeys.includes(` ${getComparisonKey(phrase)}`),
  );
  const [values, shortValues] = partition(
    [...matchedTexts, ...coveredText.userPhrases],
    isDistinctive,
  );
  const privateWords = listPrivateWords(coveredText).filter(isDistinctive);
  return {
    values: [
      ...values,
      ...privateWords,
      ...detectedPhrases.filter(isDistinctive),
    ],
    shortValues,
    typedPrefixes,
  };
}
