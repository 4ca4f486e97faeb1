import {
  FULL_FRAME_RECT,
  LANGUAGE_TAGS,
  type Interaction,
  type LanguageTag,
  type RecognizedLine,
} from '../../models';
import {findSample} from '../../services/guide/build/sampleLookup';
import {rotateRect} from '../../services/video/rotation';
import {createMask} from '../support/records';
import {buildGuide, createLine, createTitle} from './buildGuide';

const ROW = {x: 0.04, y: 0.38, w: 0.92, h: 0.07};
const TAP: Partial<Interaction> = {targetRect: ROW};
const UNLOCATED_TAP: Partial<Interaction> = {confidence: 0.4};
const TEXT_ENTRY: Partial<Interaction> = {
  kind: 'textEntry',
  x: 0.08,
  y: 0.43,
  targetRect: ROW,
  typedRect: {x: 0.08, y: 0.418, w: 0.4, h: 0.024},
};

const createRowLabel = (text: string, confidence?: number) =>
  createLine(text, 0.08, 0.39, {confidence});
const createFieldText = (text: string) => createLine(text, 0.08, 0.421);

async function getFirstTitle(
  interaction: Partial<Interaction>,
  before: RecognizedLine[],
  after: RecognizedLine[] = [],
) {
  const {steps} = await buildGuide({
    screens: [before, after],
    interactions: [interaction],
  });
  return steps[0].title;
}

describe('a visible press', () => {
  it.each([
    ['an icon read as letters', [createRowLabel('Ll  Billing', 0.55)]],
    ['an icon read as symbols', [createRowLabel('© | Billing >')]],
    [
      'a subtitle',
      [createFieldText('Cards and invoices'), createRowLabel('Billing')],
    ],
    [
      'a value on the right',
      [createLine('Monthly', 0.7, 0.385), createRowLabel('Billing')],
    ],
    [
      'initials in an avatar',
      [createLine('BI', 0.05, 0.385), createLine('Billing', 0.2, 0.39)],
    ],
  ])('takes the label of a row with %s', async (_, lines) => {
    expect(await getFirstTitle(TAP, lines)).toBe('Tap “Billing”');
  });

  it('takes the caption under an icon', async () => {
    const tabs = [
      createLine('Home', 0.1, 0.95),
      createLine('Cards', 0.45, 0.95),
    ];

    expect(
      await getFirstTitle(
        {targetRect: {x: 0.46, y: 0.91, w: 0.08, h: 0.03}},
        tabs,
      ),
    ).toBe('Tap “Cards”');
  });

  it('names a switch by the text beside it', async () => {
    expect(
      await getFirstTitle({targetRect: {x: 0.8, y: 0.38, w: 0.13, h: 0.04}}, [
        createRowLabel('Freeze card'),
      ]),
    ).toBe('Tap the control next to “Freeze card”');
  });

  it('words a tap on an arrow beside the title as going back', async () => {
    expect(
      await getFirstTitle(
        {targetRect: {x: 0, y: 0.05, w: 0.14, h: 0.05}, isReturn: true},
        [createLine('Billing', 0.13, 0.07)],
        [createLine('Account', 0.04, 0.07)],
      ),
    ).toBe('Go back to “Account”');
  });

  it('corrects a misread label from the title that it opens', async () => {
    expect(
      await getFirstTitle(
        TAP,
        [createRowLabel('APlikeys', 0.1)],
        [createTitle('API keys')],
      ),
    ).toBe('Tap “API keys”');
  });

  it.each([
    ['low-confidence text', createRowLabel('Pie Sag', 0.3)],
    ['stray symbols', createRowLabel('Je{y}ka')],
    ['an amount', createRowLabel('$1,249.99')],
    ['a key of a passcode', createRowLabel('2  ABC')],
    ['a card number', createRowLabel('4242 4242 4242 4242')],
  ])('quotes nothing from %s', async (_, line) => {
    expect(await getFirstTitle(TAP, [line])).toBe('Tap the highlighted area');
  });

  it.each([
    ['maya@example.com', 'Tap the email address'],
    ['+1 415 555 0142', 'Tap the phone number'],
  ])('describes %s by its type', async (text, expectedTitle) => {
    expect(
      await getFirstTitle(TAP, [createRowLabel(text), createFieldText('Work')]),
    ).toBe(expectedTitle);
  });

  it.each([
    ['a custom term', {project: {customTerms: ['falcon']}}],
    [
      'an accepted manual region',
      {
        masks: [
          createMask({
            origin: 'manual',
            patternType: 'manual',
            state: 'accepted',
            rect: ROW,
            matchedText: '',
          }),
        ],
      },
    ],
    [
      'the wrapped end of a token',
      {
        masks: [
          createMask({
            patternType: 'token',
            rect: ROW,
            matchedText: 'sk_live_4eC39HqLyjWDarjt\nFalcon',
          }),
        ],
      },
    ],
  ])('does not quote text that is %s', async (_, fields) => {
    const {steps} = await buildGuide({
      screens: [[createRowLabel('Falcon')], []],
      interactions: [TAP],
      ...fields,
    });

    expect(steps[0].title).toBe('Tap the highlighted area');
  });

  it('highlights the whole row when its ripple was still spreading', async () => {
    const {steps} = await buildGuide({
      screens: [[], []],
      interactions: [{targetRect: {...ROW, x: 0.125, w: 0.875}}],
    });

    expect(steps[0].focusRect).toMatchObject({x: 0, w: 1});
  });

  it('reads sideways content', async () => {
    const turnLine = (line: RecognizedLine) => ({
      ...line,
      rect: rotateRect(line.rect, 270),
      words: line.words.map(word => ({
        ...word,
        rect: rotateRect(word.rect, 270),
      })),
    });

    const {steps} = await buildGuide({
      screens: [
        [createTitle('Account'), createRowLabel('Payment method')].map(
          turnLine,
        ),
        [],
      ],
      interactions: [{targetRect: rotateRect(ROW, 270)}],
      project: {orientationChanges: [{atMs: 0, rotationDegrees: 90}]},
    });

    expect(steps[0].instruction).toBe(
      'On the “Account” screen, tap “Payment method”.',
    );
  });
});

