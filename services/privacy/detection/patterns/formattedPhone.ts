import {isPossiblePhoneNumber, isValidPhoneNumber} from 'libphonenumber-js/min';
import {
  countGroupDigits,
  joinDigits,
  splitDigitGroups,
  type DigitGroup,
} from '../digits';
import {findSpans, joinRanges, type TextRange} from '../textRanges';

/** Separates a number with a country code from a signed amount or coordinate. */
const MIN_INTERNATIONAL_DIGIT_COUNT = 10;

/** Ends before a group that starts a time, a date or an amount. */
const INTERNATIONAL_RUN =
  /(?:\(?\+ ?\(?|\b(?=00[ 1-9]|011[ -])(?<!\d[ .,-]))\d{1,17}(?:[ \n()./-]{1,3}\d{1,12}){0,16}(?!\d|[:/]\d|,\d\d\b)/g;
const DIALLING_PREFIX = /^(?:0011|00|011)/;

/** After a complete number, these start another value. */
const VALUE_SEPARATOR = /[\n/(]| {2}| - |\. /;

/** With spaces alone, a short group before the number may be its country code. */
const NORTH_AMERICAN_NUMBER =
  /(?=[\d(+])(?<![\w+]|\w[.-])(?:(?:\+?1[ .-]?)?(?:\(\d{3}\)[ \n-]?|\d{3}[ ./-]\n?)\d{3}[.-]\s?|(?<!\b\d{1,4}\)? )[2-9]\d\d \d{3} )\d{4}(?![.-]?\d)/g;

function formatE164(groups: DigitGroup[]): string {
  return `+${joinDigits(groups).replace(DIALLING_PREFIX, '')}`;
}

/** Returns the leading groups that form a number of their country; a valid one before a merely possible one. */
function readNumberGroups(groups: DigitGroup[]): DigitGroup[] | undefined {
  const candidates: DigitGroup[][] = [];
  for (let count = 1; count <= groups.length; count++) {
    const {separator, text} = groups[count - 1];
    const isWrappedEnding =
      separator === '\n' && count === groups.length && text.length <= 4;
    const startsDateOrDecimal =
      separator === ' ' && groups[count]?.separator === '.';
    const startsValue =
      startsDateOrDecimal ||
      (VALUE_SEPARATOR.test(separator) && !isWrappedEnding);
    if (candidates.length > 0 && startsValue) {
      break;
    }
    const candidate = groups.slice(0, count);
    if (
      countGroupDigits(candidate) >= MIN_INTERNATIONAL_DIGIT_COUNT &&
      isPossiblePhoneNumber(formatE164(candidate))
    ) {
      candidates.unshift(candidate);
    }
  }
  return candidates.length > 1
    ? candidates.find(candidate => isValidPhoneNumber(formatE164(candidate))) ??
        candidates[0]
    : candidates[0];
}

/** Finds numbers with a country code. The country's number lengths decide where each ends. */
export function findInternationalPhones(text: string): TextRange[] {
  return findSpans(text, INTERNATIONAL_RUN).flatMap(run => {
    const groups = readNumberGroups(splitDigitGroups(run));
    return groups ? {start: run.start, end: joinRanges(groups).end} : [];
  });
}

/** Finds the 3-3-4 layout, which is a phone number whatever stands beside it. */
export function findNorthAmericanPhones(text: string): TextRange[] {
  return findSpans(text, NORTH_AMERICAN_NUMBER);
}
