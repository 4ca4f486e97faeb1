import {compact, range} from 'es-toolkit';
import {createAnimationTracker} from '../../services/interactions/animationTracker';
import {createBurstTracker} from '../../services/interactions/burstTracker';
import {createCaretTracker} from '../../services/interactions/caretTracker';
import {findChangeOrigin} from '../../services/interactions/changeOrigin';
import {findFieldBounds} from '../../services/interactions/fieldBounds';
import {createKeyframeFilter} from '../../services/interactions/keyframeFilter';
import {findPress} from '../../services/interactions/press';
import {createScreenHistory} from '../../services/interactions/screenHistory';
import {getSignature} from '../../services/interactions/screenSignature';
import {findTranslation} from '../../services/interactions/translation';
import {createViewport} from '../../services/interactions/viewport';
import type {Frame} from '../../services/interfaces';
import {
  containsPoint,
  getCenter,
  toNormalizedRect,
} from '../../services/video/rects';
import {
  createBox,
  createListScreen,
  drawAnimation,
  drawFrame,
  FRAME_SIZE,
  getActivities,
  getRowRect,
  LUMA,
  moveShapes,
} from './syntheticFrames';

const BLANK_FRAME = drawFrame(0, []);
const LIST_FRAME = drawFrame(0, createListScreen(1));

describe('frame activity', () => {
  it.each([
    ['the clock', {x: 12, y: 4, w: 16, h: 6}],
    ['a scrollbar', {x: 141, y: 80, w: 2, h: 90}],
    ['a progress bar', {x: 0, y: 41, w: 100, h: 2}],
    ['a speck', {x: 60, y: 100, w: 2, h: 2}],
  ])('leaves out %s', (_, rect) => {
    const [activity] = getActivities([
      BLANK_FRAME,
      drawFrame(33, [createBox(rect, LUMA.ink)]),
    ]);

    expect(activity.patches).toEqual([]);
  });

  it('measures a small change to the pixel', () => {
    const caretRect = {x: 13, y: 50, w: 1, h: 9};

    const [activity] = getActivities([
      BLANK_FRAME,
      drawFrame(33, [createBox(caretRect, LUMA.ink)]),
    ]);

    expect(activity.patches).toMatchObject([{rect: caretRect}]);
  });
});

describe('keyframe filter', () => {
  const drawEdges = (step: number) =>
    range(6).map(index =>
      createBox(
        {x: 12, y: 48 + index * 24, w: 30, h: 6},
        LUMA.page - 10 * step,
      ),
    );

  it('keeps only the touch among the edges that a keyframe redraws', () => {
    const touchRect = {x: 100, y: 250, w: 9, h: 9};
    const activities = getActivities([
      BLANK_FRAME,
      drawFrame(1000, [...drawEdges(1), createBox(touchRect, LUMA.panel)]),
    ]);

    expect(activities.map(createKeyframeFilter())[0].patches).toMatchObject([
      {rect: touchRect},
    ]);
  });

  it('keeps the later steps of a fade', () => {
    const activities = getActivities([
      BLANK_FRAME,
      ...drawAnimation(1000, 2, drawEdges),
    ]);

    expect(activities.map(createKeyframeFilter())[1].patches).toHaveLength(6);
  });
});

describe('animation tracker', () => {
  const drawPulse = (step: number) => [
    createBox({x: 60, y: 140, w: 12, h: 12}, step % 2 ? LUMA.ink : LUMA.panel),
  ];

  it.each([
    [10, 1],
    [30, 0],
  ])(
    'after %i frames at one position leaves %i patches',
    (frameCount, expectedCount) => {
      const activities = getActivities([
        BLANK_FRAME,
        ...drawAnimation(1000, frameCount, drawPulse),
      ]);

      expect(
        activities.map(createAnimationTracker().removeAnimations).at(-1)
          ?.patches,
      ).toHaveLength(expectedCount);
    },
  );
});

describe('caret tracker', () => {
  function trackLines(frames: Frame[]) {
    const tracker = createCaretTracker();
    getActivities([BLANK_FRAME, ...frames]).forEach(tracker.addActivity);
    return tracker.getTextLines();
  }
  const caret = createBox({x: 13, y: 50, w: 1, h: 9}, LUMA.ink);

  it('counts blinks as no edit', () => {
    expect(
      trackLines([
        drawFrame(500, [caret]),
        drawFrame(1000, []),
        drawFrame(1500, [caret]),
      ]),
    ).toMatchObject([{blinkCount: 3, editTimesMs: []}]);
  });

  it('reports no line for a single thin change', () => {
    expect(trackLines([drawFrame(500, [caret])])).toEqual([]);
  });
});

