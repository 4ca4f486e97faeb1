import assert from 'node:assert/strict';
import {retry} from 'es-toolkit';
import type {Locator, Page} from 'playwright-core';
import type {AppPage, AppSetup} from '../../dev/browser';
import {openWorkspaceStore} from '../../dev/preview/server/workspaceStore';
import {maskSchema, projectSchema, type Point} from '../../models';

export const SAMPLE_PROJECT: AppSetup = {
  sampleNames: ['courier-chat-android-narrated'],
};

export function readProject({dataDirectory, projectIds}: AppPage) {
  const json = openWorkspaceStore(dataDirectory).getString(
    `project/${projectIds[0]}`,
  );
  return projectSchema.parse(JSON.parse(json ?? ''));
}

export function readMasks({dataDirectory, projectIds}: AppPage) {
  const jsonLines =
    openWorkspaceStore(dataDirectory).getString(`masks/${projectIds[0]}`) ?? '';
  return jsonLines.split('\n').map(line => maskSchema.parse(JSON.parse(line)));
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  assert(box, `${locator} has no bounding box`);
  return box;
}

export async function dragBetween(page: Page, start: Point, end: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 12});
  await page.mouse.up();
}

/** Polls `getActual` until each field of `expected` matches within `tolerance`. */
export function waitUntilClose<Key extends string>(
  getActual: () =>
    | Promise<Partial<Record<NoInfer<Key>, number>>>
    | Partial<Record<NoInfer<Key>, number>>
    | undefined,
  expected: Record<Key, number>,
  tolerance: number,
) {
  return retry(
    async () => {
      const actual = await getActual();
      for (const key in expected) {
        assert(
          Math.abs(Number(actual?.[key]) - expected[key]) <= tolerance,
          `${key} must be ${expected[key]} ± ${tolerance}, received ${actual?.[key]}`,
        );
      }
    },
    {retries: 100, delay: 100},
  );
}
