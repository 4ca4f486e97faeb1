/** A phrase ends before whitespace, punctuation or the end of the text, never inside a word or an address. */
const PHRASE_END = '(?=[,.!?…]*(?:\\s|$))';

function toAlternation(phrases: string): string {
  const longestFirst = phrases
    .split('|')
    .sort((first, second) => second.length - first.length);
  return `(?:${longestFirst.join('|').replace(/'/g, "['’]")})`;
}

/** Matches one of the `|`-separated `phrases` at the start of a text. */
export function createPrefixPattern(phrases: string): RegExp {
  return new RegExp(`^${toAlternation(phrases)}${PHRASE_END}`, 'i');
}

/** Removes each of `phrases` from `text`, with the commas around it. */
export function removePhrases(text: string, phrases: string): string {
  return text.replace(
    new RegExp(`(?:^|,? )${toAlternation(phrases)}${PHRASE_END},?`, 'gi'),
    '',
  );
}

/** Removes any run of `phrases` from the start of `text`, provided that more words follow. */
export function removeLeadingPhrases(text: string, phrases: string): string {
  return text.replace(
    new RegExp(`^(?:${toAlternation(phrases)},? )+`, 'i'),
    '',
  );
}
