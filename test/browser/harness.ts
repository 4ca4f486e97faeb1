import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import type {Locator} from 'playwright-core';
import {
  startBrowserSession,
  type AppPage,
  type AppSetup,
  type BrowserSession,
} from '../../dev/browser';
import type {VariantName} from '../../dev/browser/variants';

const DRAG_STEP_COUNT = 12;

let sessionPromise: Promise<BrowserSession> | undefined;

after(async () => (await sessionPromise)?.close());

/** Defines a test that runs on a newly launched app, and fails on any console error. */
export function defineBrowserTest(
  name: string,
  {
    variantName = 'phone-light',
    ...setup
  }: AppSetup & {variantName?: VariantName},
  runTest: (app: AppPage) => Promise<unknown>,
) {
  test(name, async () => {
    sessionPromise ??= startBrowserSession();
    const session = await sessionPromise;

    const consoleErrors = await session.runApp(setup, variantName, runTest);

    assert.deepEqual(consoleErrors, []);
  });
}

/** Drags from the centre of `locator` by an offset in points, after holding for `holdMs`. */
export async function dragElement(
  locator: Locator,
  {x = 0, y = 0, holdMs = 0},
) {
  const page = locator.page();
  await locator.waitFor();
  const box = await locator.boundingBox();
  assert(box, `${locator} has no bounding box`);
  const start = {x: box.x + box.width / 2, y: box.y + box.height / 2};
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(start.x + x, start.y + y, {steps: DRAG_STEP_COUNT});
  await page.mouse.up();
}
