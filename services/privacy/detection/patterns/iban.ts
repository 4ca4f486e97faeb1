import {countrySpecs, isValidIBAN} from 'ibantools';
import {countDigits, replaceConfusables} from '../digits';
import {findSpans, type TextRange} from '../textRanges';

/** The longest IBAN has 34 characters; dictation puts up to two separators after each. */
const MAX_FORMATTED_LENGTH = 102;

/** Share of digits that separates an IBAN with a misread character from words after a code. */
const MIN_DAMAGED_DIGIT_SHARE = 0.5;

const IBAN_START =
  /(?:\b|(?<=IBAN))[A-Za-z](?=(?: ?[A-Za-z]|[015])[ -]?(?:\d ?[\dOoIlZSB]|[OIlZSB]\d))/g;
const GROUPED_CHARACTERS = /^[A-Za-z\d]+(?:[ \n,.-]{1,2}[A-Za-z\d]+)*/;
const GROUP = /[A-Za-z\d]+/g;
/** Capitals, and either groups or too few characters for a token. */
const PRINTED_LAYOUT = /^[A-Z]{2}(?:\w{2,}[ -]|[A-Z\d]{0,21}$)/;

const LEADING_GROUPS = /^[A-Z]{2}\d\d [A-Z\d]{4}(?: \d{4}){1,7}(?: \d{1,3}\b)?/;

/** The letters and digits up to a group's end, and the length of that text with its separators. */
type Candidate = {characters: string; length: number};

function listCandidates(text: string): Candidate[] {
  let characters = '';
  return findSpans(GROUPED_CHARACTERS.exec(text)?.[0] ?? '', GROUP).map(
    group => {
      characters += group.text;
      return {characters, length: group.end};
    },
  );
}

function readCountryCode(text: string): string {
  return text
    .replace(' ', '')
    .slice(0, 2)
    .replace(/l(?=[A-Z])|(?<=[A-Z])[l1]/, 'I')
    .replace('0', 'O')
    .replace('5', 'S')
    .toUpperCase();
}

function repairCharacters(characters: string): string {
  return readCountryCode(characters) + replaceConfusables(characters.slice(2));
}

function hasValidChecksum({characters}: Candidate): boolean {
  return (
    isValidIBAN(
      readCountryCode(characters) + characters.slice(2).toUpperCase(),
    ) || isValidIBAN(repairCharacters(characters).toUpperCase())
  );
}

function isMostlyDigits({characters}: Candidate): boolean {
  return (
    countDigits(repairCharacters(characters)) >=
    MIN_DAMAGED_DIGIT_SHARE * characters.length
  );
}

/** Finds the first three or more groups of an IBAN that is clipped or partly typed. */
function findLeadingGroups(
  text: string,
  candidates: Candidate[],
): Candidate | undefined {
  const groupsLength = LEADING_GROUPS.exec(text)?.[0].length;
  return candidates.find(({length}) => length === groupsLength);
}

/** Returns the length of the IBAN at the start of `text`, or undefined without one. */
function measureIban(text: string): number | undefined {
  const expectedCount = countrySpecs[readCountryCode(text)]?.chars;
  if (!expectedCount) {
    return undefined;
  }
  const candidates = listCandidates(text);
  const findCandidate = (characterCount: number): Candidate | undefined =>
    candidates.find(({characters}) => characters.length === characterCount);
  const exactCandidate = findCandidate(expectedCount);
  if (exactCandidate && hasValidChecksum(exactCandidate)) {
    return exactCandidate.length;
  }
  // One misread, lost or doubled character breaks the checksum, yet the account is still readable.
  const candidate =
    exactCandidate ??
    findCandidate(expectedCount - 1) ??
    findCandidate(expectedCount + 1) ??
    findLeadingGroups(text, candidates);
  return candidate &&
    isMostlyDigits(candidate) &&
    PRINTED_LAYOUT.test(text.slice(0, candidate.length))
    ? candidate.length
    : undefined;
}

export function findIbans(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const {start} of findSpans(text, IBAN_START)) {
    if (start >= (ranges.at(-1)?.end ?? 0)) {
      const length = measureIban(
        text.slice(start, start + MAX_FORMATTED_LENGTH),
      );
      if (length) {
        ranges.push({start, end: start + length});
      }
    }
  }
  return ranges;
}
