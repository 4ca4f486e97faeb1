import type {PatternType, Size} from '../../../models';
import {unionRects} from '../../video/rects';
import type {BlockWord} from './textBlocks';

/** Separates shapes that were read as text from text. */
const MAX_MISREAD_CONFIDENCE = 0.65;

/** Of a keyboard's nine pairs of neighbouring digits, OCR reads at least this many. */
const MIN_ASCENDING_PAIR_COUNT = 5;

const ROUND_GLYPHS = /^[0689OoCe\s]+$/;
/** No card network starts with 0 or 9, which OCR makes of a 5 at the start of a line. */
const MISREAD_FIRST_DIGIT = /^[09](?=\d{3}(?: \d{4}){3}$)/gm;
/** A caret after the last group of a card number is read as a seventeenth digit. */
const MISREAD_CARET = /(\d{4}(?: \d{4}){3})[1lI]$/gm;

/** The word before a value, when OCR dropped a token's underscore or read an address's dot as a comma. */
const SPLIT_PREFIXES: Partial<Record<PatternType, RegExp>> = {
  token: /^[a-z]{2,8} [^_]+$/,
  email: /^[a-z]+, /,
};

/** The bullets of a hidden number or password are read as round digits, with low confidence. */
function isMisreadBullets(text: string, words: BlockWord[]): boolean {
  return (
    ROUND_GLYPHS.test(text) &&
    words.every(word => word.confidence < MAX_MISREAD_CONFIDENCE)
  );
}

/** The digits of a keyboard ascend, and stand farther apart than they are tall. */
function isKeyboardRow(
  text: string,
  words: BlockWord[],
  {width, height}: Size,
): boolean {
  const digits = [...text.replace(/\D/g, '')].map(Number);
  const pairCount = digits.filter(
    (digit, index) => digits[index + 1] === (digit + 1) % 10,
  ).length;
  const {w, h} = words
    .filter(word => word.rowIndex === words.at(-1)?.rowIndex)
    .map(word => word.rect)
    .reduce(unionRects);
  const aspectRatio = (w * width) / (h * height);
  return (
    pairCount >= MIN_ASCENDING_PAIR_COUNT &&
    Math.max(aspectRatio, 1 / aspectRatio) > text.length
  );
}

/** Returns true when the phone number `text`, made of `words`, is a part of the interface. */
export function isMisreadPhone(
  text: string,
  words: BlockWord[],
  videoSize: Size,
): boolean {
  return isMisreadBullets(text, words) || isKeyboardRow(text, words, videoSize);
}

/** Returns `matchedWords`, preceded by the word of `blockWords` that OCR split from their start, if any. */
export function addSplitPrefix(
  patternType: PatternType,
  matchedWords: BlockWord[],
  blockWords: BlockWord[],
): BlockWord[] {
  const [first] = matchedWords;
  const prefix = blockWords.find(
    ({end, rowIndex}) => end + 1 === first.start && rowIndex === first.rowIndex,
  );
  return prefix &&
    SPLIT_PREFIXES[patternType]?.test(`${prefix.text} ${first.text}`)
    ? [prefix, ...matchedWords]
    : matchedWords;
}

/** Undoes the OCR errors that would fail a card number's checksum. Offsets are unchanged. */
export function repairCardNumbers(text: string): string {
  return text.replace(MISREAD_FIRST_DIGIT, '5').replace(MISREAD_CARET, '$1|');
}
