import {FULL_FRAME_RECT, type RecognizedLine} from '../../models';
import {rotateRect} from '../../services/video/rotation';
import {createMask} from '../support/records';
import {buildGuide, createLine, createTitle} from './buildGuide';
import {
  createFieldText,
  createRowLabel,
  getFirstTitle,
  ROW,
  TAP,
  UNLOCATED_TAP,
} from './titleFixtures';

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
