import {
  getLanguageCode,
  type LanguageTag,
  type PatternType,
} from '../../../models';
import {countDigits, repairDigits} from './digits';
import {normalizeText} from './normalizeText';
import {findCardNumbers} from './patterns/cardNumber';
import {findDictatedPhones} from './patterns/dictatedPhone';
import {findEmails} from './patterns/email';
import {
  findInternationalPhones,
  findNorthAmericanPhones,
} from './patterns/formattedPhone';
import {findIbans} from './patterns/iban';
import {findPhones, MIN_PHONE_DIGIT_COUNT} from './patterns/phone';
import {findSpokenEmails} from './patterns/spokenEmail';
import {findTokens} from './patterns/token';
import {convertSpokenNumbers} from './spoken/convertSpokenNumbers';
import {eraseRanges, type TextRange} from './textRanges';

export type SensitiveMatch = TextRange & {patternType: PatternType};

export type DetectionOptions = {
  /** Limits number words to this language and English. All six languages by default. */
  language?: LanguageTag;
};

/** `findRanges` returns sorted, disjoint ranges. */
type Pattern = [
  patternType: PatternType,
  findRanges: (text: string) => TextRange[],
];

// Both lists are in order of precedence: a pattern sees only the text that earlier ones left.
const TEXT_PATTERNS: Pattern[] = [
  ['email', findEmails],
  ['email', findSpokenEmails],
  ['iban', findIbans],
  ['token', findTokens],
];

/** These see number words and misread digits as digits. */
const NUMBER_PATTERNS: Pattern[] = [
  ['iban', findIbans],
  ['phone', findInternationalPhones],
  ['phone', findNorthAmericanPhones],
  ['cardNumber', findCardNumbers],
  ['phone', findPhones],
  ['phone', findDictatedPhones],
];

function applyPatterns(
  text: string,
  patterns: Pattern[],
): {matches: SensitiveMatch[]; remainingText: string} {
  const matches: SensitiveMatch[] = [];
  let remainingText = text;
  for (const [patternType, findRanges] of patterns) {
    const ranges = findRanges(remainingText);
    ranges.forEach(({start, end}) => matches.push({patternType, start, end}));
    remainingText = eraseRanges(remainingText, ranges);
  }
  return {matches, remainingText};
}

function findNumbers(text: string, language?: LanguageTag): SensitiveMatch[] {
  const converted = convertSpokenNumbers(
    text,
    language && getLanguageCode(language),
  );
  const repairedText = repairDigits(converted.text);
  if (countDigits(repairedText) < MIN_PHONE_DIGIT_COUNT) {
    return [];
  }
  return applyPatterns(repairedText, NUMBER_PATTERNS).matches.map(match => ({
    ...match,
    ...converted.toSourceRange(match),
  }));
}

/**
 * Returns the sorted, disjoint sensitive values in screen text, a transcript or guide text.
 * A `\n` marks a line wrap, which a value may cross. Time is linear in `text.length`.
 */
export function findSensitiveText(
  text: string,
  {language}: DetectionOptions = {},
): SensitiveMatch[] {
  const normalized = normalizeText(text);
  const {matches, remainingText} = applyPatterns(
    normalized.text,
    TEXT_PATTERNS,
  );
  return [...matches, ...findNumbers(remainingText, language)]
    .map(match => ({...match, ...normalized.toSourceRange(match)}))
    .sort((first, second) => first.start - second.start);
}
