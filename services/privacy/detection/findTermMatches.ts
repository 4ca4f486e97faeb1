import {
  getComparisonKey,
  splitKeyedWords,
  type KeyedWord,
} from './comparisonKey';
import {isAccidentalMatch} from './functionWords';
import type {TextRange} from './textRanges';

/** Separates a term that is distinctive inside a word (nlindqvist) from one that is not (Ann in Channel). */
const MIN_EMBEDDED_KEY_LENGTH = 6;

/** Returns the number of words from `startIndex` that spell `termKey`; 0 when they do not. */
function countTermWords(
  words: KeyedWord[],
  startIndex: number,
  termKey: string,
): number {
  if (
    termKey.length >= MIN_EMBEDDED_KEY_LENGTH &&
    words[startIndex].key.includes(termKey)
  ) {
    return 1;
  }
  let key = '';
  for (
    let index = startIndex;
    index < words.length && termKey.startsWith(key);
    index++
  ) {
    key += words[index].key;
    const isPossessive = termKey.length > 2 && key === `${termKey}s`;
    if (key === termKey || isPossessive) {
      return index - startIndex + 1;
    }
  }
  return 0;
}

/** Returns the sorted, disjoint ranges of `words` that spell `termKey`. */
export function findTermInWords(
  words: KeyedWord[],
  termKey: string,
): TextRange[] {
  const ranges: TextRange[] = [];
  let index = 0;
  while (index < words.length) {
    const wordCount = countTermWords(words, index, termKey);
    if (wordCount > 0) {
      ranges.push({
        start: words[index].start,
        end: words[index + wordCount - 1].end,
      });
    }
    index += Math.max(1, wordCount);
  }
  return ranges;
}

/** Finds `term` as whole words, ignoring case, accents, spaces, line wraps and punctuation. */
export function findTermMatches(text: string, term: string): TextRange[] {
  const termKey = getComparisonKey(term);
  return termKey && getComparisonKey(text).includes(termKey)
    ? findTermInWords(splitKeyedWords(text), termKey).filter(
        ({start, end}) => !isAccidentalMatch(text.slice(start, end), [term]),
      )
    : [];
}