describe('no visible press', () => {
  it('names the row that matches the next title', async () => {
    expect(
      await getFirstTitle(
        UNLOCATED_TAP,
        [createRowLabel('Billing')],
        [createTitle('Billing')],
      ),
    ).toBe('Tap “Billing”');
  });

  it('names the row that matches the heading of a dialog', async () => {
    const screen = [createTitle('Settings'), createRowLabel('Language')];
    const dialog = [
      createLine('Language', 0.2, 0.5, {scale: 1.3}),
      createLine('English', 0.2, 0.56),
    ];

    expect(
      await getFirstTitle(UNLOCATED_TAP, screen, [...screen, ...dialog]),
    ).toBe('Tap “Language”');
  });

  it('moves the stored tap to that row', async () => {
    const {storage, project} = await buildGuide({
      screens: [[createRowLabel('Billing')], [createTitle('Billing')]],
      interactions: [UNLOCATED_TAP],
    });

    expect(storage.interactions.listRecords(project.id)[0].y).toBeCloseTo(0.4);
  });

  it.each([
    ['no row', []],
    ['two rows', [createRowLabel('Billing'), createLine('Billing', 0.08, 0.7)]],
  ])('names only the destination when it matches %s', async (_, lines) => {
    expect(
      await getFirstTitle(UNLOCATED_TAP, lines, [createTitle('Billing')]),
    ).toBe('Open “Billing”');
  });

  it('highlights nothing without evidence', async () => {
    const {steps} = await buildGuide({
      screens: [[createLine('Billing', 0.45, 0.49)], []],
      interactions: [UNLOCATED_TAP],
    });

    expect(steps[0]).toMatchObject({
      title: 'Go to the next view',
      focusRect: FULL_FRAME_RECT,
    });
  });

  it('words a return as going back', async () => {
    expect(
      await getFirstTitle(
        {kind: 'screenChange', isReturn: true},
        [createTitle('Billing')],
        [createTitle('Account')],
      ),
    ).toBe('Go back to “Account”');
  });

  it('words a change of orientation as turning the device', async () => {
    const {steps} = await buildGuide({
      screens: [[], []],
      interactions: [UNLOCATED_TAP],
      project: {orientationChanges: [{atMs: 3100, rotationDegrees: 90}]},
    });

    expect(steps[0].title).toBe('Turn your device');
  });
});

