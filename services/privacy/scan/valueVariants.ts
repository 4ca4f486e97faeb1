import {distance} from 'fastest-levenshtein';
import type {Sighting} from './findSightings';

/** The share of edited characters that separates two readings of a token from two tokens. */
const MAX_TOKEN_ERROR_RATE = 0.15;
/** The same for two readings at one tracked position, where a different value is unlikely. */
const MAX_TRACKED_ERROR_RATE = 0.2;

type Reading = Pick<Sighting, 'patternType' | 'valueKey'>;

/** Removes the pattern type, punctuation, and the differences between glyphs that OCR confuses. */
function getGlyphKey({patternType, valueKey}: Reading): string {
  return valueKey
    .slice(patternType.length + 1)
    .toLowerCase()
    .replace(/[._-]/g, '')
    .replace(/[il]/g, '1')
    .replace(/o/g, '0')
    .replace(/q/g, 'g')
    .replace(/rn/g, 'm');
}

function isWithinErrorRate(
  first: string,
  second: string,
  errorRate: number,
): boolean {
  return (
    distance(first, second) <= errorRate * Math.max(first.length, second.length)
  );
}

/** Returns true when two readings, anywhere in a recording, differ only by OCR errors. */
export function areVariants(first: Reading, second: Reading): boolean {
  if (first.patternType !== second.patternType) {
    return false;
  }
  switch (first.patternType) {
    case 'email':
      return getGlyphKey(first) === getGlyphKey(second);
    case 'token':
      return isWithinErrorRate(
        getGlyphKey(first),
        getGlyphKey(second),
        MAX_TOKEN_ERROR_RATE,
      );
    default:
      return first.valueKey === second.valueKey;
  }
}

/**
 * Returns true when two readings at one tracked position are one value. One may be a part of
 * the other, even of another type: a half-typed card number reads as a phone number.
 */
export function isSameTrackedValue(first: Reading, second: Reading): boolean {
  const patternTypes = [first.patternType, second.patternType];
  if (
    first.valueKey === second.valueKey ||
    patternTypes.includes('customText')
  ) {
    return first.valueKey === second.valueKey;
  }
  const [shorterKey, longerKey] = [first, second]
    .map(getGlyphKey)
    .sort((one, other) => one.length - other.length);
  // A caret or a cut glyph at either end of a part is read as any character.
  const isPart =
    shorterKey.length < longerKey.length &&
    longerKey.includes(shorterKey.slice(1, -1));
  // Numbers that differ in one digit are common, and their digits are read reliably.
  const hasLetters = patternTypes.some(
    type => type === 'email' || type === 'token',
  );
  return (
    isPart ||
    (hasLetters &&
      isWithinErrorRate(shorterKey, longerKey, MAX_TRACKED_ERROR_RATE))
  );
}
