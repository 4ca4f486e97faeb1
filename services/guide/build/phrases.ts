import {dropRightWhile, dropWhile, maxBy} from 'es-toolkit';
import type {
  RecognizedLine,
  RecognizedWord,
  Rect,
  RotationDegrees,
} from '../../../models';
import {splitIntoRuns} from '../../privacy/detection/textRanges';
import {unionRects} from '../../video/rects';
import {rotateRect} from '../../video/rotation';

/** In characters. Separates a space from the gap after an icon or between two controls. */
const MAX_SPACE_WIDTH = 1.4;
/** Separates text from the letters that recognition finds in icons and photos. */
const MIN_CONFIDENCE = 0.5;
/** Such letters are mostly few or lowercase, so text of that form needs a higher confidence. */
const MIN_FRAGMENT_CONFIDENCE = 0.85;
const MAX_FRAGMENT_LENGTH = 3;
/** Separates a name from an amount, a date or a code. */
const MIN_LETTER_SHARE = 0.5;

const LETTER = /\p{L}/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;
const EDGE_SYMBOLS = /^[^\p{L}\p{N}¿¡]+|[^\p{L}\p{N}\p{M}?!%)]+$/gu;
/** Borders and icons are read as these. A quotation mark would also end the quoted label. */
const STRAY_SYMBOL = /[[\]{}|\\~_<>©®™¥§^*=“”„«»"]/;

/** A run of words on the screen, such as one label. */
export type Phrase = {
  text: string;
  /** Normalized to the upright frame. */
  rect: Rect;
  /** False for misread text, and for numbers. */
  isLegible: boolean;
  /** The whole line that the phrase is part of. */
  lineText: string;
};

export function getCharacterWidth({text, rect}: RecognizedWord): number {
  return rect.w / text.length;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Removes the symbols at both ends, and a single character before a capitalized word. */
function trimIcons(words: RecognizedWord[]): RecognizedWord[] {
  const isSymbol = ({text}: RecognizedWord): boolean =>
    countMatches(text, LETTER_OR_DIGIT) === 0;
  const trimmedWords = dropRightWhile(dropWhile(words, isSymbol), isSymbol);
  const [first, second] = trimmedWords;
  const startsWithIcon =
    second &&
    countMatches(first.text, LETTER_OR_DIGIT) === 1 &&
    /^\p{Lu}/u.test(second.text);
  return startsWithIcon ? trimmedWords.slice(1) : trimmedWords;
}

function isLegible(text: string, confidence: number): boolean {
  const letterCount = countMatches(text, LETTER);
  const isFragment =
    text.split(' ').every(word => word.length <= MAX_FRAGMENT_LENGTH) ||
    /^\p{Ll}{2}/u.test(text);
  return (
    letterCount > 1 &&
    letterCount >= MIN_LETTER_SHARE * countMatches(text, /\S/g) &&
    !STRAY_SYMBOL.test(text) &&
    text.includes('(') === text.includes(')') &&
    confidence >= (isFragment ? MIN_FRAGMENT_CONFIDENCE : MIN_CONFIDENCE)
  );
}

/** Splits a recognized line at wide gaps and removes what was read from icons. */
export function splitIntoPhrases(
  line: RecognizedLine,
  rotationDegrees: RotationDegrees,
): Phrase[] {
  const words = line.words.map(({text, rect}) => ({
    text,
    rect: rotateRect(rect, rotationDegrees),
  }));
  const longestWord = maxBy(words, word => word.text.length);
  if (!longestWord) {
    return [];
  }
  const maxGap = MAX_SPACE_WIDTH * getCharacterWidth(longestWord);
  return splitIntoRuns(words, (run, {rect}) => {
    const previousRect = run[run.length - 1].rect;
    return rect.x - previousRect.x - previousRect.w <= maxGap;
  })
    .map(trimIcons)
    .filter(run => run.length > 0)
    .map(run => {
      const text = run
        .map(word => word.text)
        .join(' ')
        .replace(EDGE_SYMBOLS, '');
      // A line's confidence is the mean of its words, and the icons beside its main phrase lower it.
      const confidence = run.includes(longestWord)
        ? (line.confidence * words.length) / run.length
        : line.confidence;
      return {
        text,
        rect: run.map(word => word.rect).reduce(unionRects),
        isLegible: isLegible(text, confidence),
        lineText: line.text,
      };
    });
}
