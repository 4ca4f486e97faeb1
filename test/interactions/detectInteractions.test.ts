import {range} from 'es-toolkit';
import {toNormalizedRect} from '../../services/video/rects';
import {detectInFrames} from './detectInFrames';
import {
  createBox,
  createListScreen,
  createText,
  drawAnimation,
  drawFrame,
  FRAME_SIZE,
  getRowRect,
  LUMA,
  moveShapes,
  turnSideways,
  type Shape,
} from './syntheticFrames';

const FIRST_SCREEN = createListScreen(1);
const SECOND_SCREEN = createListScreen(2);
const FIRST_FRAME = drawFrame(0, FIRST_SCREEN);

function drawTap(atMs: number, before: Shape[], after: Shape[], delayMs = 200) {
  return [
    drawFrame(atMs, [createBox(getRowRect(3)), ...before]),
    drawFrame(atMs + delayMs, after),
  ];
}

function drawScroll(startMs: number, fromPx: number, speedPx: number) {
  return drawAnimation(startMs, 15, step =>
    createListScreen(1, fromPx + speedPx * step),
  );
}

function createSpinner(step: number) {
  return createBox(
    {
      x: 68 + Math.round(5 * Math.cos(step)),
      y: 240 + Math.round(5 * Math.sin(step)),
      w: 5,
      h: 5,
    },
    LUMA.ink,
  );
}

describe('taps', () => {
  it.each([100, 500])(
    'makes one tap of a press and a transition %i ms later',
    async delayMs => {
      const interactions = await detectInFrames([
        FIRST_FRAME,
        ...drawTap(1000, FIRST_SCREEN, SECOND_SCREEN, delayMs),
      ]);

      expect(interactions).toMatchObject([
        {
          kind: 'tap',
          atMs: 1000,
          endMs: 1000 + delayMs,
          targetRect: toNormalizedRect(getRowRect(3), FRAME_SIZE),
        },
      ]);
    },
  );

  it('includes a response that comes a second after the release', async () => {
    const interactions = await detectInFrames([
      FIRST_FRAME,
      ...drawTap(1000, FIRST_SCREEN, FIRST_SCREEN),
      drawFrame(2200, SECOND_SCREEN),
    ]);

    expect(interactions).toMatchObject([{kind: 'tap', endMs: 2200}]);
  });

  it('includes the content that follows a long spinner', async () => {
    const frames = [
      FIRST_FRAME,
      ...drawTap(1000, FIRST_SCREEN, []),
      ...drawAnimation(1500, 165, step => [createSpinner(step)]),
      drawFrame(7000, SECOND_SCREEN),
    ];

    expect(await detectInFrames(frames)).toMatchObject([
      {kind: 'tap', endMs: 7000},
    ]);
  });

  it('keeps two quick taps apart', async () => {
    const frames = [
      FIRST_FRAME,
      ...drawTap(1000, FIRST_SCREEN, SECOND_SCREEN),
      ...drawTap(1500, SECOND_SCREEN, createListScreen(3)),
    ];

    expect(await detectInFrames(frames)).toMatchObject([
      {atMs: 1000},
      {atMs: 1500},
    ]);
  });

  it('finds a switch that changes nothing else', async () => {
    const drawSwitch = (step: number) => [
      createBox(
        {x: 112 + 3 * step, y: 100, w: 10, h: 10},
        LUMA.panel - 10 * step,
      ),
    ];

    const interactions = await detectInFrames([
      drawFrame(0, drawSwitch(0)),
      ...drawAnimation(1000, 4, drawSwitch),
    ]);

    expect(interactions).toMatchObject([
      {kind: 'tap', y: 105 / FRAME_SIZE.height},
    ]);
  });

  it('finds a press while an animation runs elsewhere', async () => {
    const getScreen = (step: number) =>
      step < 60 ? FIRST_SCREEN : [createBox(getRowRect(3)), ...FIRST_SCREEN];
    const frames = [
      ...drawAnimation(0, 64, step => [
        ...getScreen(step),
        createSpinner(step),
      ]),
      drawFrame(2133, SECOND_SCREEN),
    ];

    expect(await detectInFrames(frames)).toMatchObject([
      {kind: 'tap', targetRect: toNormalizedRect(getRowRect(3), FRAME_SIZE)},
    ]);
  });

  it('reports a change of a sparse screen without a press as a tap without a target', async () => {
    const createSparseScreen = (seed: number) => [
      createText(56, 24, 24, seed),
      createText(52, 150, 32, seed),
    ];

    const interactions = await detectInFrames([
      drawFrame(0, createSparseScreen(1)),
      drawFrame(1000, createSparseScreen(2)),
    ]);

    expect(interactions).toMatchObject([{kind: 'tap', targetRect: undefined}]);
  });
});

