import {range} from 'es-toolkit';
import fc from 'fast-check';
import {composeIBAN} from 'ibantools';
import {findSensitiveText} from '../../services/privacy/detection';
import {passesLuhnCheck} from '../../services/privacy/detection/patterns/cardNumber';
import {redactText} from '../../services/privacy/redaction/redactText';

fc.configureGlobal({seed: 7, numRuns: 300});

const DIGIT_WORDS = [
  'zero one two three four five six seven eight nine',
  'null eins zwei drei vier fünf sechs sieben acht neun',
  'cero uno dos tres cuatro cinco seis siete ocho nueve',
  'zéro un deux trois quatre cinq six sept huit neuf',
  'zero uno due tre quattro cinque sei sette otto nove',
  'nul één twee drie vier vijf zes zeven acht negen',
].map(words => words.split(' '));

const groupSeparator = fc.constantFrom('', ' ', '-', '\u00a0', '  ', '\u2011');

const fragmentText = fc.string({
  maxLength: 40,
  size: 'max',
  unit: fc.constantFrom(
    ...'0|1|42|555|4242| | |\n|-|.|,|+|(|)|@|/|a|O|l|é|\u200b|٤|😀|com|DE89|aB3x| at | dot |one |double |plus |zweihundert|quatre-vingt '.split(
      '|',
    ),
  ),
});

function groupInFours(characters: string, separator: string) {
  return characters.replace(/(.{4})(?=.)/g, `$1${separator}`);
}

function expectDetected(patternType: string, value: string) {
  expect(findSensitiveText(`Use ${value} now`)).toEqual([
    {patternType, start: 4, end: 4 + value.length},
  ]);
}

it('finds every 16-digit card number', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[2-6]\d{14}$/),
      groupSeparator,
      (payload, separator) => {
        const [digits] = range(10)
          .map(digit => payload + digit)
          .filter(passesLuhnCheck);

        expectDetected('cardNumber', groupInFours(digits, separator));
      },
    ),
  );
});

it('finds every German IBAN', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{18}$/),
      groupSeparator,
      (bban, separator) => {
        const iban = composeIBAN({countryCode: 'DE', bban}) ?? '';

        expectDetected('iban', groupInFours(iban, separator));
      },
    ),
  );
});

it.each([
  ['phone', /^\([2-9]\d\d\) \d{3}-\d{4}$/],
  ['phone', /^[2-9]\d\d \d{3} \d{4}$/],
  ['phone', /^\+44 7\d{3} \d{6}$/],
  ['phone', /^\+33 [1-9]( \d\d){4}$/],
  ['phone', /^0[1-9]( \d\d){4}$/],
  ['phone', /^0[1-9](\.\d\d){4}$/],
  ['phone', /^0[1-9]\d{1,3}[ /-]\d{6,7}$/],
  ['phone', /^0[1-9]\d\d \d{3} \d{4}$/],
  ['email', /^[a-z]{1,12}([._+-][a-z0-9]{1,12})?@[a-z]{1,12}\.[a-z]{2,6}$/],
  ['token', /^[A-Za-z0-9]{12}\d[A-Za-z0-9_-]{11,40}$/],
])('finds every %s of the form %s', (patternType, pattern) => {
  fc.assert(
    fc.property(fc.stringMatching(pattern), value =>
      expectDetected(patternType, value),
    ),
  );
});

it('finds every ten-digit number that is dictated in one of the six languages', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...DIGIT_WORDS),
      fc.stringMatching(/^\d{3}555\d{4}$/),
      (words, digits) =>
        expectDetected(
          'phone',
          [...digits].map(digit => words[Number(digit)]).join(' '),
        ),
    ),
  );
});

it('finds nothing in a formatted date, time and amount', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        'en-US',
        'en-GB',
        'de',
        'es',
        'fr',
        'it',
        'nl',
        'sv',
        'ja',
      ),
      fc.date({
        min: new Date('1990-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
      }),
      fc.nat(),
      (locale, date, cents) => {
        const amount = (cents / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'EUR',
        });

        expect(
          findSensitiveText(
            `${date.toLocaleString(locale, {timeZone: 'UTC'})} ${amount}`,
          ),
        ).toEqual([]);
      },
    ),
  );
});

it('returns sorted, disjoint, non-empty ranges inside any text', () => {
  fc.assert(
    fc.property(fragmentText, text =>
      findSensitiveText(text).every(
        ({start, end}, index, matches) =>
          (matches[index - 1]?.end ?? 0) <= start &&
          start < end &&
          end <= text.length,
      ),
    ),
    {numRuns: 3000},
  );
});

it('finds no address in spaced dots before an at sign', () => {
  expect(findSensitiveText(`${' .'.repeat(60)}@example.org`)).toEqual([]);
});

it.each(['1', '1 ', 'a@', 'a.', 'one ', 'DE89 ', '+1 '])(
  'finds a value after 5,000 repetitions of "%s"',
  unit => {
    expect(redactText(`${unit.repeat(5000)}; mail kim@example.org`)).toMatch(
      /; mail \[redacted\]$/,
    );
  },
);
