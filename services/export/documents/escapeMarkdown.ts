/** Characters that start emphasis, code, HTML, an entity, a table cell, maths or a heading. */
const INLINE_SYNTAX = /[\\`*_~<>&|$#]/g;

/**
 * The text before the punctuation that would complete a link, a link definition, an
 * autolink or a list number. Brackets alone are inert, so `[redacted]` stays as it is.
 */
const SYNTAX_PREFIX = /\](?=[(:])|\w(?=:\/\/)|www(?=\.)|^\d+(?=[.)](?:\s|$))/gi;

/** A bullet, a heading underline or a table's delimiter row. */
const LINE_START_SYNTAX = /^[-+=:]/;

function escapeLine(line: string): string {
  return line
    .trim()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(SYNTAX_PREFIX, '$&\\')
    .replace(LINE_START_SYNTAX, '\\$&');
}

/** Returns GitHub Flavored Markdown that displays `text` literally, with its line breaks. */
export function escapeMarkdown(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join('  \n');
}
