import {eraseRanges, findSpans} from '../textRanges';
import {hasPhoneLabel} from './numberLabels';

const YEAR = String.raw`(?:19|20)\d\d`;
const DAY = String.raw`(?:[12]\d|3[01]|0?[1-9])`;
const HOUR = String.raw`(?:2[0-4]|[01]?\d)`;
const OCTET = String.raw`(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)`;
/** English alone: in the other languages, the month's name separates the day from the year. */
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const CURRENCY_CODE =
  'usd|eur|gbp|chf|jpy|cny|inr|cad|aud|sek|nok|dkk|pln|czk|huf|brl|mxn|cop|clp|ars|idr|krw|vnd|rub|rp|rs|kr|kč|zł';
const UNIT = [
  'euros?|dollars?|pounds|yen|km|kg|kwh|kcal|[kmgt]b|bytes|px|[kmg]?hz',
  'views|steps|points|pts|followers|downloads|likes|results|items|users|files|rows',
  'aufrufe|schritte|punkte|pasos|puntos|visitas|vues|passi|punti|stappen|punten|weergaven',
].join('|');
const AMOUNT = String.raw`(?:[1-9]\d{0,2}(?: \d{3}){1,4}(?:[.,]\d\d?)?(?! ?\d)|\d{1,15}(?:[.,']\d{1,8}){0,5})`;
const AMOUNT_RANGE = `${AMOUNT}(?: ?- ?${AMOUNT})?`;

/** A date has exactly three parts, which tells it from 06.12.34.56.78. */
function buildDatePattern(separator: string): string {
  const yearFirst = [YEAR, DAY, DAY].join(separator);
  // A date that is clipped at the screen's edge can start with the 0 of 10, 20 or 30.
  const yearLast = [`(?:${DAY}|0)`, DAY, String.raw`(?:${YEAR}|\d\d)`].join(
    separator,
  );
  return String.raw`(?<!\d${separator})(?:${yearFirst}|${yearLast})(?!${separator}\d\d?(?![\d:]))`;
}

/** Each alternative matches from the first digit of a group to the last digit of a group. */
function compileAlternatives(alternatives: string[]): RegExp {
  return new RegExp(
    String.raw`(?=\d)(?<!\d)(?:${alternatives.join('|')})(?!\d)`,
    'gi',
  );
}

const NEVER_PHONE = compileAlternatives([
  ...[String.raw`\. ?`, '/', '-'].map(buildDatePattern),
  // Jan 10-14, 2025
  String.raw`(?<=\b${MONTH_NAME}\.? )(?:${DAY}(?: ?- ?${DAY})?,? )?${YEAR}`,
  // 12/28 and 24.12.
  String.raw`(?<!\d[./])${DAY}/(?:${YEAR}|\d\d?)(?!/\d)`,
  String.raw`(?<!\d\.)${DAY}\.${DAY}\.`,
  // The number of a list item.
  String.raw`(?<=\n)[1-9](?=[.)] [a-z])`,
  // 1021-1040 of 5230
  String.raw`(?<!\d[ -])\d{1,7}-\d{1,7}(?= (?:of|von|de|sur|di|van) \d)`,
  // 1 350 000,00
  String.raw`(?<!\d )[1-9]\d{0,2}(?: \d{3}){1,4}[.,]\d\d`,
  // 2009-2025
  String.raw`(?<!\d[ -])${YEAR} ?[-/] ?${YEAR}`,
  // 19:33:08,914 +0100
  String.raw`\d\d?(?::\d\d){1,3}(?:[.,]\d{1,9})?(?: ?[+-]\d\d[03]0)?`,
  // 08.30-12.00
  String.raw`(?<!\d\.)${HOUR}\.[0-5]\d ?- ?${HOUR}\.[0-5]\d(?!\.\d)`,
  // €1200-1800 and 1 350 000 €
  String.raw`(?<=(?:[$£¥\u20a0-\u20bf]|\b(?:${CURRENCY_CODE})\.?) ?[+-]?)${AMOUNT_RANGE}`,
  String.raw`(?!0\d)${AMOUNT_RANGE}(?= ?(?:[%°$£¥円元원\u20a0-\u20bf](?! ?\d)|(?:${CURRENCY_CODE}|${UNIT})(?![a-zà-ÿ]| ?\d)))`,
]);

const PHONE_ONLY_WITH_LABEL = compileAlternatives([
  // 192.168.10.24:8080
  String.raw`(?<!\d\.)${OCTET}(?:\.${OCTET}){3}(?!\.\d)(?:[:/]\d{1,5})?`,
  // A MAC address, and a ZIP+4 code after its state.
  String.raw`\d\d(?:-\d\d){5}`,
  String.raw`(?<=, [a-z]{2} )\d{5}-\d{4}`,
  // 1,482,309.50
  String.raw`(?<!\d[.,'])[1-9]\d{0,2}(?:(?:,\d\d){0,3}(?:[,']\d{3}){1,6}(?:\.\d+)?|(?:\.\d{3}){1,6}(?:,\d+)?)(?!\.\d)`,
  // 5.12.3 (4821): dotted parts, one of which is a single digit.
  String.raw`(?<!\d\.)(?=(?:\d{1,8}\.){0,4}\d(?!\d))\d{1,4}(?:\.\d{1,10}){1,5}(?!\.\d)(?:[-+]\d+| \(\d+\))?`,
  // 37.819929
  String.raw`(?<!\d\.)(?:0|[1-9]\d{0,9})\.\d+(?!\.\d)`,
  String.raw`(?<!\d,)(?:0|[1-9]\d{0,6}),\d{1,6}(?!,\d)`,
  // 0900-1700
  String.raw`(?<!\d[ -])[01]\d[03]0 ?- ?[012]\d[03]0`,
  // INV-2024-00123, /orders/12345678 and 5550132ec7
  String.raw`(?<=[a-z_][-/]?|\d\+)\d[\w-]*`,
  String.raw`(?<!\d-)\d+(?!x\d{1,5}\b|ext)[a-z_]\w*`,
]);

/** Erases dates, times, amounts, versions, addresses and identifiers. Offsets stay valid. */
export function eraseOrdinaryNumbers(text: string): string {
  const remainingText = eraseRanges(text, findSpans(text, NEVER_PHONE));
  return eraseRanges(
    remainingText,
    findSpans(remainingText, PHONE_ONLY_WITH_LABEL).filter(
      ({start}) => !hasPhoneLabel(text, start),
    ),
  );
}
