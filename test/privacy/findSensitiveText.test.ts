import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {findSensitiveText} from '../../services/privacy/detection';

const SAMPLE_CASES_PATH = join(__dirname, '../../dev/samples/text-cases.jsonl');

/** Model-labelled, one case a line. `⟦type:value⟧` marks an expected match, and `\n` a line wrap. */
const CASES_DIRECTORY = join(__dirname, 'textCases');
const MARKED_VALUE = /⟦(\w+):([^⟧]*)⟧/g;

function readLines(path: string) {
  return readFileSync(path, 'utf8').trim().split('\n');
}

function findValues(text: string) {
  return findSensitiveText(text).map(({patternType, start, end}) => ({
    patternType,
    value: text.slice(start, end),
  }));
}

describe('sample cases', () => {
  it.each(readLines(SAMPLE_CASES_PATH).map(line => JSON.parse(line)))(
    '$id: $note',
    ({text, expected}) => {
      expect(findValues(text)).toEqual(expected);
    },
  );
});

describe.each(readdirSync(CASES_DIRECTORY))('%s', fileName => {
  it.each(readLines(join(CASES_DIRECTORY, fileName)))('%s', line => {
    const markedText = line.replaceAll('\\n', '\n');
    const expected = [...markedText.matchAll(MARKED_VALUE)].map(
      ([, patternType, value]) => ({patternType, value}),
    );

    expect(findValues(markedText.replace(MARKED_VALUE, '$2'))).toEqual(
      expected,
    );
  });
});

describe('language option', () => {
  it.each([
    ['its own', 'fünf fünf fünf null eins vier zwei', 1],
    ['English', 'five five five oh one four two', 1],
    ['no other', 'cinco cinco cinco cero uno cuatro dos', 0],
  ])('reads %s number words', (_name, text, matchCount) => {
    expect(findSensitiveText(text, {language: 'de-DE'})).toHaveLength(
      matchCount,
    );
  });
});
