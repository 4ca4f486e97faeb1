import {getMaskRectsAt} from '../../services/privacy/review/maskRegions';
import {getArea} from '../../services/video/rects';
import {mergeRanges} from '../../services/video/timeRanges';
import {createTestContext} from '../support/jobs';
import {createCarousel, createList, EMAIL, TITLE} from './scenes';
import {
  createSyntheticVideo,
  interpolateValue,
  scanVideo,
  type Scene,
} from './syntheticVideo';

const DURATION_MS = 3000;

const SCENES: Record<string, Scene> = {
  'a slow scroll': timeMs =>
    createList(interpolateValue(timeMs, [500, 2000], [0, 31]), {4: EMAIL}),
  'a scroll under the header': timeMs =>
    createList(interpolateValue(timeMs, [500, 1500], [0, 70]), {1: EMAIL}),
  'a scroll that stops with half of it clipped': timeMs =>
    createList(interpolateValue(timeMs, [500, 1000], [0, 36.4]), {1: EMAIL}),
  'a fling that passes it': timeMs =>
    createList(interpolateValue(timeMs, [1000, 1700], [0, 790]), {20: EMAIL}),
  'a fling of a third of the list per frame': timeMs =>
    createList(interpolateValue(timeMs, [1000, 1300], [0, 790]), {12: EMAIL}),
  'a scroll that reveals it and turns back': timeMs =>
    createList(
      interpolateValue(timeMs, [1000, 1300], [0, 85]) -
        interpolateValue(timeMs, [1300, 1600], [0, 85]),
      {11: EMAIL},
    ),
  'a push that reveals it': timeMs =>
    createList(0, {4: EMAIL}).map(item => ({
      ...item,
      x: item.x + interpolateValue(timeMs, [1000, 1330], [144, 0]),
    })),
  'a push that covers it': timeMs => {
    const edgeX = interpolateValue(timeMs, [1000, 1400], [144, 0]);
    return [
      ...createList(0, {4: EMAIL}).map(item => ({
        ...item,
        x: item.x - 0.3 * (144 - edgeX),
        clipBox: {x: 0, y: 0, w: edgeX, h: 312},
      })),
      ...createList(490, {}).map(item => ({...item, x: item.x + edgeX})),
    ];
  },
  'a carousel that passes it': timeMs =>
    createCarousel(interpolateValue(timeMs, [1000, 1800], [0, 450]), {
      13: EMAIL,
    }),
  'a slow carousel that passes it': timeMs =>
    createCarousel(interpolateValue(timeMs, [0, 3000], [0, 180]), {9: EMAIL}),
  'a jump without animation': timeMs => [
    TITLE,
    {text: EMAIL, x: 20, y: timeMs < 1500 ? 200 : 117},
  ],
  'a slow fade': timeMs => [
    TITLE,
    {
      text: EMAIL,
      x: 20,
      y: 100,
      opacity: interpolateValue(timeMs, [800, 1800], [0, 1]),
    },
  ],
  'a banner that slides in and out': timeMs => [
    {
      text: EMAIL,
      x: 40,
      y:
        interpolateValue(timeMs, [1000, 1200], [-10, 25]) -
        interpolateValue(timeMs, [1600, 1800], [0, 35]),
    },
  ],
  'a banner during a scroll': timeMs => [
    ...createList(interpolateValue(timeMs, [300, 2800], [0, 150]), {}),
    ...(timeMs >= 1000 && timeMs < 1500 ? [{text: EMAIL, x: 40, y: 28}] : []),
  ],
  'an app that zooms into its icon': timeMs => {
    const scale = interpolateValue(timeMs, [1500, 1700], [1, 0.5]);
    const items = timeMs < 1700 ? createList(0, {4: EMAIL}) : [];
    const backgroundItems = items.flatMap(item =>
      [6, 12, 18].map(offset => ({
        text: 'Quickly browse all the latest entries here',
        x: 4,
        y: item.y + offset,
      })),
    );
    return [...items, ...backgroundItems].map(({text, x, y}) => ({
      text,
      scale,
      x: 120 + (x - 120) * scale,
      y: 260 + (y - 260) * scale,
    }));
  },
};

