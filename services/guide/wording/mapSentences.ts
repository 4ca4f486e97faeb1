const QUOTED_LABEL_PATTERN =
  /„[^“”]*[“”]|“[^”]*”|«[^»]*»|‘.*?’(?!\p{L})|"[^"]*"|[\ue000-\uf8ff]/gu;

/** While a sentence is edited, a private-use character stands in for each quoted label. */
const FIRST_PLACEHOLDER_CODE = 0xe000;
const PLACEHOLDER_PATTERN = /[\ue000-\uf8ff]/g;

const ABBREVIATIONS =
  'approx|etc|incl|vs|bzw|ca|evtl|ggf|inkl|usw|aprox|p. ej|p. ex|par ex|ad es|ecc|bijv|enz';
/** Two characters before the punctuation separate a sentence end from initials such as "e.g.". */
const SENTENCE_BOUNDARY_PATTERN = new RegExp(
  String.raw`(?<=(?:[^\s.]{2}|[\ue000-\uf8ff])[.!?])(?<!\b(?:${ABBREVIATIONS})\.) `,
);

/** Edits each sentence of `text`, keeping line breaks. `editSentence` cannot change quoted labels. */
export function mapSentences(
  text: string,
  editSentence: (sentence: string) => string,
): string {
  const labels: string[] = [];
  const editLine = (line: string): string =>
    line
      .replace(/[ \t\r]+/g, ' ')
      .trim()
      .split(SENTENCE_BOUNDARY_PATTERN)
      .map(editSentence)
      .filter(Boolean)
      .join(' ');
  return text
    .replace(QUOTED_LABEL_PATTERN, label => {
      labels.push(label);
      return String.fromCharCode(FIRST_PLACEHOLDER_CODE + labels.length - 1);
    })
    .split('\n')
    .map(editLine)
    .join('\n')
    .trim()
    .replace(
      PLACEHOLDER_PATTERN,
      placeholder => labels[placeholder.charCodeAt(0) - FIRST_PLACEHOLDER_CODE],
    );
}

/** Returns the text inside each pair of quotation marks. */
export function listQuotedLabels(text: string): string[] {
  return (text.match(QUOTED_LABEL_PATTERN) ?? []).map(label =>
    label.slice(1, -1).trim(),
  );
}
