import fc from 'fast-check';
import {findSensitiveText} from '../../services/privacy/detection';
import {
  getMutedRanges,
  WORD_PADDING_MS,
} from '../../services/privacy/redaction/mutedRanges';
import {redactSegmentTexts} from '../../services/privacy/redaction/redactSegments';

/** Segment n lasts from 10n to 10n + 8 seconds. */
function createSegments(...texts: string[]) {
  return texts.map((text, index) => ({
    text,
    startMs: index * 10000,
    endMs: index * 10000 + 8000,
  }));
}

/** Word n lasts from n to n + 1 seconds. */
function createWords(text: string) {
  return text.split(' ').map((word, index) => ({
    text: word,
    startMs: index * 1000,
    endMs: (index + 1) * 1000,
  }));
}

describe('redactSegmentTexts', () => {
  it.each([
    [
      ['Call 617-555-0164.', 'Then save.'],
      ['Call [redacted].', 'Then save.'],
    ],
    [
      ['It is 617 555', '0164 now'],
      ['It is [redacted]', '[redacted] now'],
    ],
    [
      ['Five five five.', 'Oh one four two.'],
      ['[redacted]', '[redacted].'],
    ],
    [
      ['Mail jane at', 'example dot com'],
      ['Mail [redacted]', '[redacted]'],
    ],
    [
      ['4242 4242', '', '4242 4242'],
      ['[redacted]', '', '[redacted]'],
    ],
    [
      ['Open the order', '5550142 is mine'],
      ['Open the order', '[redacted] is mine'],
    ],
    [[], []],
  ])('redacts %j as %j', async (texts, expected) => {
    expect(await redactSegmentTexts(createSegments(...texts))).toEqual(
      expected,
    );
  });

  it('redacts every split value of a long transcript', async () => {
    const texts = Array(200).fill(['It is 617 555', '0164 now.']).flat();

    const redactedTexts = await redactSegmentTexts(createSegments(...texts));

    expect(redactedTexts.join()).not.toMatch(/\d/);
  });

  it('searches a long transcript in short pieces', async () => {
    const findRanges = jest.fn((_text: string) => []);

    await redactSegmentTexts(
      createSegments(...Array(1000).fill('Tap the button.')),
      findRanges,
    );

    const textLengths = findRanges.mock.calls.map(([text]) => text.length);
    expect(Math.max(...textLengths)).toBeLessThan(2000);
  });

  it('leaves no word of a spoken number, wherever segments split it', async () => {
    const words = 'six one seven five five five oh one six four'.split(' ');
    const separators = fc.array(fc.constantFrom(' ', '|'), {
      minLength: words.length,
    });

    await fc.assert(
      fc.asyncProperty(separators, async gaps => {
        const texts = words
          .map((word, index) => word + gaps[index])
          .join('')
          .split('|');

        expect(
          (await redactSegmentTexts(createSegments(...texts)))
            .join('')
            .replaceAll('[redacted]', '')
            .trim(),
        ).toBe('');
      }),
      {seed: 7},
    );
  });
});

describe('getMutedRanges', () => {
  const [segment] = createSegments('Call me, on 617 555 0164 today');

  it('mutes the words of the value', async () => {
    const words = createWords('call me on 617 555 0164 today');

    expect(
      await getMutedRanges([{...segment, words}], findSensitiveText),
    ).toEqual([
      {startMs: 3000 - WORD_PADDING_MS, endMs: 6000 + WORD_PADDING_MS},
    ]);
  });

  it.each([
    ['are absent', undefined],
    ['differ from the text', createWords('call me on six one seven')],
    [
      'have no duration',
      createWords(segment.text).map(word => ({...word, startMs: 0, endMs: 0})),
    ],
  ])('mutes the whole segment when its words %s', async (_name, words) => {
    expect(
      await getMutedRanges([{...segment, words}], findSensitiveText),
    ).toEqual([{startMs: 0, endMs: 8000}]);
  });

  it('mutes the pause inside a value that spans two segments', async () => {
    const segments = createSegments('Hello', 'It is 617 555', '0164', 'Bye');

    expect(await getMutedRanges(segments, findSensitiveText)).toEqual([
      {startMs: 10000, endMs: 28000},
    ]);
  });

  it('mutes nothing in ordinary narration', async () => {
    expect(
      await getMutedRanges(createSegments('Tap step two'), findSensitiveText),
    ).toEqual([]);
  });
});