describe('scrolls and gestures', () => {
  it.each([
    ['down', 0, 6],
    ['up', 200, -6],
  ])('finds a scroll %s', async (direction, fromPx, speedPx) => {
    const interactions = await detectInFrames([
      drawFrame(0, createListScreen(1, fromPx)),
      ...drawScroll(1000, fromPx, speedPx),
    ]);

    expect(interactions).toMatchObject([
      {kind: 'scroll', atMs: 1000, direction},
    ]);
  });

  it.each([
    [1900, 1],
    [4000, 2],
  ])(
    'with a second flick at %i ms finds %i scrolls',
    async (secondFlickMs, expectedCount) => {
      expect(
        await detectInFrames([
          FIRST_FRAME,
          ...drawScroll(1000, 0, 6),
          ...drawScroll(secondFlickMs, 90, 6),
        ]),
      ).toHaveLength(expectedCount);
    },
  );

  it('finds a scroll whose only wide row leaves the view', async () => {
    const rows = range(20).map(index =>
      createText(12, 50 + 24 * index, index === 0 ? 120 : 40, index + 1),
    );

    const interactions = await detectInFrames([
      drawFrame(0, rows),
      ...drawAnimation(1000, 20, step => moveShapes(rows, 0, -7 * step)),
    ]);

    expect(interactions).toMatchObject([{kind: 'scroll', direction: 'down'}]);
  });

  it('finds a swipe in a carousel', async () => {
    const cards = range(4).map(index =>
      createText(0, 100 + 12 * index, 400, index + 1),
    );

    const interactions = await detectInFrames([
      drawFrame(0, cards),
      ...drawAnimation(1000, 20, step => moveShapes(cards, -5 * step, 0)),
    ]);

    expect(interactions).toMatchObject([{kind: 'scroll', direction: 'right'}]);
  });

  it('reports a back swipe as a screen change that returns', async () => {
    const page = [
      createBox({x: 0, y: 0, w: 144, h: 312}, LUMA.page),
      ...SECOND_SCREEN,
    ];
    const swipe = drawAnimation(3000, 18, step => [
      ...FIRST_SCREEN,
      ...moveShapes(page, 8 * step, 0),
    ]);

    const interactions = await detectInFrames([
      FIRST_FRAME,
      ...drawTap(1000, FIRST_SCREEN, SECOND_SCREEN),
      ...swipe,
    ]);

    expect(interactions[1]).toMatchObject({
      kind: 'screenChange',
      isReturn: true,
    });
  });
});

describe('changes that the user did not cause', () => {
  it.each<[string, number, (step: number) => Shape[]]>([
    ['a spinner', 60, step => [...FIRST_SCREEN, createSpinner(step)]],
    [
      'a toast',
      4,
      step => [
        ...FIRST_SCREEN,
        createBox({x: 20, y: 256, w: 104, h: 20}, LUMA.page - 20 * step),
      ],
    ],
    [
      'a banner',
      5,
      step => [
        ...FIRST_SCREEN,
        createBox({x: 4, y: 9 * step - 28, w: 136, h: 28}, LUMA.panel),
      ],
    ],
    [
      'a new message',
      1,
      () => [
        ...FIRST_SCREEN,
        createBox({x: 8, y: 150, w: 90, h: 24}, LUMA.panel),
      ],
    ],
    ['a list that jumps', 1, () => createListScreen(1, 30)],
    ['a bounce', 8, step => createListScreen(1, step)],
  ])('ignores %s', async (_, frameCount, getShapes) => {
    expect(
      await detectInFrames([
        FIRST_FRAME,
        ...drawAnimation(1000, frameCount, getShapes),
      ]),
    ).toEqual([]);
  });

  it('finds nothing in a static video', async () => {
    expect(await detectInFrames([FIRST_FRAME])).toEqual([]);
  });
});

describe('sideways content', () => {
  const projectFields = {
    orientationChanges: [{atMs: 0, rotationDegrees: 90 as const}],
  };

  it('gives the direction of a scroll as the user saw it', async () => {
    const frames = [FIRST_FRAME, ...drawScroll(1000, 0, 6)].map(turnSideways);

    expect(await detectInFrames(frames, projectFields)).toMatchObject([
      {kind: 'scroll', direction: 'down'},
    ]);
  });

  it('gives the position of a tap in frame coordinates', async () => {
    const frames = [
      FIRST_FRAME,
      ...drawTap(1000, FIRST_SCREEN, SECOND_SCREEN),
    ].map(turnSideways);

    const [tap] = await detectInFrames(frames, projectFields);

    expect(tap.x).toBeCloseTo(128 / FRAME_SIZE.height);
  });
});

it('passes every frame on, with no change for the first', async () => {
  const onFrame = jest.fn();

  await detectInFrames(
    [FIRST_FRAME, ...drawTap(1000, FIRST_SCREEN, SECOND_SCREEN)],
    {},
    {onFrame},
  );

  expect(
    onFrame.mock.calls.map(([frame, change]) => [
      frame.atMs,
      change !== undefined,
    ]),
  ).toEqual([
    [0, false],
    [1000, true],
    [1200, true],
  ]);
});
