import type {AppPage} from '../../dev/browser';
import {defineBrowserTest, dragElement} from './harness';
import {
  dragBetween,
  getBox,
  readProject,
  SAMPLE_PROJECT,
  waitUntilClose,
} from './playerHelpers';

/** The filmstrip's width on the 390 pt phone. */
const TIMELINE_WIDTH_PT = 342;

async function openDetail({page, openProject}: AppPage) {
  await openProject();
  await page
    .getByRole('button', {name: 'Play', exact: true, disabled: false})
    .waitFor();
}

function readVideoTime({page}: AppPage) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    timeMs: video.currentTime * 1000,
  }));
}

defineBrowserTest(
  'dragging along the seek bar seeks the video',
  SAMPLE_PROJECT,
  async app => {
    await openDetail(app);
    const {x, y, width} = await getBox(app.page.getByRole('slider'));

    await dragBetween(
      app.page,
      {x: x + 20, y: y + 22},
      {x: x + width / 2, y: y + 22},
    );

    await waitUntilClose(
      () => readVideoTime(app),
      {timeMs: readProject(app).durationMs / 2},
      200,
    );
  },
);

defineBrowserTest(
  'dragging the trim handles stores the trim',
  SAMPLE_PROJECT,
  async app => {
    const {durationMs} = readProject(app);
    await openDetail(app);
    await app.pressButton('Project options');
    await app.pressButton(/Trim recording/);
    await app.page.getByLabel('Trim start').hover();

    await dragElement(app.page.getByLabel('Trim start'), {
      x: TIMELINE_WIDTH_PT / 3,
    });
    await dragElement(app.page.getByLabel('Trim end'), {
      x: -TIMELINE_WIDTH_PT / 6,
    });

    await waitUntilClose(
      () => readProject(app).trimRange,
      {startMs: durationMs / 3, endMs: (durationMs * 5) / 6},
      100,
    );
  },
);

defineBrowserTest(
  'playback stops on the last frame of the trim',
  {
    ...SAMPLE_PROJECT,
    prepareData: ({services, projectIds}) =>
      services.projects.setTrimRange(projectIds[0], {
        startMs: 2000,
        endMs: 3000,
      }),
  },
  async app => {
    await openDetail(app);

    await app.pressButton('Play');

    await waitUntilClose(() => readVideoTime(app), {timeMs: 2966}, 1);
    await app.page.getByLabel('Play', {exact: true}).waitFor();
  },
);