describe('a suggestion', () => {
  it.each(Object.keys(SCENES))(
    'covers its value on every frame of %s',
    async name => {
      const video = await createSyntheticVideo(DURATION_MS, SCENES[name]);

      const {masks} = await scanVideo(video.job);

      expect(masks).toHaveLength(1);
      expect(video.listExposedTimes(masks, EMAIL)).toEqual([]);
    },
  );

  it.each([90, 180, 270] as const)(
    'follows text that is rotated by %d degrees',
    async rotationDegrees => {
      const video = await createSyntheticVideo(
        DURATION_MS,
        SCENES['a fling that passes it'],
        {orientationChanges: [{atMs: 0, rotationDegrees}]},
      );

      const {masks} = await scanVideo(video.job);

      expect(video.listExposedTimes(masks, EMAIL)).toEqual([]);
    },
  );

  it('stays close to the size of scrolling text', async () => {
    const {job} = await createSyntheticVideo(
      DURATION_MS,
      SCENES['a slow scroll'],
    );
    const textArea = (48 * 5) / (144 * 312);

    const {masks} = await scanVideo(job);

    expect(
      Math.max(...masks[0].track.map(({rect}) => getArea(rect))),
    ).toBeLessThan(2 * textArea);
  });

  it('has a track without gaps over its whole range', async () => {
    const {job} = await createSyntheticVideo(
      DURATION_MS,
      SCENES['a banner that slides in and out'],
    );

    const {
      masks: [{track, startMs, endMs}],
    } = await scanVideo(job);

    expect(mergeRanges(track)).toEqual([{startMs, endMs}]);
  });

  it('has one track entry, padded by 250 ms, for a toast', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, timeMs =>
      timeMs >= 1200 && timeMs < 1500
        ? [TITLE, {text: EMAIL, x: 40, y: 270}]
        : [TITLE],
    );

    const {masks} = await scanVideo(job);

    expect(masks).toMatchObject([{track: [{startMs: 950, endMs: 1750}]}]);
  });

  it('does not pass to a similar number when its own scrolls away', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, timeMs =>
      createList(interpolateValue(timeMs, [500, 1000], [0, 70]), {
        1: '(312) 555-0110',
        5: '(312) 555-0118',
      }),
    );

    const {masks} = await scanVideo(job);

    expect(masks.filter(mask => mask.endMs === DURATION_MS)).toMatchObject([
      {matchedText: '(312) 555-0118'},
    ]);
  });

  it('is made for each appearance, with one valueKey', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, timeMs =>
      timeMs >= 1000 && timeMs < 2000
        ? createList(490, {})
        : createList(0, {4: EMAIL}),
    );

    const {masks} = await scanVideo(job);

    expect(masks).toMatchObject([
      {startMs: 0, endMs: 1250, valueKey: `email:${EMAIL}`},
      {startMs: 1750, endMs: 3000, valueKey: `email:${EMAIL}`},
    ]);
  });

  it.each([0, 90] as const)(
    'covers a value that scrolls back and rests clipped, rotated by %d degrees',
    async rotationDegrees => {
      const video = await createSyntheticVideo(
        DURATION_MS,
        timeMs =>
          createList(
            interpolateValue(timeMs, [300, 800], [0, 100]) -
              interpolateValue(timeMs, [1800, 2300], [0, 64.5]),
            {1: EMAIL},
          ),
        {orientationChanges: [{atMs: 0, rotationDegrees}]},
      );

      const {masks} = await scanVideo(video.job);

      expect(video.listExposedTimes(masks, EMAIL)).toEqual([]);
    },
  );

  it('covers a clipped value when its screen shows again', async () => {
    const video = await createSyntheticVideo(DURATION_MS, timeMs =>
      timeMs >= 1400 && timeMs < 2200
        ? createList(490, {})
        : createList(interpolateValue(timeMs, [300, 800], [0, 35.5]), {
            1: EMAIL,
          }),
    );

    const {masks} = await scanVideo(video.job);

    expect(video.listExposedTimes(masks, EMAIL)).toEqual([]);
  });

  it('has a rect for each line of a wrapped value', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, () => [
      {text: 'Please use DE89 3704 0044', x: 20, y: 100},
      {text: '0532 0130 00 instead.', x: 20, y: 108},
    ]);

    const {masks} = await scanVideo(job);

    expect(masks.map(mask => getMaskRectsAt(mask, 0).length)).toEqual([2]);
  });

  it.each(['acme Fm3Ry7Da2Qe8Hb4Tg6Nh9Ed5', 'maya, lind@example.com'])(
    'covers the first word of the misread value %s',
    async text => {
      const video = await createSyntheticVideo(DURATION_MS, () => [
        {text, x: 20, y: 100},
      ]);

      const {masks} = await scanVideo(video.job);

      expect(video.listExposedTimes(masks, text)).toEqual([]);
    },
  );

  it('covers the last two characters of a token on their own line', async () => {
    const video = await createSyntheticVideo(DURATION_MS, () => [
      {text: 'sk_Fm3Ry7Da2Qe8Hb4Tg6Nh9Ed5', x: 20, y: 100},
      {text: 'ma', x: 20, y: 107},
    ]);

    const {masks} = await scanVideo(video.job);

    expect(video.listExposedTimes(masks, 'ma')).toEqual([]);
  });
});

it('suggests the three values of the canned recording', async () => {
  const {job} = await createTestContext();

  const {masks} = await scanVideo(job);

  expect(masks).toMatchObject([
    {patternType: 'email', startMs: 0, endMs: 3250},
    {patternType: 'phone', startMs: 5750, endMs: 9250},
    {patternType: 'cardNumber', startMs: 8750, endMs: 12250},
  ]);
});
