import {
  isProgression,
  joinDigits,
  splitDigitGroups,
  type DigitGroup,
} from '../digits';
import {findSpans, joinRanges, type TextRange} from '../textRanges';

const MIN_DIGIT_COUNT = 13;
const MAX_DIGIT_COUNT = 19;
const USUAL_DIGIT_COUNT = 16;

/** Ends before an expiry date or a time. */
const DIGIT_RUN = /\+?\d+(?:[ \n,.·-]{1,3}(?!\d\d?[/:]\d)\d+)*/g;

/** Group lengths: fours, of which OCR may join some, or 4-6-5, 4-6-4 and 4-3-3-3. */
const PRINTED_LAYOUT = /^(?:(?:(?:4|8|12|16) )*\d+|4 6 [45]|10 [45]|4 3 3 3)$/;

/** The major networks. Required where the layout is no evidence, since Luhn passes one number in ten. */
const USUAL_NUMBER = /^(?:[2-6]\d{15}|3[47]\d{13})$/;

export function passesLuhnCheck(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    const digit = Number(digits[digits.length - 1 - index]);
    const product = index % 2 === 1 ? digit * 2 : digit;
    sum += product > 9 ? product - 9 : product;
  }
  return sum % 10 === 0;
}

function isCardNumber(groups: DigitGroup[], isAtLineStart: boolean): boolean {
  const digits = joinDigits(groups);
  if (groups[0].separator === '+' || !passesLuhnCheck(digits)) {
    return false;
  }
  const isDecimal = groups.length === 2 && groups[1].separator === '.';
  if (PRINTED_LAYOUT.test(groups.map(group => group.text.length).join(' '))) {
    const isYearList =
      /^(?:(?:19|20)\d\d)+$/.test(digits) && isProgression(groups);
    const issuerPattern =
      isAtLineStart || groups.length === 1 ? /^[1-9]/ : /^[2-6]/;
    return issuerPattern.test(digits) && !isDecimal && !isYearList;
  }
  return (
    isAtLineStart &&
    USUAL_NUMBER.test(digits) &&
    !isDecimal &&
    !isProgression(groups)
  );
}

/** Returns the longest card number that starts at `startIndex`, preferring one that ends on its line. */
function readCardGroups(
  groups: DigitGroup[],
  startIndex: number,
): DigitGroup[] {
  let cardGroups: DigitGroup[] = [];
  let digitCount = 0;
  for (let index = startIndex; index < groups.length; index++) {
    digitCount += groups[index].text.length;
    if (
      digitCount > MAX_DIGIT_COUNT ||
      (cardGroups.length > 0 && groups[index].separator.includes('\n'))
    ) {
      break;
    }
    if (digitCount >= MIN_DIGIT_COUNT) {
      const candidate = groups.slice(startIndex, index + 1);
      const isAtLineStart =
        startIndex === 0 || candidate[0].separator.includes('\n');
      cardGroups = isCardNumber(candidate, isAtLineStart)
        ? candidate
        : cardGroups;
    }
  }
  return cardGroups;
}

/** Dictation that is too long for a phone number is private even when a misheard digit breaks the checksum. */
function isLongDictation(groups: DigitGroup[]): boolean {
  const singleDigitCount = groups.filter(
    group => group.text.length === 1 && !group.separator.includes('\n'),
  ).length;
  return singleDigitCount >= USUAL_DIGIT_COUNT && !isProgression(groups);
}

function findInRun(groups: DigitGroup[]): TextRange[] {
  if (isLongDictation(groups)) {
    return [joinRanges(groups)];
  }
  const ranges: TextRange[] = [];
  let index = 0;
  while (index < groups.length) {
    const groupCount = readCardGroups(groups, index).length;
    if (groupCount === 0) {
      index++;
      continue;
    }
    // A number before the card can pass the check by chance, which would expose the card's last group.
    const isFollowedByCard =
      readCardGroups(groups, index + groupCount).length > 0;
    const shiftedGroups = readCardGroups(groups, index + 1);
    const isAmbiguous =
      !isFollowedByCard && USUAL_NUMBER.test(joinDigits(shiftedGroups));
    const endIndex =
      index + Math.max(groupCount, isAmbiguous ? shiftedGroups.length + 1 : 0);
    ranges.push(joinRanges(groups.slice(index, endIndex)));
    index = endIndex;
  }
  return ranges;
}

/** Finds 13 to 19 digits that pass the Luhn check. */
export function findCardNumbers(text: string): TextRange[] {
  return findSpans(text, DIGIT_RUN)
    .filter(run => run.text.length >= MIN_DIGIT_COUNT)
    .flatMap(run => findInRun(splitDigitGroups(run)));
}
