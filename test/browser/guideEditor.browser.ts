import assert from 'node:assert/strict';
import {range} from 'es-toolkit';
import type {Page} from 'playwright-core';
import type {AppPage, AppSetup} from '../../dev/browser';
import {defineBrowserTest, dragElement} from './harness';

const LONG_PRESS_MS = 900;

/** A project whose steps are titled "Page 1", "Page 2" and so on. */
function createGuideSetup(stepCount: number): AppSetup {
  return {
    sampleNames: ['shop-checkout-android'],
    prepareData({services: {storage}, projectIds: [projectId]}) {
      const [step] = storage.steps.listRecords(projectId);
      storage.steps.saveRecords(
        projectId,
        range(stepCount).map(order => ({
          ...step,
          id: `step${order}`,
          order,
          title: `Page ${order + 1}`,
          focusRect: {x: 0.2, y: 0.2, w: 0.6, h: 0.2},
        })),
      );
    },
  };
}

const GUIDE = createGuideSetup(6);

async function openGuide({page, openProject}: AppPage) {
  await openProject();
  await page.getByText('Guide', {exact: true}).click();
}

function getStep(page: Page, number: number, title: string) {
  return page.getByRole('button', {name: `Step ${number}, ${title},`});
}

defineBrowserTest(
  'dragging a card by its handle reorders the list',
  GUIDE,
  async app => {
    const {page} = app;
    await openGuide(app);

    await dragElement(page.getByTestId('step-handle').first(), {y: 320});

    await getStep(page, 3, 'Page 1').waitFor();
    await getStep(page, 1, 'Page 2').waitFor();
  },
);

defineBrowserTest('a long press picks a card up anywhere', GUIDE, async app => {
  const {page} = app;
  await openGuide(app);

  await dragElement(getStep(page, 3, 'Page 3'), {
    y: -160,
    holdMs: LONG_PRESS_MS,
  });

  await getStep(page, 2, 'Page 3').waitFor();
});

defineBrowserTest(
  'dragging a tile across rows and columns reorders the storyboard',
  {...GUIDE, variantName: 'tablet'},
  async app => {
    const {page} = app;
    await openGuide(app);

    await dragElement(getStep(page, 1, 'Page 1'), {
      x: 200,
      y: 300,
      holdMs: LONG_PRESS_MS,
    });

    await getStep(page, 5, 'Page 1').waitFor();
    await getStep(page, 4, 'Page 5').waitFor();
  },
);

defineBrowserTest(
  'dragging a tile by its handle opens it in its new position',
  {...GUIDE, variantName: 'tablet'},
  async app => {
    const {page} = app;
    await openGuide(app);

    await dragElement(page.getByTestId('step-handle').nth(2), {x: -200});

    await page.getByRole('heading', {name: 'Step 2'}).waitFor();
    assert.equal(
      await page.getByRole('textbox', {name: 'Title'}).inputValue(),
      'Page 3',
    );
  },
);

defineBrowserTest(
  'holding a card at the bottom edge scrolls it past unmounted steps to the end',
  createGuideSetup(30),
  async app => {
    const {page} = app;
    await openGuide(app);
    await page.getByTestId('step-handle').first().hover();

    await page.mouse.down();
    await page.mouse.move(350, 730, {steps: 12});
    await page.waitForFunction(
      list =>
        list && list.scrollTop + list.clientHeight >= list.scrollHeight - 1,
      await page.getByLabel('Steps', {exact: true}).elementHandle(),
    );
    await page.mouse.up();

    await getStep(page, 30, 'Page 1').waitFor();
  },
);

defineBrowserTest(
  'scrolling through 200 steps mounts only those near the viewport',
  createGuideSetup(200),
  async app => {
    const {page} = app;
    await openGuide(app);
    await getStep(page, 1, 'Page 1').hover();

    await page.mouse.wheel(0, 16000);

    await getStep(page, 102, 'Page 102').waitFor();
    assert((await page.getByTestId('step-handle').count()) < 25);
  },
);

defineBrowserTest(
  'a dragged highlight keeps its position',
  GUIDE,
  async app => {
    const {page, pressButton} = app;
    const highlight = page.getByRole('img', {name: 'Highlighted area'});
    const getHighlightY = async () => {
      await highlight.hover();
      return (await highlight.boundingBox())?.y ?? NaN;
    };
    await openGuide(app);
    await getStep(page, 1, 'Page 1').click();
    await pressButton('Move highlight');
    const expectedY = (await getHighlightY()) + 150;

    await dragElement(highlight, {y: 150});
    await pressButton('Done');
    await pressButton('Move highlight');

    assert(Math.abs((await getHighlightY()) - expectedY) < 2);
  },
);

defineBrowserTest('the viewer pages with its buttons', GUIDE, async app => {
  const {page, pressButton} = app;
  await openGuide(app);
  await pressButton('View screenshot of step 3');

  await pressButton('Next step');

  await page.getByRole('heading', {name: 'Step 4 of 6'}).waitFor();
  await page.getByRole('img', {name: 'Screenshot of step 4'}).waitFor();
});
