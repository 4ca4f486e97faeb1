import assert from 'node:assert/strict';
import type {AppSetup} from '../../dev/browser';
import {createProject} from '../support/records';
import {defineBrowserTest, dragElement} from './harness';

const ONE_PROJECT: AppSetup = {
  prepareData: ({services}) =>
    services.storage.projects.saveProject(
      createProject({title: 'Pay an invoice'}),
    ),
};

defineBrowserTest(
  'swiping a project deletes it after a prompt',
  ONE_PROJECT,
  async ({page, pressButton}) => {
    await dragElement(page.getByTestId('project-row'), {x: -150});
    await page.getByText('Delete “Pay an invoice”?').waitFor();
    await pressButton('Delete');

    await page.getByText('No recordings yet').waitFor();
  },
);

defineBrowserTest(
  'cancelling the prompt slides the swiped project back',
  ONE_PROJECT,
  async ({page, pressButton}) => {
    const row = page.getByTestId('project-row');

    await dragElement(row, {x: -150});
    await pressButton('Cancel');

    await page.waitForFunction(
      element => element?.getBoundingClientRect().x === 0,
      await row.elementHandle(),
    );
    assert(await row.isVisible());
  },
);

defineBrowserTest(
  'swiping a sheet down closes it',
  ONE_PROJECT,
  async ({page, pressButton}) => {
    const sheetTitle = page.getByRole('heading', {name: 'Sort projects'});
    await pressButton('Sort projects');
    await sheetTitle.hover();

    await dragElement(sheetTitle, {y: 220});

    await sheetTitle.waitFor({state: 'hidden'});
  },
);
