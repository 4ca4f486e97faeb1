import {LETTERS, UNSPACED_LETTERS} from '../normalizeText';
import {findSpans, type TextRange} from '../textRanges';
import {MAIL_PROVIDER} from './mailProviders';
import {COMMON_TOP_LEVEL_DOMAIN} from './topLevelDomains';

/** The limits of RFC 5321. They bound the work per at sign. */
const MAX_LOCAL_PART_LENGTH = 64;
const MAX_DOMAIN_LENGTH = 255;

const ALPHANUMERIC = String.raw`[${LETTERS}\d]`;
const LABEL = String.raw`${ALPHANUMERIC}[${LETTERS}\d-]*`;
const COMMON_ENDING = `(?:${COMMON_TOP_LEVEL_DOMAIN}|Com|Org|Net|COM|ORG|NET)(?!${ALPHANUMERIC}|@)`;

/** OCR reads a small at sign as © or ®. */
const AT_SIGN = /[ \n]{0,2}[@©®][ \n]{0,2}/g;

/** Each character matches one alternative only, which rules out exponential backtracking. */
const LOCAL_CHARACTER = [
  String.raw`[${LETTERS}\d_%+'*•-]`,
  // A dot, but no ellipsis.
  String.raw`\.(?!\.\.)`,
  // A line wrap after punctuation.
  String.raw`(?<=[._+-])\n`,
  // A space that OCR put beside a dot.
  String.raw` (?=\.|(?<= \. )|(?<=\b[a-z]{1,20}\. )[a-z]+ ?@)`,
].join('|');
/** Matches backward from `lastIndex`. */
const LOCAL_PART = new RegExp(
  String.raw`(?<=([${LETTERS}\d_](?:${LOCAL_CHARACTER}){0,${MAX_LOCAL_PART_LENGTH}}|[${UNSPACED_LETTERS}]{1,8}))`,
  'y',
);
const INTACT_DOMAIN = new RegExp(
  String.raw`^(?:${LABEL}\.)+(?:xn--[a-z\d-]+|[${LETTERS}]{2,})`,
);
/** A space beside a dot, a comma for a dot, or a lost dot. */
const DAMAGED_DOMAIN = new RegExp(
  String.raw`^(?:(?:(?:${LABEL}|[${UNSPACED_LETTERS}]+)(?:[ \n]?\.[ \n]?|,))+${COMMON_ENDING}|${LABEL} ?(?:com|org|net)\b)`,
);
const WRAPPED_DOMAIN = new RegExp(
  String.raw`^[${LETTERS}\d.-]+\n[a-z\d.-]*[a-z](?![\w@]|[.+-]\w)`,
);
const TRUNCATED_DOMAIN = new RegExp(
  String.raw`^(?:${LABEL}(?:\.${LABEL})*\.?)?(?=…|\.\.\.)`,
);
const CLIPPED_PROVIDER_DOMAIN = new RegExp(
  String.raw`^${MAIL_PROVIDER}(?:\.[a-z])?\b`,
  'i',
);
const COMMON_DOMAIN = new RegExp(
  String.raw`\.${COMMON_TOP_LEVEL_DOMAIN}$`,
  'i',
);
const IMAGE_SCALE_SUFFIX = /^\d(?:\.\d+)?x\./;

function getMatchText(pattern: RegExp, text: string): string {
  return pattern.exec(text)?.[0] ?? '';
}

/** Returns the length of the domain at the start of `text`, or undefined without one. */
function measureDomain(text: string, atSign: string): number | undefined {
  if (IMAGE_SCALE_SUFFIX.test(text)) {
    return undefined;
  }
  const intactDomain = getMatchText(INTACT_DOMAIN, text);
  const wrappedDomain = getMatchText(WRAPPED_DOMAIN, text);
  const damagedDomain = getMatchText(DAMAGED_DOMAIN, text);
  // After a space, an at sign more often starts a handle, so the domain must look real.
  const isExact = atSign.trimEnd() === '@';
  // After a complete domain, only an ending such as .uk continues on the next line.
  const isWrapped =
    COMMON_DOMAIN.test(wrappedDomain.replace('\n', '')) &&
    (!COMMON_DOMAIN.test(intactDomain) || /\n(?:\.|m$)/.test(wrappedDomain));
  const length = Math.max(
    isExact || COMMON_DOMAIN.test(intactDomain) ? intactDomain.length : 0,
    isWrapped ? wrappedDomain.length : 0,
    isExact || damagedDomain.includes('.') ? damagedDomain.length : 0,
  );
  if (length > 0) {
    return length;
  }
  const partialDomain =
    TRUNCATED_DOMAIN.exec(text) ?? CLIPPED_PROVIDER_DOMAIN.exec(text);
  return isExact ? partialDomain?.[0].length : undefined;
}

export function findEmails(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const atSign of findSpans(text, AT_SIGN)) {
    const previousEnd = ranges.at(-1)?.end ?? 0;
    const isLegalNotice = /[©®]/.test(atSign.text) && atSign.text.length > 1;
    LOCAL_PART.lastIndex = atSign.start;
    const localPart = LOCAL_PART.exec(text)?.[1];
    if (!localPart || isLegalNotice || atSign.start < previousEnd) {
      continue;
    }
    const domainLength = measureDomain(
      text.slice(atSign.end, atSign.end + MAX_DOMAIN_LENGTH),
      atSign.text,
    );
    if (domainLength !== undefined) {
      ranges.push({
        start: Math.max(previousEnd, atSign.start - localPart.length),
        end: atSign.end + domainLength,
      });
    }
  }
  return ranges;
}
