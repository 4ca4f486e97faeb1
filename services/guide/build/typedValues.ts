import {range} from 'es-toolkit';
import {getComparisonKey} from '../../privacy/detection';

/** Separates a name, whose words identify it one by one, from a message of ordinary words. */
const MAX_NAME_WORD_COUNT = 3;
/** Separates a word of a name from an initial or an article. */
const MIN_NAME_WORD_LENGTH = 3;

/** The values that the user typed. */
export type TypedValues = {
  addValue(text: string, atMs: number): void;
  /** True when `text` contains, as whole words, a value that was typed by `atMs`. */
  isRepeatedIn(text: string, atMs: number): boolean;
};

function getWordKeys(text: string): string[] {
  return text.split(' ').map(getComparisonKey).filter(Boolean);
}

export function createTypedValues(): TypedValues {
  const timesByKey = new Map<string, number>();

  return {
    addValue(text, atMs) {
      const wordKeys = getWordKeys(text);
      const nameKeys =
        wordKeys.length <= MAX_NAME_WORD_COUNT
          ? wordKeys.filter(key => key.length >= MIN_NAME_WORD_LENGTH)
          : [];
      for (const key of [wordKeys.join(''), ...nameKeys]) {
        timesByKey.set(key, timesByKey.get(key) ?? atMs);
      }
    },
    isRepeatedIn(text, atMs) {
      const wordKeys = getWordKeys(text);
      return range(wordKeys.length)
        .flatMap(startIndex =>
          range(startIndex, wordKeys.length).map(lastIndex =>
            wordKeys.slice(startIndex, lastIndex + 1).join(''),
          ),
        )
        .some(key => (timesByKey.get(key) ?? Infinity) <= atMs);
    },
  };
}
