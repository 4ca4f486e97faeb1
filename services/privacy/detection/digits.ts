import {countBy, sumBy} from 'es-toolkit';
import {findSpans, type TextSpan} from './textRanges';

/** Consecutive digits. `separator` is the text since the previous group. */
export type DigitGroup = TextSpan & {separator: string};

const DIGITS_BY_CONFUSABLE: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  '|': '1',
  Z: '2',
  S: '5',
  B: '8',
};

const DIGIT_GROUP = /\d+/g;
const CONFUSABLE = /[OoIl|ZSB]/g;
const CONFUSABLE_WORD = /\b(?:\d\|\d\d|\d\d\|\d|[\dOoIlZSB]{2,})\b/g;

/** Share of equal steps that separates a calendar row, a chart axis or counting from a real number. */
const MIN_PROGRESSION_SHARE = 0.7;

export function countDigits(text: string): number {
  return text.replace(/\D+/g, '').length;
}

export function countGroupDigits(groups: DigitGroup[]): number {
  return sumBy(groups, group => group.text.length);
}

export function joinDigits(groups: DigitGroup[]): string {
  return groups.map(group => group.text).join('');
}

export function splitDigitGroups(run: TextSpan): DigitGroup[] {
  return findSpans(run.text, DIGIT_GROUP).map((span, index, spans) => ({
    start: run.start + span.start,
    end: run.start + span.end,
    text: span.text,
    separator: run.text.slice(
      index === 0 ? 0 : spans[index - 1].end,
      span.start,
    ),
  }));
}

/** Replaces every letter that OCR confuses with a digit by that digit. */
export function replaceConfusables(text: string): string {
  return text.replace(CONFUSABLE, letter => DIGITS_BY_CONFUSABLE[letter]);
}

function isDamagedNumber(word: string): boolean {
  const digitCount = countDigits(word);
  // Z, S and B are also units and model names (5S, 2B), so they need a majority of digits.
  return /[ZSB]/.test(word)
    ? digitCount >= 2 && digitCount * 2 >= word.length
    : digitCount > 0 || /^(?:[OIl]{4}|[Oo]{4})$/.test(word);
}

/** Restores the digits in words that are numbers with OCR damage. Offsets stay valid. */
export function repairDigits(text: string): string {
  return text.replace(CONFUSABLE_WORD, word =>
    isDamagedNumber(word) ? replaceConfusables(word) : word,
  );
}

/** Calendars step by up to a week, and axes by small or round numbers. */
function isCountingStep(step: number): boolean {
  return step !== 0 && (Math.abs(step) <= 7 || step % 5 === 0);
}

/** Returns true when most of `groups` rise or fall by one constant step. */
export function isProgression(groups: DigitGroup[]): boolean {
  const steps = groups
    .slice(1)
    .map((group, index) => Number(group.text) - Number(groups[index].text));
  const stepCounts = countBy(steps.filter(isCountingStep), step => step);
  return (
    steps.length >= 2 &&
    Object.values(stepCounts).some(
      count => count >= MIN_PROGRESSION_SHARE * steps.length,
    )
  );
}
