import {range} from 'es-toolkit';
import {MAX_STEP_TITLE_LENGTH, type Mask, type TextSample} from '../../models';
import {createProjectRedactor} from '../../services/privacy/redaction/projectRedactor';
import {createTestContext} from '../support/jobs';
import {createMask, PROJECT_ID} from '../support/records';

/** Words lie on a grid of cells that are 0.1 wide and high. */
function getCellsRect(rowIndex: number, columnIndex: number, columnCount = 1) {
  return {x: columnIndex / 10, y: rowIndex / 10, w: columnCount / 10, h: 0.1};
}

function createSample(startMs: number, ...texts: string[]): TextSample {
  const lines = texts.map((text, rowIndex) => {
    const words = text.split(' ').map((word, columnIndex) => ({
      text: word,
      rect: getCellsRect(rowIndex, columnIndex),
    }));
    return {
      text,
      words,
      confidence: 1,
      rect: getCellsRect(rowIndex, 0, words.length),
    };
  });
  return {startMs, atMs: startMs, endMs: startMs + 1000, lines};
}

function createRegion(overrides: Partial<Mask>) {
  return createMask({
    origin: 'manual',
    patternType: 'manual',
    state: 'accepted',
    matchedText: '',
    ...overrides,
  });
}

async function createRedactor(
  masks: Mask[],
  samples: TextSample[] = [],
  customTerms: string[] = [],
) {
  const {storage} = await createTestContext({customTerms});
  storage.masks.saveRecords(PROJECT_ID, masks);
  await storage.textSamples.writeSamples(PROJECT_ID, samples);
  return createProjectRedactor(storage, PROJECT_ID);
}

describe('mask values', () => {
  const states = ['suggested', 'accepted', 'rejected'] as const;
  const token = 'velmo_Xa4Tn8Rb2Hd7Ye3Mq9Gf5';

  it.each(states)('redacts a pattern whose mask is %s', async state => {
    const {redactText} = await createRedactor([createMask({state})]);

    expect(redactText('Tap maya@example.com.')).toBe('Tap [redacted].');
  });

  it.each(states)(
    'redacts a value that an ellipsis cuts short when its mask is %s',
    async state => {
      const {redactText} = await createRedactor([
        createMask({state, patternType: 'token', matchedText: token}),
      ]);

      expect(redactText('Tap “velmo_Xa4Tn8R…”')).toBe('Tap “[redacted]…”');
    },
  );

  it('redacts a value that the title length limit cuts short', async () => {
    const {redactText} = await createRedactor([
      createMask({state: 'accepted', matchedText: token}),
    ]);
    const lead = 'Copy it. '.repeat(8);

    expect(redactText((lead + token).slice(0, MAX_STEP_TITLE_LENGTH))).toBe(
      `${lead}[redacted]`,
    );
  });

  it('keeps a word that merely starts a value', async () => {
    const {redactText} = await createRedactor([
      createMask({state: 'accepted', matchedText: 'accounts@example.org'}),
    ]);

    expect(redactText('Open Account')).toBe('Open Account');
  });

  it('redacts an accepted value in a context that its pattern excludes', async () => {
    const {redactText} = await createRedactor([
      createMask({
        state: 'accepted',
        patternType: 'phone',
        matchedText: '555-0193',
      }),
    ]);

    expect(redactText('Order 5550193')).toBe('Order [redacted]');
  });
});

describe('custom terms', () => {
  it('redacts a term that has no mask', async () => {
    const {redactText} = await createRedactor([], [], ['Jose Ruiz']);

    expect(redactText('Ask JOSÉ  RUIZ first')).toBe('Ask [redacted] first');
  });

  it('mutes a term that spans two segments', async () => {
    const {getMutedRanges} = await createRedactor([], [], ['Jose Ruiz']);

    expect(
      await getMutedRanges([
        {startMs: 0, endMs: 900, text: 'Ask José'},
        {startMs: 1000, endMs: 2000, text: 'Ruiz first'},
      ]),
    ).toEqual([{startMs: 0, endMs: 2000}]);
  });

  it.each([
    ['Ina', 'Ina logs in a second time', '[redacted] logs in a second time'],
    ['Andi', 'And I call Andi', 'And I call [redacted]'],
    ['lina', 'Ask Li Na', 'Ask [redacted]'],
    ['Do An', 'ask do an', 'ask [redacted]'],
  ])(
    'tells the term %j from function words in %j',
    async (term, text, expected) => {
      const {redactText} = await createRedactor([], [], [term]);

      expect(redactText(text)).toBe(expected);
    },
  );

  it('leaves an existing marker unchanged', async () => {
    const {redactText} = await createRedactor([], [], ['redacted']);

    expect(redactText('Tap [redacted]')).toBe('Tap [redacted]');
  });
});

