import {findSpans, replaceSpans, type MappedText} from './textRanges';

/** Character class source: the letters and marks of the scripts that separate words with spaces. */
export const LETTERS = String.raw`A-Za-zÀ-ÖØ-öø-\u024f\u0300-\u05f2\u0620-\u06d3\u0900-\u0dff\u1e00-\u1fff`;

/** Character class source: Thai, kana, Han and Hangul, in which a value can directly follow a word. */
export const UNSPACED_LETTERS = String.raw`\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af`;

/** Includes the URL escapes of `@` and `+`, and the katakana length mark where it serves as a dash. */
const IRREGULAR_CHARACTER = /[^\n -~ー]|%40|%2[Bb]|ー(?<=[\d０-９]ー)/g;
const INVISIBLE_CHARACTER =
  /[\r\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;
const DASH = /[\u2010-\u2015\u2212\ufe63ー]/;
const APOSTROPHE = /[\u2019\u02bc]/;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/;

/** Code points of zero: Arabic-Indic, Persian, the scripts of India, Thai, Lao, Burmese and Khmer. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0x1040, 0x17e0,
];

const normalizedCharacters = new Map<string, string>();

function convertCharacter(character: string): string {
  if (INVISIBLE_CHARACTER.test(character)) {
    return '';
  }
  if (/\s/.test(character)) {
    return ' ';
  }
  if (character.startsWith('%')) {
    return decodeURIComponent(character);
  }
  if (DASH.test(character)) {
    return '-';
  }
  if (APOSTROPHE.test(character)) {
    return "'";
  }
  if (FULL_WIDTH_ASCII.test(character)) {
    return character.normalize('NFKC');
  }
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => zero <= codePoint && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

/** Removes invisible marks, and converts digits, spaces, dashes and full-width characters to ASCII. */
export function normalizeText(text: string): MappedText {
  const replacements = findSpans(text, IRREGULAR_CHARACTER).flatMap(span => {
    const normalized =
      normalizedCharacters.get(span.text) ?? convertCharacter(span.text);
    normalizedCharacters.set(span.text, normalized);
    return normalized === span.text ? [] : {...span, text: normalized};
  });
  return replaceSpans(text, replacements);
}
