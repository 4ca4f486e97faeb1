import {LANGUAGE_TAGS, type Interaction, type LanguageTag} from '../../models';
import {findSample} from '../../services/guide/build/sampleLookup';
import {buildGuide, createLine, createTitle} from './buildGuide';
import {
  createFieldText,
  createRowLabel,
  getFirstTitle,
  TAP,
  TEXT_ENTRY,
} from './titleFixtures';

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