describe('burst tracker', () => {
  function listBurstTimes(frames: Frame[]) {
    const tracker = createBurstTracker();
    const bursts = getActivities(frames).map((activity, index) =>
      tracker.addFrame(frames[index], frames[index + 1], activity),
    );
    return compact([...bursts, tracker.endBurst()]).map(burst => [
      burst.firstFrame.atMs,
      burst.lastFrame.atMs,
    ]);
  }
  const drawPanel = (h: number) => [
    createBox({x: 0, y: 40, w: 144, h}, LUMA.panel),
  ];

  it('spans dropped frames and ends at a pause', () => {
    const frames = [1000, 1100, 1400].map((atMs, index) =>
      drawFrame(atMs, drawPanel(20 * (index + 1))),
    );

    expect(listBurstTimes([BLANK_FRAME, ...frames])).toEqual([
      [1000, 1100],
      [1400, 1400],
    ]);
  });

  it('splits where a new transition starts while the last one settles', () => {
    const heights = [120, 136, 152, 0];

    expect(
      listBurstTimes([
        BLANK_FRAME,
        ...drawAnimation(1000, 4, step => drawPanel(heights[step - 1])),
      ]),
    ).toEqual([
      [1000, 1066],
      [1100, 1100],
    ]);
  });

  it('limits the length of a burst that never ends', () => {
    expect(
      listBurstTimes([
        BLANK_FRAME,
        ...drawAnimation(1000, 200, step => drawPanel((step % 2) * 20)),
      ]),
    ).toHaveLength(2);
  });
});

describe('press', () => {
  it('follows a ripple from the finger to the edges of the row', () => {
    const ripple = drawAnimation(1000, 3, step => [
      createBox({...getRowRect(2), x: 72 - 20 * step, w: 40 * step}),
    ]);

    expect(findPress(getActivities([BLANK_FRAME, ...ripple]))).toMatchObject({
      contactRect: {x: 52, w: 40},
      rect: {x: 12, w: 120},
      isAlone: true,
    });
  });

  it('does not grow into the dialog that its button closes', () => {
    const buttonRect = {x: 24, y: 160, w: 96, h: 16};
    const dialog = createBox({x: 16, y: 112, w: 112, h: 72}, LUMA.panel);
    const frames = [
      drawFrame(0, [dialog]),
      drawFrame(1000, [dialog, createBox(buttonRect, LUMA.ink)]),
      drawFrame(1100, []),
    ];

    expect(findPress(getActivities(frames))).toMatchObject({
      rect: buttonRect,
      isAlone: false,
    });
  });

  it('is absent when the whole screen changes at once', () => {
    expect(
      findPress(
        getActivities([LIST_FRAME, drawFrame(1000, createListScreen(2))]),
      ),
    ).toBeUndefined();
  });
});

describe('translation', () => {
  it('sums a scroll inside fixed bounds', () => {
    const frames = drawAnimation(1000, 10, step =>
      createListScreen(1, 5 * step),
    );

    expect(
      findTranslation(getActivities([LIST_FRAME, ...frames])),
    ).toMatchObject({dx: 0, dy: -50, hasFixedBounds: true});
  });

  it('finds that the bounds of a rising sheet grow', () => {
    const frames = drawAnimation(1000, 10, step =>
      moveShapes(createListScreen(1), 0, 260 - 17 * step),
    );

    expect(findTranslation(getActivities(frames))).toMatchObject({
      hasFixedBounds: false,
    });
  });
});

it('locates new content against a background that shifts slightly', () => {
  const cardRect = {x: 76, y: 200, w: 56, h: 56};
  const frame = drawFrame(33, [
    ...moveShapes(createListScreen(1), 0, 2),
    createBox(cardRect, LUMA.panel),
    createBox(cardRect, 1),
  ]);

  const origin = findChangeOrigin(LIST_FRAME, frame);

  expect(
    origin &&
      containsPoint(
        toNormalizedRect(cardRect, FRAME_SIZE),
        getCenter(origin.rect),
      ),
  ).toBe(true);
});

it('counts going back as a return, and opening the same screen again as none', () => {
  const [list, detail] = [1, 2].map(seed =>
    getSignature(drawFrame(0, createListScreen(seed))),
  );
  const recordTransition = createScreenHistory();

  expect([
    recordTransition(list, detail),
    recordTransition(detail, list),
    recordTransition(list, detail),
  ]).toEqual([false, true, false]);
});

it('extends a caret to the edges of its field', () => {
  const frame = drawFrame(0, [createBox({x: 10, y: 60, w: 120, h: 22})]);

  expect(
    findFieldBounds(frame, createViewport(frame, 0), {
      x: 13,
      y: 68,
      w: 1,
      h: 9,
    }),
  ).toEqual({x: 10, y: 59, w: 120, h: 23});
});
