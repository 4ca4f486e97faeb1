import {memoize} from 'es-toolkit';

/** A phrase ends before whitespace, punctuation or the end of the text, never inside a word or an address. */
const PHRASE_END = '(?=[,.!?…]*(?:\\s|$))';

function toAlternation(phrases: string): string {
  const longestFirst = phrases
    .split('|')
    .sort((first, second) => second.length - first.length);
  return `(?:${longestFirst.join('|').replace(/'/g, "['’]")})`;
}

// Each pattern is compiled once, since every sentence is tested against all of them.

/** Matches one of the `|`-separated `phrases` at the start of a text. */
export const getPrefixPattern = memoize(
  (phrases: string): RegExp =>
    new RegExp(`^${toAlternation(phrases)}${PHRASE_END}`, 'i'),
);
const getPhrasePattern = memoize(
  (phrases: string): RegExp =>
    new RegExp(`(?:^|,? )${toAlternation(phrases)}${PHRASE_END},?`, 'gi'),
);
const getLeadingRunPattern = memoize(
  (phrases: string): RegExp =>
    new RegExp(`^(?:${toAlternation(phrases)},? )+`, 'i'),
);

export function hasPhrase(text: string, phrases: string): boolean {
  return text.search(getPhrasePattern(phrases)) !== -1;
}

/** Removes each of `phrases` from `text`, with the commas around it. With a capital inside the text, it is a name. */
export function removePhrases(text: string, phrases: string): string {
  return text.replace(getPhrasePattern(phrases), (match, offset) =>
    offset > 0 && match !== match.toLowerCase() ? match : '',
  );
}

/** Removes any run of `phrases` from the start of `text`, provided that more words follow. */
export function removeLeadingPhrases(text: string, phrases: string): string {
  return text.replace(getLeadingRunPattern(phrases), '');
}
