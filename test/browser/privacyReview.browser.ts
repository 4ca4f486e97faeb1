import assert from 'node:assert/strict';
import {range} from 'es-toolkit';
import type {AppPage, AppSetup} from '../../dev/browser';
import type {Point} from '../../models';
import {getCenter} from '../../services/video/rects';
import {createMask} from '../support/records';
import {defineBrowserTest, dragElement} from './harness';
import {
  dragBetween,
  getBox,
  readMasks,
  readProject,
  SAMPLE_PROJECT,
  waitUntilClose,
} from './playerHelpers';

const PHONE_WIDTH_PT = 390;

const MASK_RECT = {x: 0.2, y: 0.3, w: 0.4, h: 0.1};

/** About 1 pt of the unzoomed frame's width. */
const RECT_TOLERANCE = 0.01;

/** Longer than the zoom and sheet animations. */
const SETTLE_DURATION_MS = 600;

const ONE_MASK: AppSetup = {
  ...SAMPLE_PROJECT,
  prepareData: ({services, projectIds: [projectId]}) =>
    services.storage.masks.saveRecords(projectId, [
      createMask({projectId, rect: MASK_RECT, startMs: 0, endMs: 5000}),
    ]),
};

async function openReview({page, openProject, pressButton}: AppPage) {
  await openProject();
  await pressButton(/Privacy review/);
  await page.getByTestId('mask-suggested').waitFor();
}

async function selectMask(app: AppPage) {
  await openReview(app);
  const {x, y} = await toPagePoint(app, getCenter(MASK_RECT));
  await app.page.mouse.click(x, y);
  await app.page.getByLabel('Selected mask').hover();
}

async function zoomIn({page, pressButton}: AppPage) {
  await pressButton('Zoom in');
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

function getVideoBox({page}: AppPage) {
  return getBox(page.locator('video').last());
}

async function toPagePoint(app: AppPage, framePoint: Point) {
  const {x, y, width, height} = await getVideoBox(app);
  return {x: x + framePoint.x * width, y: y + framePoint.y * height};
}

async function dragOnVideo(app: AppPage, start: Point, end: Point) {
  await dragBetween(
    app.page,
    await toPagePoint(app, start),
    await toPagePoint(app, end),
  );
}

/** Returns the drawn overlay, normalized to the drawn video. */
async function measureOverlay(app: AppPage) {
  const video = await getVideoBox(app);
  const overlay = await getBox(app.page.getByTestId('mask-suggested'));
  return {
    x: (overlay.x - video.x) / video.width,
    y: (overlay.y - video.y) / video.height,
    w: overlay.width / video.width,
    h: overlay.height / video.height,
  };
}

async function pinchOpen({page}: AppPage, {x, y}: Point) {
  const session = await page.context().newCDPSession(page);
  for (const index of range(12)) {
    const radius = 15 + index * 6;
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {x: x - radius, y},
        {x: x + radius, y},
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

for (const variantName of ['phone-light', 'tablet'] as const) {
  defineBrowserTest(
    `an overlay matches the letterboxed video in ${variantName}`,
    {...ONE_MASK, variantName},
    async app => {
      await openReview(app);

      await waitUntilClose(() => measureOverlay(app), MASK_RECT, 0.002);
    },
  );
}

defineBrowserTest(
  'an overlay matches the zoomed and panned video',
  ONE_MASK,
  async app => {
    await openReview(app);
    await zoomIn(app);
    const zoomedBox = await getVideoBox(app);

    await dragOnVideo(app, {x: 0.8, y: 0.45}, {x: 0.8, y: 0.65});

    assert((await getVideoBox(app)).y > zoomedBox.y);
    await waitUntilClose(() => measureOverlay(app), MASK_RECT, 0.002);
  },
);

defineBrowserTest(
  'a pinch on the selected mask zooms without moving it',
  ONE_MASK,
  async app => {
    await selectMask(app);

    await pinchOpen(app, await toPagePoint(app, getCenter(MASK_RECT)));

    await app.page.getByLabel('Zoom out').waitFor();
    await waitUntilClose(() => measureOverlay(app), MASK_RECT, 0.002);
  },
);

defineBrowserTest(
  'scrubbing past the end of a mask removes its overlay',
  ONE_MASK,
  async app => {
    await openReview(app);

    await dragElement(
      app.page.getByRole('slider', {name: 'Playback position'}),
      {x: 60},
    );

    await app.page.getByTestId('mask-suggested').waitFor({state: 'detached'});
  },
);

defineBrowserTest(
  'tapping an overlay opens its options',
  ONE_MASK,
  async app => {
    await openReview(app);
    const {x, y} = await toPagePoint(app, getCenter(MASK_RECT));

    await app.page.mouse.click(x, y);

    await app.page.getByRole('radio', {name: 'Blur'}).waitFor();
  },
);

defineBrowserTest(
  'selecting a suggestion on a phone zooms the frame to the full width',
  ONE_MASK,
  async app => {
    await openReview(app);

    await app.pressButton(/E-mail/);

    await waitUntilClose(
      () => getBox(app.page.getByLabel('Selected mask')),
      {x: MASK_RECT.x * PHONE_WIDTH_PT, width: MASK_RECT.w * PHONE_WIDTH_PT},
      2,
    );
  },
);

defineBrowserTest('dragging a mask moves it', ONE_MASK, async app => {
  await selectMask(app);

  await dragOnVideo(app, {x: 0.4, y: 0.35}, {x: 0.6, y: 0.65});

  await waitUntilClose(
    () => readMasks(app)[0].rect,
    {...MASK_RECT, x: 0.4, y: 0.6},
    RECT_TOLERANCE,
  );
});

defineBrowserTest(
  'dragging a corner of a zoomed mask resizes it',
  ONE_MASK,
  async app => {
    await selectMask(app);
    await zoomIn(app);

    await dragOnVideo(app, {x: 0.6, y: 0.4}, {x: 0.66, y: 0.44});

    await waitUntilClose(
      () => readMasks(app)[0].rect,
      {...MASK_RECT, w: 0.46, h: 0.14},
      RECT_TOLERANCE,
    );
  },
);

defineBrowserTest(
  'dragging the end handle extends a mask to the end of the recording',
  ONE_MASK,
  async app => {
    await selectMask(app);

    await dragElement(app.page.getByLabel('Mask end'), {x: 290});

    await waitUntilClose(
      () => readMasks(app)[0],
      {startMs: 0, endMs: readProject(app).durationMs},
      0,
    );
  },
);

defineBrowserTest('drawing on the video adds a region', ONE_MASK, async app => {
  await openReview(app);
  await app.pressButton('Add region');
  await app.page.waitForTimeout(SETTLE_DURATION_MS);

  await dragOnVideo(app, {x: 0.9, y: 0.8}, {x: 0.1, y: 0.6});

  await waitUntilClose(
    () => readMasks(app)[1]?.rect,
    {x: 0.1, y: 0.6, w: 0.8, h: 0.2},
    RECT_TOLERANCE,
  );
});
