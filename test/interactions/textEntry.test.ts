import {range} from 'es-toolkit';
import type {Rect} from '../../models';
import {toPixelRect} from '../../services/video/rects';
import {detectInFrames} from './detectInFrames';
import {
  createBox,
  createListScreen,
  createText,
  drawFrame,
  FRAME_SIZE,
  LUMA,
  type Shape,
} from './syntheticFrames';

const FIRST_FIELD = {x: 10, y: 60, w: 120, h: 22};
const SECOND_FIELD = {x: 10, y: 96, w: 120, h: 22};
const FORM = [createBox(FIRST_FIELD), createBox(SECOND_FIELD)];
const CHARACTER_WIDTH_PX = 4;

function createValue(field: Rect, characterCount: number) {
  return createText(
    field.x + 3,
    field.y + 9,
    characterCount * CHARACTER_WIDTH_PX,
  );
}

function createCaret(field: Rect, characterCount: number) {
  return createBox(
    {
      x: field.x + 3 + characterCount * CHARACTER_WIDTH_PX,
      y: field.y + 7,
      w: 1,
      h: 9,
    },
    LUMA.ink,
  );
}

function createKey(keyIndex: number) {
  return createBox(
    {
      x: 4 + ((keyIndex * 47) % 110),
      y: 220 + (keyIndex % 3) * 24,
      w: 16,
      h: 20,
    },
    LUMA.panel,
  );
}

function drawBlinks(startMs: number, background: Shape[], caret: Shape) {
  return range(3).map(index =>
    drawFrame(
      startMs + 500 * index,
      index % 2 ? background : [...background, caret],
    ),
  );
}

function drawTyping({
  startMs = 2000,
  field = FIRST_FIELD,
  background = FORM,
  keyCount = 8,
  intervalMs = 200,
  hasKeys = true,
} = {}) {
  return range(keyCount).flatMap(index => {
    const shapes = [
      ...background,
      createValue(field, index + 1),
      createCaret(field, index + 1),
    ];
    const atMs = startMs + index * intervalMs;
    return hasKeys
      ? [
          drawFrame(atMs, [...shapes, createKey(index)]),
          drawFrame(atMs + 100, shapes),
        ]
      : [drawFrame(atMs, shapes)];
  });
}

const FOCUSED_FRAMES = [
  drawFrame(0, FORM),
  ...drawBlinks(500, FORM, createCaret(FIRST_FIELD, 0)),
];
const FILLED_FORM = [...FORM, createValue(FIRST_FIELD, 8)];

it('finds nothing in a blinking caret', async () => {
  expect(await detectInFrames(FOCUSED_FRAMES)).toEqual([]);
});

it.each([200, 1500])(
  'makes one entry of keys that are %i ms apart',
  async intervalMs => {
    const interactions = await detectInFrames([
      ...FOCUSED_FRAMES,
      ...drawTyping({intervalMs}),
    ]);

    expect(interactions).toMatchObject([
      {kind: 'textEntry', atMs: 2000, endMs: 2000 + 7 * intervalMs + 100},
    ]);
  },
);

it('finds typing that starts before the caret has blinked', async () => {
  expect(
    await detectInFrames([drawFrame(0, FORM), ...drawTyping()]),
  ).toMatchObject([{kind: 'textEntry', atMs: 2000}]);
});

it('continues an entry after a long pause', async () => {
  const typing = drawTyping();
  const background = [...FORM, createValue(FIRST_FIELD, 4)];
  const pause = range(40).map(index =>
    drawFrame(
      3000 + 500 * index,
      index % 2 ? [...background, createCaret(FIRST_FIELD, 4)] : background,
    ),
  );
  const laterKeys = typing
    .slice(8)
    .map(frame => ({...frame, atMs: frame.atMs + 20000}));

  const interactions = await detectInFrames([
    ...FOCUSED_FRAMES,
    ...typing.slice(0, 8),
    ...pause,
    ...laterKeys,
  ]);

  expect(interactions).toMatchObject([
    {kind: 'textEntry', atMs: 2000, endMs: 23500},
  ]);
});

it('fits targetRect to the field', async () => {
  const [{targetRect}] = await detectInFrames([
    ...FOCUSED_FRAMES,
    ...drawTyping(),
  ]);

  expect(targetRect && toPixelRect(targetRect, FRAME_SIZE)).toEqual({
    x: 10,
    y: 59,
    w: 120,
    h: 23,
  });
});

it('covers every key with keyboardRect', async () => {
  const [{keyboardRect}] = await detectInFrames([
    ...FOCUSED_FRAMES,
    ...drawTyping(),
  ]);

  expect(keyboardRect && toPixelRect(keyboardRect, FRAME_SIZE)).toEqual({
    x: 0,
    y: 209,
    w: 144,
    h: 103,
  });
});

