import {LETTERS} from '../normalizeText';
import {parseNumberWord} from '../spoken/numberWords';
import {
  findSpans,
  getTextBefore,
  type TextRange,
  type TextSpan,
} from '../textRanges';
import {MAIL_PROVIDER} from './mailProviders';
import {COMMON_TOP_LEVEL_DOMAIN} from './topLevelDomains';

/** Characters read on each side of the spoken at sign. Bounds the work per occurrence. */
const MAX_PART_LENGTH = 120;

const DOT = 'dot|period|punkt|punto|point|punt';
const PUNCTUATION = [
  DOT,
  'underscore|under score|dash|hyphen|minus|plus',
  'unterstrich|bindestrich|strich',
  'gui[oó]n bajo|barra baja|gui[oó]n medio|gui[oó]n',
  'tiret du bas|tiret du huit|tiret bas|tiret|trait d.union',
  'trattino basso|trattino',
  'laag streepje|liggend streepje|streepje|koppelteken',
].join('|');
const LABEL = String.raw`(?:[a-z] )*[${LETTERS}\d-]+`;

const AT_WORD =
  /,?[ \n](?:at sign|at symbol|at-zeichen|at|ät|@|klammeraffe|arroba|arr?obase|arobas|chiocciola|apenstaart(?:je)?),?[ \n]| ?[[(]at[\])] ?|@/gi;
const DOMAIN = new RegExp(
  String.raw`^(?:[a-z]+ (?=[a-z]+ (?:${DOT}) (?:com|org|net)\b))?${LABEL}(?:(?:\s(?:${PUNCTUATION})\s|\.)${LABEL}){0,5}(?:,?\s(?:${DOT})\s|\.| ?[[(]dot[\])] ?)${COMMON_TOP_LEVEL_DOMAIN}(?![${LETTERS}\d])`,
  'i',
);
const PROVIDER_NAME = new RegExp(String.raw`^${MAIL_PROVIDER}\b`, 'i');
const SPOKEN_DOT = new RegExp(String.raw`\b(?:${DOT})\b`, 'i');
const LOCAL_WORD = new RegExp(
  String.raw`(?:${PUNCTUATION})(?=\s)|[${LETTERS}\d](?:[${LETTERS}\d._+'-]*[${LETTERS}\d])?`,
  'gi',
);
const PUNCTUATION_WORD = new RegExp(`^(?:${PUNCTUATION})$`, 'i');

/** Words after which the English "at" introduces a web address. */
const WEB_ADDRESS_LEAD =
  /^(?:look|looks|looking|looked|available|online|live|hosted|found|located|is|are|am|was|be|it|it's|i'm|we're|you're|me|us|them|him|her|you|in|on|up|out|here|there|now|more|back|over|one|this|that|site|website|page|app|form|portal|dashboard|docs|guide|account|login|register|start|starts|arrive|work|works)$/i;
const MAIL_CUE =
  /mail|address|adres|correo|courriel|posta|\b(?:send|sent|write|forward|invite|contact|reach|user|username|type|enter|schreib\w*|schick\w*|stuur|outlook|icloud|yahoo|gmx)\b/i;

/** One word that is introduced as a value: "it is maria". */
const ANNOUNCED_WORD = /\b(?:is|it's|that's|to|as|use) \S+$/i;
const ANNOUNCED_PRONOUN = /(?:mail|\bis|\bto) (?:me|it)$/i;

function isSpelledCharacter(word: string): boolean {
  return (
    word.length === 1 ||
    /^\d+$/.test(word) ||
    parseNumberWord(word) !== undefined
  );
}

/** Returns true when `word` and the one before it belong to the same local part. */
function continuesLocalPart(previousWord: string, word: string): boolean {
  if (PUNCTUATION_WORD.test(previousWord) || PUNCTUATION_WORD.test(word)) {
    return true;
  }
  // A number ends a name, whereas a single letter may start one.
  return /^\D$/.test(word)
    ? isSpelledCharacter(previousWord)
    : isSpelledCharacter(word);
}

/** Returns the local part at the end of `text`; empty without one. */
function readLocalPart(text: string): string {
  const words: TextSpan[] = findSpans(text, LOCAL_WORD);
  let index = words.length - 1;
  if (words.at(-1)?.end !== text.length) {
    return '';
  }
  while (
    index > 0 &&
    words[index - 1].end + 1 === words[index].start &&
    continuesLocalPart(words[index - 1].text, words[index].text)
  ) {
    index--;
  }
  return text.slice(words[index].start);
}

/** Tells "jane at example dot com" from "look at example dot com". */
function isMailboxLikely(
  textBefore: string,
  localPart: string,
  domain: string,
): boolean {
  return (
    (!WEB_ADDRESS_LEAD.test(localPart) || ANNOUNCED_PRONOUN.test(textBefore)) &&
    !/^www\b/i.test(domain) &&
    (SPOKEN_DOT.test(domain) ||
      /[\s._\d]/.test(localPart) ||
      ANNOUNCED_WORD.test(textBefore) ||
      MAIL_CUE.test(textBefore) ||
      (domain.includes('.') && MAIL_CUE.test(domain)))
  );
}

/** Finds addresses whose at sign or dots are words. */
export function findSpokenEmails(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const atWord of findSpans(text, AT_WORD)) {
    const previousEnd = ranges.at(-1)?.end ?? 0;
    const textAfter = text.slice(atWord.end, atWord.end + MAX_PART_LENGTH);
    const domain = (DOMAIN.exec(textAfter) ??
      PROVIDER_NAME.exec(textAfter))?.[0];
    if (!domain || atWord.start <= previousEnd) {
      continue;
    }
    const textBefore = getTextBefore(text, atWord.start, MAX_PART_LENGTH);
    const localPart = readLocalPart(textBefore);
    const isPreposition = /^,?\sat,?\s$/i.test(atWord.text);
    if (
      localPart &&
      (!isPreposition || isMailboxLikely(textBefore, localPart, domain))
    ) {
      ranges.push({
        start: Math.max(previousEnd, atWord.start - localPart.length),
        end: atWord.end + domain.length,
      });
    }
  }
  return ranges;
}
