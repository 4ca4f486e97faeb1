import {findSensitiveText, type TextRange} from '../detection';
import {replaceSpans, type TextSpan} from '../detection/textRanges';

export const REDACTION_MARKER = '[redacted]';

/** Returns the ranges of `text` to redact, in any order; they may overlap. */
export type FindRanges = (text: string) => TextRange[];

/** Replaces `ranges` with the marker. Ranges that overlap or touch share one marker. */
export function redactRanges(text: string, ranges: TextRange[]): string {
  const replacements: TextSpan[] = [];
  for (const {start, end} of [...ranges].sort(
    (first, second) => first.start - second.start,
  )) {
    const previous = replacements.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      replacements.push({start, end, text: REDACTION_MARKER});
    }
  }
  return replaceSpans(text, replacements).text;
}

/** Redacts the five patterns. Exports use `createProjectRedactor`, which also knows the project's values. */
export function redactText(text: string): string {
  return redactRanges(text, findSensitiveText(text));
}
