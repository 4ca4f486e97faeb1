import {findTermMatches} from '../../services/privacy/detection';

it.each([
  ['case', 'maya', 'Hi MAYA, Maya here', ['MAYA', 'Maya']],
  ['accents in the text', 'jose', 'Ask José', ['José']],
  ['accents in the term', 'Müller', 'Frau Muller', ['Muller']],
  ['decomposed accents', 'José', 'Jose\u0301 Ruiz', ['Jose\u0301']],
  [
    'letters without a decomposition',
    'soren weiss',
    'Søren Weiß',
    ['Søren Weiß'],
  ],
  [
    'stray spaces in the term',
    '  Ma ya   Lund ',
    'To Maya Lund',
    ['Maya Lund'],
  ],
  ['a line wrap', 'Maya Lund', 'To Maya\nLund', ['Maya\nLund']],
  ['punctuation', "o'brien", 'Pat O’Brien', ['O’Brien']],
  ['camel case', 'lund', 'MayaLund92', ['Lund']],
  ['a possessive', 'Maya', 'Mayas iPhone', ['Mayas']],
  ['a long term inside a word', 'Lindqvist', 'user nlindqvist', ['nlindqvist']],
  ['scripts without spaces', '田中', '担当は田中です', ['田中']],
  ['Cyrillic', 'иван', 'Привет, Иван', ['Иван']],
  ['emoji before the match', 'Maya', '😀 Maya', ['Maya']],
  ['regex syntax as plain text', 'a.*b', 'a long b', []],
  ['a short term inside a word', 'Ann', 'Channel Announcements', []],
  ['a term across parts of words', 'Martin', 'smart inbox', []],
  ['a term without letters', ' - ', 'a - b', []],
])('handles %s', (_name, term, text, expected) => {
  const values = findTermMatches(text, term).map(({start, end}) =>
    text.slice(start, end),
  );

  expect(values).toEqual(expected);
});

it('does not find a name that function words spell by chance', () => {
  expect(findTermMatches('This is a test', 'Isa')).toEqual([]);
});
