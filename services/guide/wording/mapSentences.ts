const QUOTED_LABEL_PATTERN =
  /„[^“”]*[“”]|“[^”]*”|«[^»]*»|‘.*?’(?!\p{L})|"[^"]*"|\ufffc/gu;

/** U+FFFC OBJECT REPLACEMENT CHARACTER stands in for a quoted label while a sentence is edited. */
const LABEL_PLACEHOLDER = '\ufffc';

/** Two letters before the punctuation separate a sentence end from an abbreviation such as "e.g.". */
const SENTENCE_BOUNDARY_PATTERN = /(?<=(?:[^\s.]{2}|\ufffc)[.!?]) /;

/** Edits each sentence of `text`, keeping line breaks. `editSentence` cannot change quoted labels. */
export function mapSentences(
  text: string,
  editSentence: (sentence: string) => string,
): string {
  const labels = text.match(QUOTED_LABEL_PATTERN) ?? [];
  const editLine = (line: string): string =>
    line
      .replace(/[ \t\r]+/g, ' ')
      .trim()
      .split(SENTENCE_BOUNDARY_PATTERN)
      .map(editSentence)
      .filter(Boolean)
      .join(' ');
  let labelIndex = 0;
  return text
    .replace(QUOTED_LABEL_PATTERN, LABEL_PLACEHOLDER)
    .split('\n')
    .map(editLine)
    .join('\n')
    .trim()
    .replaceAll(LABEL_PLACEHOLDER, () => labels[labelIndex++]);
}

/** Returns the text inside each pair of quotation marks. */
export function listQuotedLabels(text: string): string[] {
  return (text.match(QUOTED_LABEL_PATTERN) ?? []).map(label =>
    label.slice(1, -1).trim(),
  );
}
