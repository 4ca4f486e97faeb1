import {
  countGroupDigits,
  isProgression,
  joinDigits,
  splitDigitGroups,
  type DigitGroup,
} from '../digits';
import {
  findSpans,
  getTextBefore,
  joinRanges,
  splitIntoRuns,
  type TextRange,
} from '../textRanges';
import {hasPhoneLabel, hasReferenceLabel} from './numberLabels';
import {eraseOrdinaryNumbers} from './ordinaryNumbers';

export const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;

/** Separates a number that has its area code from one that a neighbouring group may complete. */
const COMPLETE_DIGIT_COUNT = 10;

const DIGIT_RUN = /\d+(?:[ \n(),./·-]{1,3}\d+)*/g;
const PREFIX = /(?:\(?\+ ?)?\(?$/;

/** Separators that stand between two values as often as inside one. */
const WIDE_SEPARATOR = /[\n/,]| {2}| [·-] |\. /;

/** A plus, an area code in parentheses, or a trunk zero and a separator. */
const PHONE_START = /^(?:\(?\+|\(\d{2,5}\)|0\d{0,4}\D)/;
/** Layouts that make one number of short pieces: dictation, 3-3-4, and a single line wrap. */
const JOINED_LAYOUT =
  /^(?:\d(?:[ ,.-]+\d)+|(?:1\D+)?\d{3}[ ,./-]+\d{3}[ ,./-]+\d{4}|[\d -]+-\n[\d -]+|\d+(?:[ -]\d+)+\n[\d -]{2,}|\d{2,}\n\d+(?:[ -]\d+)+)$/;
const COMPACT_DATE =
  /^(?:19|20)\d\d(?:0[1-9]|1[0-2])(?:[0-2]\d|3[01])(?:[ -]?\d{4}(?:\d\d)?)?$/;
const ROUND_QUANTITY =
  /^(?:[1-9]\d?(?: \d{3}){2}|[1-9]\d{0,2}(?: \d{3})+ 000|[1-9]\d{0,2}0{5,})$/;
const ROUND_RANGE = /^[1-9]\d+[05][01]-[1-9]\d+[05]0$/;
/** A spoken year is two numbers: "twenty twenty-four". */
const YEAR_LIST = /^(?:(?:19|20) ?\d\d ?)+$/;
const SCORE_LIST = /^\d{1,4}-\d{1,3}(?:,? \d{1,4}-\d{1,3})+$/;
const KEYBOARD_ROW = '01234567890';

/** Joins the pieces between wide separators while one of them is too short to be a number. */
function canJoinPieces(
  pieces: DigitGroup[][],
  nextPiece: DigitGroup[],
): boolean {
  const digitCount = countGroupDigits(pieces.flat());
  const nextCount = countGroupDigits(nextPiece);
  return (
    Math.min(digitCount, nextCount) < MIN_PHONE_DIGIT_COUNT &&
    Math.max(countGroupDigits(pieces[pieces.length - 1]), nextCount) <
      COMPLETE_DIGIT_COUNT &&
    digitCount + nextCount <= MAX_PHONE_DIGIT_COUNT
  );
}

/** Splits more digits than one number has at trunk zeros. Groups of four are a reference number. */
function splitLongRun(groups: DigitGroup[]): DigitGroup[][] {
  if (groups.slice(0, -1).every(group => group.text.length === 4)) {
    return [];
  }
  const hasHyphens = groups.some(group => group.separator === '-');
  return splitIntoRuns(groups, (run, group) => {
    if (!group.separator.startsWith(' ')) {
      return true;
    }
    const isComplete =
      countGroupDigits(run.slice(0, COMPLETE_DIGIT_COUNT)) >=
      COMPLETE_DIGIT_COUNT;
    const startsNumber =
      group.text.startsWith('0') || group.text.length >= MIN_PHONE_DIGIT_COUNT;
    return run[0].text.startsWith('0')
      ? !isComplete
      : !startsNumber && !hasHyphens;
  });
}

/** Returns true for the space in 555-0101 555-0177. */
function isBetweenHyphenatedNumbers(
  groups: DigitGroup[],
  index: number,
): boolean {
  return (
    groups[index].separator === ' ' &&
    groups[index - 1].separator === '-' &&
    groups[index - 1].text.length >= 4 &&
    groups[index + 1]?.separator === '-'
  );
}

function listCandidates(groups: DigitGroup[]): DigitGroup[][] {
  const pieceStarts = new Set(
    groups.filter(
      (group, index) =>
        WIDE_SEPARATOR.test(group.separator) ||
        isBetweenHyphenatedNumbers(groups, index),
    ),
  );
  const pieces = splitIntoRuns(
    groups,
    (_run, group) => !pieceStarts.has(group),
  );
  return splitIntoRuns(pieces, canJoinPieces)
    .map(joinedPieces => joinedPieces.flat())
    .flatMap(candidate =>
      countGroupDigits(candidate) > MAX_PHONE_DIGIT_COUNT
        ? splitLongRun(candidate)
        : [candidate],
    )
    .filter(candidate => {
      const digitCount = countGroupDigits(candidate);
      return (
        digitCount >= MIN_PHONE_DIGIT_COUNT &&
        digitCount <= MAX_PHONE_DIGIT_COUNT
      );
    });
}

/** Short numbers in a column, a list or a score line. */
function isNumberList(value: string): boolean {
  return (
    !JOINED_LAYOUT.test(value) &&
    value
      .split(WIDE_SEPARATOR)
      .every(piece => piece.replace(/\D/g, '').length < MIN_PHONE_DIGIT_COUNT)
  );
}

function isPhone(
  text: string,
  range: TextRange,
  groups: DigitGroup[],
): boolean {
  const value = text.slice(range.start, range.end);
  if (hasPhoneLabel(text, range.start)) {
    return true;
  }
  if (isProgression(groups)) {
    return false;
  }
  return (
    PHONE_START.test(value) ||
    !(
      hasReferenceLabel(text, range.start) ||
      isNumberList(value) ||
      KEYBOARD_ROW.includes(joinDigits(groups)) ||
      [COMPACT_DATE, ROUND_QUANTITY, ROUND_RANGE, YEAR_LIST, SCORE_LIST].some(
        pattern => pattern.test(value),
      )
    )
  );
}

/** Includes a leading plus or parenthesis. */
function getPhoneRange(text: string, groups: DigitGroup[]): TextRange {
  const {start, end} = joinRanges(groups);
  const prefix =
    PREFIX.exec(getTextBefore(text, start, '(+ ('.length))?.[0] ?? '';
  return {start: start - prefix.length, end};
}

/** Finds 7 to 15 digits in any layout, unless they are recognizably something else. */
export function findPhones(text: string): TextRange[] {
  return findSpans(eraseOrdinaryNumbers(text), DIGIT_RUN)
    .filter(run => run.text.length >= MIN_PHONE_DIGIT_COUNT)
    .flatMap(run => listCandidates(splitDigitGroups(run)))
    .flatMap(groups => {
      const range = getPhoneRange(text, groups);
      return isPhone(text, range, groups) ? range : [];
    });
}
