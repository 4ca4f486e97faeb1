import type {BlockWord} from './textBlocks';

/** Separates shapes that were read as text from text. */
const MAX_MISREAD_CONFIDENCE = 0.65;

const ROUND_GLYPHS = /^[0689OoCe\s]+$/;
/** No card network starts with 0 or 9, which OCR makes of a 5 at the start of a line. */
const MISREAD_FIRST_DIGIT = /^[09](?=\d{3}(?: \d{4}){3}$)/gm;
/** A caret after the last group of a card number is read as a seventeenth digit. */
const MISREAD_CARET = /(\d{4}(?: \d{4}){3})[1lI]$/gm;

/** The bullets of a hidden number or password are read as round digits, with low confidence. */
export function isMisreadBullets(text: string, words: BlockWord[]): boolean {
  return (
    ROUND_GLYPHS.test(text) &&
    words.every(word => word.confidence < MAX_MISREAD_CONFIDENCE)
  );
}

/** Undoes the OCR errors that would fail a card number's checksum. Offsets are unchanged. */
export function repairCardNumbers(text: string): string {
  return text.replace(MISREAD_FIRST_DIGIT, '5').replace(MISREAD_CARET, '$1|');
}