it('covers the key popups of a tall keyboard with keyboardRect', async () => {
  const popupTopPx = 144;
  const typing = range(4).flatMap(index => {
    const shapes = [
      ...FORM,
      createValue(FIRST_FIELD, index + 1),
      createCaret(FIRST_FIELD, index + 1),
    ];
    const keyWithPopup = createBox(
      {x: 10 + 30 * index, y: popupTopPx, w: 16, h: 44},
      LUMA.panel,
    );
    return [
      drawFrame(2000 + 300 * index, [...shapes, keyWithPopup]),
      drawFrame(2100 + 300 * index, shapes),
    ];
  });

  const [{keyboardRect}] = await detectInFrames([...FOCUSED_FRAMES, ...typing]);

  expect(keyboardRect?.y).toBeCloseTo(popupTopPx / FRAME_SIZE.height);
});

it.each([100, 200, 600])(
  'finds typing without visible keys, %i ms apart',
  async intervalMs => {
    const interactions = await detectInFrames([
      ...FOCUSED_FRAMES,
      ...drawTyping({hasKeys: false, keyCount: 20, intervalMs}),
    ]);

    expect(interactions).toMatchObject([
      {
        kind: 'textEntry',
        atMs: 2000,
        endMs: 2000 + 19 * intervalMs,
        keyboardRect: undefined,
      },
    ]);
  },
);

it('finds a passcode, which has dots and no caret', async () => {
  const frames = range(4).flatMap(index => {
    const dots = range(index + 1).map(dotIndex =>
      createBox({x: 48 + 14 * dotIndex, y: 70, w: 5, h: 5}, LUMA.ink),
    );
    return [
      drawFrame(2000 + 400 * index, [...dots, createKey(index)]),
      drawFrame(2100 + 400 * index, dots),
    ];
  });

  expect(await detectInFrames([drawFrame(0, []), ...frames])).toMatchObject([
    {kind: 'textEntry', atMs: 2000},
  ]);
});

it('makes one entry per field', async () => {
  const frames = [
    ...FOCUSED_FRAMES,
    ...drawTyping(),
    ...drawTyping({
      startMs: 4500,
      field: SECOND_FIELD,
      background: FILLED_FORM,
    }),
  ];

  expect(await detectInFrames(frames)).toMatchObject([
    {kind: 'textEntry', atMs: 2000},
    {kind: 'textEntry', atMs: 4500},
  ]);
});

it('locates a tap that moves the focus in the field that gets it', async () => {
  const refocusedForm = [createBox(FIRST_FIELD), createBox(SECOND_FIELD, 90)];
  const frames = [
    drawFrame(0, [createBox(FIRST_FIELD, 90), createBox(SECOND_FIELD)]),
    drawFrame(1000, refocusedForm),
    ...drawBlinks(1500, refocusedForm, createCaret(SECOND_FIELD, 0)),
  ];

  const [tap] = await detectInFrames(frames);

  expect(tap.y * FRAME_SIZE.height).toBeCloseTo(106.5);
});

it('reports a move of the focus between underlined fields as a tap', async () => {
  const createUnderline = ({x, y, w, h}: Rect) =>
    createBox({x, y: y + h - 4, w, h: 1}, LUMA.ink);
  const createLabel = ({x, y}: Rect) => createText(x + 3, y, 40, 2);
  const refocusedForm = [...FILLED_FORM, createUnderline(SECOND_FIELD)];
  const frames = [
    drawFrame(0, [...FORM, createLabel(FIRST_FIELD)]),
    ...drawBlinks(
      500,
      [...FORM, createLabel(FIRST_FIELD)],
      createCaret(FIRST_FIELD, 0),
    ),
    ...drawTyping({background: [...FORM, createLabel(FIRST_FIELD)]}),
    ...drawBlinks(4500, refocusedForm, createCaret(SECOND_FIELD, 0)),
    drawFrame(6000, refocusedForm),
  ];

  expect(await detectInFrames(frames)).toMatchObject([
    {kind: 'textEntry', endMs: 3500},
    {kind: 'tap', atMs: 4500},
  ]);
});

it('reports Done on the keyboard as a tap', async () => {
  const typing = drawTyping();
  const done = [
    drawFrame(4200, [
      ...FILLED_FORM,
      createCaret(FIRST_FIELD, 8),
      createKey(2),
    ]),
    drawFrame(4300, createListScreen(1)),
  ];

  expect(
    await detectInFrames([...FOCUSED_FRAMES, ...typing, ...done]),
  ).toMatchObject([
    {kind: 'textEntry', endMs: 3500},
    {kind: 'tap', atMs: 4200},
  ]);
});

it('ends before a transition that the last key triggers', async () => {
  const frames = [
    ...FOCUSED_FRAMES,
    ...drawTyping(),
    drawFrame(3566, createListScreen(1)),
  ];

  expect(await detectInFrames(frames)).toMatchObject([
    {kind: 'textEntry', endMs: 3500},
  ]);
});
