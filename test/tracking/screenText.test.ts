import {
  createPatternFinder,
  findSightings,
} from '../../services/privacy/scan/findSightings';
import {buildTextBlocks} from '../../services/privacy/scan/textBlocks';
import {
  areVariants,
  isSameTrackedValue,
} from '../../services/privacy/scan/valueVariants';
import {getValueKey} from '../../services/privacy/detection';
import type {PatternType, RecognizedLine} from '../../models';
import {createTestContext} from '../support/jobs';
import {createLine, SCREEN_SIZE} from './syntheticVideo';

describe('buildTextBlocks', () => {
  const firstLine = createLine({text: 'Pay to DE89 3704', x: 20, y: 100});

  it.each([
    [
      'a fragment of the same row',
      {text: '0044', x: 71, y: 100},
      ['Pay to DE89 3704 0044'],
    ],
    [
      'the next line of a paragraph',
      {text: '0044', x: 20, y: 108},
      ['Pay to DE89 3704\n0044'],
    ],
    [
      'another column',
      {text: '0044', x: 110, y: 100},
      ['Pay to DE89 3704', '0044'],
    ],
    [
      'the next row of a list',
      {text: '0044', x: 20, y: 124},
      ['Pay to DE89 3704', '0044'],
    ],
    [
      'a caption in a smaller font',
      {text: '0044', x: 20, y: 108, scale: 0.5},
      ['Pay to DE89 3704', '0044'],
    ],
  ])('handles %s', (_name, item, expectedTexts) => {
    const blocks = buildTextBlocks(
      [createLine(item), firstLine],
      SCREEN_SIZE,
      0,
    );

    expect(blocks.map(block => block.text)).toEqual(expectedTexts);
  });
});

describe('findSightings', () => {
  async function findPatternTypes(line: RecognizedLine) {
    const {job} = await createTestContext();
    const sightings = await findSightings(job, {atMs: 0, lines: [line]}, [
      createPatternFinder({}),
    ]);
    return sightings.map(sighting => sighting.patternType);
  }

  it.each(['9555 5555 5555 4444', '4242 4242 4242 42421'])(
    'finds the misread card number %s',
    async text => {
      expect(await findPatternTypes(createLine({text, x: 20, y: 100}))).toEqual(
        ['cardNumber'],
      );
    },
  );

  it('ignores bullets that were read as digits', async () => {
    const line = {
      ...createLine({text: '8000 0008', x: 20, y: 100}),
      confidence: 0.4,
    };

    expect(await findPatternTypes(line)).toEqual([]);
  });

  it('keeps a phone number that was read with low confidence', async () => {
    const line = {
      ...createLine({text: '617 555 0164', x: 20, y: 100}),
      confidence: 0.3,
    };

    expect(await findPatternTypes(line)).toEqual(['phone']);
  });

  it("ignores a keyboard's row of digits", async () => {
    const word = {
      text: '1234667890',
      rect: {x: 0.05, y: 0.7, w: 0.9, h: 0.025},
    };

    expect(
      await findPatternTypes({...word, confidence: 0.9, words: [word]}),
    ).toEqual([]);
  });
});

describe('readings', () => {
  const createReading = (patternType: PatternType, text: string) => ({
    patternType,
    valueKey: getValueKey(patternType, text),
  });

  it.each([
    ['email', 'payroll@example.org', 'payroli@example.org', true],
    ['email', 'user1@example.org', 'user2@example.org', false],
    ['token', 'sk_7Hc2Rw9xTb4Ke6Ymd3Fa8Z', 'sk_7Hc2Rw9xTb4kKe6Ymd3Fa8Z', true],
    ['token', 'sk_7Hc2Rw9xTb4Ke6Ymd3Fa8Z', 'sk_Ne5Bq8Ldt3Ah7Gr2Ef9Tm4', false],
    ['phone', '312 555 0110', '312 555 0118', false],
  ] as const)(
    'of the %s %s and %s are variants: %s',
    (patternType, first, second, expected) => {
      expect(
        areVariants(
          createReading(patternType, first),
          createReading(patternType, second),
        ),
      ).toBe(expected);
    },
  );

  it('of a value and of its uncovered end are one tracked value', () => {
    expect(
      isSameTrackedValue(
        createReading('phone', '0113 496 0725'),
        createReading('phone', '496 0725'),
      ),
    ).toBe(true);
  });
});