describe('text entry', () => {
  it.each([
    [
      'the label inside the field',
      [createRowLabel('Full name'), createFieldText('As on your card')],
    ],
    ['the placeholder', [createFieldText('Full name')]],
    ['the label above the field', [createLine('Full name', 0.05, 0.355)]],
    [
      'the label above a field with a placeholder',
      [
        createLine('Full name', 0.05, 0.355),
        createFieldText('As on your card'),
      ],
    ],
  ])('takes %s', async (_, lines) => {
    expect(
      await getFirstTitle(TEXT_ENTRY, lines, [createFieldText('Maya Lind')]),
    ).toBe('Enter your details in “Full name”');
  });

  it('takes the placeholder of a composer, not the message above it', async () => {
    expect(
      await getFirstTitle(
        {...TEXT_ENTRY, keyboardRect: {x: 0, y: 0.5, w: 1, h: 0.5}},
        [createLine('See you soon', 0.05, 0.355), createFieldText('Message')],
      ),
    ).toBe('Enter your details in “Message”');
  });

  it('prefers the reading of a placeholder that the caret did not garble', () => {
    const samples = [
      createRowLabel('Search', 0.8),
      createRowLabel('Kearch', 0.6),
    ].map((line, index) => ({
      startMs: 500 * index,
      atMs: 500 * index,
      endMs: 500 * (index + 1),
      lines: [line],
    }));

    expect(findSample(samples, 900, undefined)?.lines).toMatchObject([
      {text: 'Search'},
    ]);
  });

  it('does not quote the value that the field already holds', async () => {
    expect(
      await getFirstTitle(
        {...TEXT_ENTRY, x: 0.16},
        [createFieldText('Maya')],
        [createFieldText('Maya Lind')],
      ),
    ).toBe('Enter your details');
  });

  it('does not quote a typed value that appears again later', async () => {
    const {steps, projectTitle} = await buildGuide({
      screens: [
        [],
        [createFieldText('Maya Lind')],
        [createTitle('Welcome, Maya')],
      ],
      interactions: [TEXT_ENTRY, TAP],
    });

    expect(JSON.stringify([steps, projectTitle])).not.toContain('Maya');
  });
});

describe('scrolls', () => {
  const SCROLL: Partial<Interaction> = {kind: 'scroll', direction: 'down'};
  const invoices = [createRowLabel('Invoices')];

  it.each([
    ['Scroll down to “Invoices”', []],
    ['Scroll down', invoices],
  ])(
    'names the next control only when the scroll reveals it: %s',
    async (expectedTitle, firstScreen) => {
      const {steps} = await buildGuide({
        screens: [firstScreen, invoices, []],
        interactions: [SCROLL, TAP],
      });

      expect(steps[0].title).toBe(expectedTitle);
    },
  );

  it('makes one step of consecutive scrolls in one direction', async () => {
    const {steps} = await buildGuide({
      screens: [[], [], []],
      interactions: [SCROLL, SCROLL],
    });

    expect(steps[0].actionTimesMs).toEqual([3000, 6000]);
  });
});

describe('languages', () => {
  it.each<[LanguageTag, string, string]>([
    ['en-GB', 'Tap “Plan”', 'On the “Konto” screen, tap “Plan”.'],
    [
      'de-DE',
      'Tippe auf „Plan“',
      'Tippe auf dem Bildschirm „Konto“ auf „Plan“.',
    ],
    ['es-ES', 'Toca «Plan»', 'En la pantalla «Konto», toca «Plan».'],
    [
      'fr-FR',
      'Appuyez sur «\u00a0Plan\u00a0»',
      'Sur l’écran «\u00a0Konto\u00a0», appuyez sur «\u00a0Plan\u00a0».',
    ],
    ['it-IT', 'Tocca «Plan»', 'Nella schermata «Konto», tocca «Plan».'],
    ['nl-NL', 'Tik op ‘Plan’', 'Tik in het scherm ‘Konto’ op ‘Plan’.'],
  ])(
    'follows the project language %s',
    async (language, title, instruction) => {
      const {steps} = await buildGuide({
        screens: [[createTitle('Konto'), createRowLabel('Plan')], []],
        interactions: [TAP],
        project: {language},
      });

      expect(steps[0]).toMatchObject({title, instruction});
    },
  );

  it.each(LANGUAGE_TAGS)(
    'shortens a long label to fit every title in %s',
    async language => {
      const label = [
        createLine(
          'Automatically synchronize international subscriptions overnight',
          0.08,
          0.421,
          {scale: 0.3},
        ),
      ];

      const {steps} = await buildGuide({
        screens: [[], label, label, []],
        interactions: [
          {kind: 'scroll', direction: 'up'},
          {targetRect: {x: 0.8, y: 0.4, w: 0.13, h: 0.04}},
          {...TEXT_ENTRY, y: 0.424},
        ],
        project: {language},
      });

      expect(steps.slice(0, 3).map(step => step.title)).toEqual(
        Array(3).fill(expect.stringContaining('international…')),
      );
    },
  );

  it('keeps a label that looks like a template as it is', async () => {
    expect(
      await getFirstTitle(TAP, [createRowLabel('Pay $t(steps.back) & go')]),
    ).toBe('Tap “Pay $t(steps.back) & go”');
  });
});
