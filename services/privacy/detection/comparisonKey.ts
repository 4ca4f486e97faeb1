import {foldText} from '../../text/foldText';
import {normalizeText, UNSPACED_LETTERS} from './normalizeText';
import {findSpans, type TextRange} from './textRanges';

/** A run of letters, a run of digits, or one character of a script without spaces. */
export type KeyedWord = TextRange & {key: string};

/** Character class source: white space, punctuation, symbols and emoji. */
const SEPARATORS = String.raw`\x00-/:-@\[-\x60{-\xbf×÷\u02bc\u060c\u061c\u2000-\u2bff\u3000-\u303f\ud83c-\ud83e\udc00-\udfff\ufe0f\ufeff\uff01-\uff0f\uff1a-\uff20`;

const SEPARATOR_RUN = new RegExp(`[${SEPARATORS}]+`, 'g');
const WORD = new RegExp(
  String.raw`\d+|[${UNSPACED_LETTERS}]|[A-Z]*[^${SEPARATORS}${UNSPACED_LETTERS}\dA-Z]+|[A-Z]+`,
  'g',
);
const NON_ASCII = /[^\n -~]/;

/** Letters whose base form Unicode decomposition does not give. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Returns the letters and digits of `text` without case or accents. Spellings of one value share a key. */
export function getComparisonKey(text: string): string {
  const characters = text.replace(SEPARATOR_RUN, '');
  return NON_ASCII.test(characters)
    ? foldText(normalizeText(characters).text).replace(
        /[øłđıæœς]/g,
        letter => BASE_LETTERS[letter],
      )
    : characters.toLowerCase();
}

/** Splits at separators, between letters and digits, and before the capital in camel case. */
export function splitKeyedWords(text: string): KeyedWord[] {
  return findSpans(text, WORD).map(({start, end, text: word}) => ({
    start,
    end,
    key: getComparisonKey(word),
  }));
}
