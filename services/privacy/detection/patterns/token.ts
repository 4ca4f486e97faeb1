import {parseNumberWord} from '../spoken/numberWords';
import {
  findSpans,
  getTextBefore,
  joinRanges,
  splitIntoRuns,
  type TextRange,
  type TextSpan,
} from '../textRanges';

const MIN_TOKEN_LENGTH = 24;

/** Separates a piece of a token that OCR split from a model name such as A52s. */
const MIN_FRAGMENT_LENGTH = 6;

/** Changes of character class that separate random characters from a name such as iPhone15. */
const MIN_RANDOM_CHANGE_COUNT = 3;

/** Vowel share that separates the words of the six languages from most random letters. */
const MIN_VOWEL_SHARE = 0.24;

/** Separates a hyphenated noun (Zwei-Faktor-Authentifizierung) from a passphrase. */
const MAX_COMPOUND_PART_COUNT = 3;

/** Characters searched for a label before a token. */
const LABEL_WINDOW_LENGTH = 20;

const CHARACTER_RUN = /[\w-]+/g;
/** Every token, whole or in two pieces, has a piece of half the minimum length. */
const LONG_FRAGMENT = /[\w-]{12}/;
const SECRET_LABEL =
  /(?:key|token|secret|bearer|pass(?:word|phrase|wort|e)|schlüssel|clave|contraseña|clé|chiave|sleutel|wachtwoord)\W{1,4}$/i;
/** Starts a compound without a capital: 2-Faktor-Authentifizierung, e-mailinstellingen. */
const COMPOUND_PREFIX = /^(?:\d|e|wifi|sms|vpn|usb|gps)-/;
const WORD_CASING =
  /^(?:[A-Z]+|[A-Z]{0,3}[a-z]{2,}(?:[A-Z][a-z]{2,}|In|On|Of|To|By|Id)*)$/;
const CONSONANT_CLUSTER = /sch|ch|ck|ng|st|tz|pf|th|sh|sp|ll|ss|tt/g;
const UNPRONOUNCEABLE = /[^aeiouy]{5}|q[^u]|[^aeiouy]x|[^i]j[^aeiouy]/;
/** Changes of character class that words and numbers lack. */
const CLASS_CHANGE = /[a-z](?=[A-Z\d])|[A-Z](?=\d)|\d(?=[A-Za-z])/g;

function isPronounceable(letters: string): boolean {
  const sounds = letters.toLowerCase().replace(CONSONANT_CLUSTER, 'c');
  const vowelCount = sounds.replace(/[^aeiouy]/g, '').length;
  return (
    vowelCount >= MIN_VOWEL_SHARE * sounds.length &&
    !UNPRONOUNCEABLE.test(sounds)
  );
}

/** A long word, a class name, or a compound with hyphens. */
function isOrdinaryWord(text: string): boolean {
  const word = text.replace(COMPOUND_PREFIX, '');
  const parts = word.split('-').filter(Boolean);
  return (
    (parts.length === 1 ||
      (parts.length <= MAX_COMPOUND_PART_COUNT && /^[A-Z]/.test(word))) &&
    parts.every(part => WORD_CASING.test(part)) &&
    isPronounceable(parts.join(''))
  );
}

/** A rule of dashes or underscores, or a spoken number written with hyphens. */
function isPunctuationOrNumberWords(text: string): boolean {
  return text
    .split(/[_-]+/)
    .every(part => part === '' || parseNumberWord(part));
}

function countClassChanges(text: string): number {
  return text.match(CLASS_CHANGE)?.length ?? 0;
}

function isMixedFragment({text}: TextSpan): boolean {
  return (
    text.length >= MIN_FRAGMENT_LENGTH &&
    countClassChanges(text) > 0 &&
    !isOrdinaryWord(text)
  );
}

function isRandomFragment(fragment: TextSpan): boolean {
  return (
    isMixedFragment(fragment) &&
    countClassChanges(fragment.text) >= MIN_RANDOM_CHANGE_COUNT
  );
}

/** Returns true when a line wrap, an OCR space, or JWT or base64 punctuation splits one token into both. */
function continuesToken(
  text: string,
  previous: TextSpan,
  next: TextSpan,
): boolean {
  const separator = text.slice(previous.end, next.start);
  const areBothComplete =
    Math.min(previous.text.length, next.text.length) >= MIN_TOKEN_LENGTH;
  switch (separator) {
    case '.':
    case '/':
    case '+':
      return (
        [previous, next].some(isRandomFragment) &&
        [previous, next].every(isMixedFragment)
      );
    case ' ':
      return (
        !areBothComplete &&
        isRandomFragment(next) &&
        (isRandomFragment(previous) || previous.text.includes('_'))
      );
    case '\n':
      return (
        !areBothComplete &&
        (isRandomFragment(previous)
          ? countClassChanges(next.text) > 0
          : /[_-]/.test(previous.text) && isRandomFragment(next))
      );
    default:
      return false;
  }
}

/** Finds 24 or more characters of `[A-Za-z0-9_-]` that are not an ordinary word. */
export function findTokens(text: string): TextRange[] {
  if (text.length < MIN_TOKEN_LENGTH || !LONG_FRAGMENT.test(text)) {
    return [];
  }
  return splitIntoRuns(findSpans(text, CHARACTER_RUN), (fragments, next) =>
    continuesToken(text, fragments[fragments.length - 1], next),
  )
    .filter(fragments => {
      const characters = fragments.map(fragment => fragment.text).join('');
      return (
        characters.length >= MIN_TOKEN_LENGTH &&
        !isPunctuationOrNumberWords(characters) &&
        (!isOrdinaryWord(characters) ||
          SECRET_LABEL.test(
            getTextBefore(text, fragments[0].start, LABEL_WINDOW_LENGTH),
          ))
      );
    })
    .map(joinRanges);
}
