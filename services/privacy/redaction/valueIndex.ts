import {uniq} from 'es-toolkit';
import {
  MAX_PROBLEM_REPORT_FIELD_LENGTH,
  MAX_PROJECT_TITLE_LENGTH,
  MAX_STEP_INSTRUCTION_LENGTH,
  MAX_STEP_TITLE_LENGTH,
} from '../../../models';
import {getComparisonKey, type KeyedWord} from '../detection/comparisonKey';
import {findPartitionIndex, type TextRange} from '../detection/textRanges';

/** Sorted comparison keys. A look-up is a binary search, so thousands of values cost little more than one. */
export type ValueIndex = string[];

/** Separates the start of a value from letters that start many words. */
const MIN_TRUNCATED_KEY_LENGTH = 3;

/** Separates a name from an initial, which an s would turn into "is" or "as". */
const MIN_POSSESSIVE_KEY_LENGTH = 3;
const LENGTH_LIMITS = [
  MAX_STEP_TITLE_LENGTH,
  MAX_PROJECT_TITLE_LENGTH,
  MAX_STEP_INSTRUCTION_LENGTH,
  MAX_PROBLEM_REPORT_FIELD_LENGTH,
];

/** A cut can leave the punctuation that followed the last word. */
const MAX_TRAILING_LENGTH = 2;
const ELLIPSIS = /^[ @._()+-]{0,2}(?:…|\.\.\.)/;

export function createValueIndex(values: string[]): ValueIndex {
  return uniq(values.map(getComparisonKey)).filter(Boolean).sort();
}

/** Returns the first key that starts with `prefix`, which is `prefix` itself when that is a key. */
function findKeyWithPrefix(
  index: ValueIndex,
  prefix: string,
): string | undefined {
  const key: string | undefined =
    index[findPartitionIndex(index, indexedKey => indexedKey < prefix)];
  return key?.startsWith(prefix) ? key : undefined;
}

export function hasValue(index: ValueIndex, text: string): boolean {
  const key = getComparisonKey(text);
  return findKeyWithPrefix(index, key) === key;
}

/** German and Dutch add the s without an apostrophe: Marias Konto. */
function isPossessiveOfValue(index: ValueIndex, key: string): boolean {
  return (
    key.length > MIN_POSSESSIVE_KEY_LENGTH &&
    key.endsWith('s') &&
    hasValue(index, key.slice(0, -1))
  );
}

/** Returns true when an ellipsis or a length limit ends the text at `offset`. */
function isTruncatedAt(text: string, offset: number): boolean {
  const textAfter = text.slice(
    offset,
    offset + MAX_TRAILING_LENGTH + '...'.length,
  );
  // Storage trims a space that the cut leaves at the end.
  const isAtLimit =
    LENGTH_LIMITS.includes(text.length) ||
    LENGTH_LIMITS.includes(text.length + 1);
  return (
    ELLIPSIS.test(textAfter) ||
    (isAtLimit && textAfter.length <= MAX_TRAILING_LENGTH)
  );
}

/** Finds the runs of `words` that spell an indexed value, or the start of one that was cut short. */
export function findIndexedValues(
  index: ValueIndex,
  text: string,
  words: KeyedWord[],
): (TextRange & {isTruncated: boolean})[] {
  return words.flatMap(({start}, startIndex) => {
    const ranges = [];
    let prefix = '';
    for (let wordIndex = startIndex; wordIndex < words.length; wordIndex++) {
      const {key: wordKey, end} = words[wordIndex];
      prefix += wordKey;
      const key = findKeyWithPrefix(index, prefix);
      if (key === undefined) {
        if (isPossessiveOfValue(index, prefix)) {
          ranges.push({start, end, isTruncated: false});
        }
        break;
      }
      const isTruncated = key !== prefix;
      if (
        !isTruncated ||
        (prefix.length >= MIN_TRUNCATED_KEY_LENGTH && isTruncatedAt(text, end))
      ) {
        ranges.push({start, end, isTruncated});
      }
    }
    return ranges;
  });
}