describe('screen text under a manual region', () => {
  const samples = [createSample(0, 'Owner Maya Lund', 'Billing')];
  const rect = getCellsRect(0, 1, 2);

  it.each([
    ['Tap “Owner Maya Lund”', 'Tap “Owner [redacted]”'],
    ['then ask maya about Billing', 'then ask [redacted] about Billing'],
    ['Tap “Owner Maya Lu…”', 'Tap “Owner [redacted]…”'],
  ])('redacts "%s"', async (text, expected) => {
    const {redactText} = await createRedactor([createRegion({rect})], samples);

    expect(redactText(text)).toBe(expected);
  });

  it('redacts text that is covered for only part of its time', async () => {
    const {redactText} = await createRedactor(
      [createRegion({rect, startMs: 500, endMs: 600})],
      samples,
    );

    expect(redactText('Maya Lund')).toBe('[redacted]');
  });

  it('follows the track', async () => {
    const track = [
      {startMs: 0, endMs: 1000, rect},
      {startMs: 1000, endMs: 2000, rect: getCellsRect(1, 0)},
    ];
    const {redactText} = await createRedactor(
      [createRegion({rect, track})],
      [...samples, createSample(1000, 'City', 'Uppsala')],
    );

    expect(redactText('City Uppsala')).toBe('City [redacted]');
  });

  it.each([
    ['is rejected', {state: 'rejected' as const}],
    ['covers another time', {startMs: 2000}],
  ])('keeps the text when the region %s', async (_name, overrides) => {
    const {redactText} = await createRedactor(
      [createRegion({rect, ...overrides})],
      samples,
    );

    expect(redactText('Maya Lund')).toBe('Maya Lund');
  });

  it('keeps the common words of a covered sentence, and those readable elsewhere', async () => {
    const {redactText} = await createRedactor(
      [createRegion({rect: getCellsRect(0, 0, 5)})],
      [createSample(0, 'Ask Ingrid for the billing', 'Billing')],
    );

    expect(redactText('Open the Billing page for Ingrid')).toBe(
      'Open the Billing page for [redacted]',
    );
  });

  it.each([
    ['In step 42, tap “42”', 'In step 42, tap “[redacted]”'],
    ['Touchez «\u00a042\u00a0»', 'Touchez «\u00a0[redacted]\u00a0»'],
    ['Tippe auf „42“', 'Tippe auf „[redacted]“'],
    ['Tap “Age 42”', 'Tap “Age [redacted]”'],
  ])(
    'redacts very short text only inside quotation marks: %s',
    async (text, expected) => {
      const {redactText} = await createRedactor(
        [createRegion({rect})],
        [createSample(0, 'Age 42')],
      );

      expect(redactText(text)).toBe(expected);
    },
  );
});

describe('screen text under a detected mask', () => {
  const mask = createMask({
    state: 'accepted',
    rect: getCellsRect(0, 0),
    matchedText: 'orders@example.org',
  });

  it('redacts a misread value', async () => {
    const {redactText} = await createRedactor(
      [mask],
      [createSample(0, 'ordersGexample.org')],
    );

    expect(redactText('Tap ordersGexample.org')).toBe('Tap [redacted]');
  });

  it('redacts a partly typed value only inside quotation marks', async () => {
    const {redactText} = await createRedactor(
      [mask],
      [createSample(0, 'order')],
    );

    expect(redactText('Type “order” to find the order')).toBe(
      'Type “[redacted]” to find the order',
    );
  });

  it('keeps a label that contains a partly typed value', async () => {
    const {redactText} = await createRedactor(
      [mask],
      [createSample(0, 'order')],
    );

    expect(redactText('Tap “Place order”')).toBe('Tap “Place order”');
  });

  it("keeps the next screen's text that the time padding passes over", async () => {
    const {redactText} = await createRedactor(
      [mask],
      [createSample(3000, 'Billing')],
    );

    expect(redactText('Tap “Billing”')).toBe('Tap “Billing”');
  });

  it('keeps a neighbour that is covered only during a scroll', async () => {
    const {redactText} = await createRedactor(
      [mask],
      [
        createSample(0, 'Billing'),
        createSample(1000, mask.matchedText, 'Billing'),
      ],
    );

    expect(redactText('Tap “Billing”')).toBe('Tap “Billing”');
  });

  it('keeps a swept word that another line shows uncovered', async () => {
    const {redactText} = await createRedactor(
      [mask],
      [
        createSample(0, 'Billing hist0ry'),
        createSample(5000, 'Billing history'),
      ],
    );

    expect(redactText('Tap “Billing history”')).toBe('Tap “Billing history”');
  });

  it('keeps the keys of a covered keyboard', async () => {
    const keyboardTrack = [{startMs: 0, endMs: 1000, rect: getCellsRect(1, 0)}];
    const {redactText} = await createRedactor(
      [{...mask, keyboardTrack}],
      [createSample(0, mask.matchedText, 'Done')],
    );

    expect(redactText('Tap “Done”')).toBe('Tap “Done”');
  });
});

it('redacts the text under each of 500 masks in an hour of samples', async () => {
  const samples = range(3600).map(second =>
    createSample(second * 1000, `Guest K${second}Q`),
  );
  const seconds = range(0, 3500, 7);
  const masks = seconds.map(second =>
    createRegion({
      rect: getCellsRect(0, 1),
      startMs: second * 1000,
      endMs: (second + 1) * 1000,
    }),
  );
  const {redactText} = await createRedactor(masks, samples);

  const redactedSeconds = range(3600).filter(
    second => redactText(`Guest K${second}Q`) === 'Guest [redacted]',
  );

  expect(redactedSeconds).toEqual(seconds);
}, 30000);

it('redacts a covered name with a possessive s', async () => {
  const {redactText} = await createRedactor(
    [createRegion({rect: getCellsRect(0, 0, 2)})],
    [createSample(0, 'Maria Lindqvist')],
  );

  expect(redactText('Öffne Marias Konto')).toBe('Öffne [redacted] Konto');
});

it('reads the text samples once while the masks are unchanged', async () => {
  const {storage} = await createTestContext();
  storage.masks.saveRecords(PROJECT_ID, [createRegion({})]);
  const readSamples = jest.spyOn(storage.textSamples, 'readSamples');

  await createProjectRedactor(storage, PROJECT_ID);
  await createProjectRedactor(storage, PROJECT_ID);

  expect(readSamples).toHaveBeenCalledTimes(1);
});
