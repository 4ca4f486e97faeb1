import {range} from 'es-toolkit';
import {createProjectRecord} from '../../../services/projects/createProjectRecord';
import type {AppPage} from '../../browser';
import {createLibrarySetup} from '../sampleLibrary';
import type {Scene} from '../scene';

/** Holds a slow service for longer than any capture takes. */
const HOLD_MS = 600000;

const LIBRARY = createLibrarySetup();

const LIBRARY_WITH_BROADCAST = createLibrarySetup(({fakes}) =>
  fakes.addBroadcast({hasMic: true, durationMs: 68000}),
);

function waitForRows({page}: AppPage): Promise<void> {
  return page.getByTestId('project-row').first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'projects-empty',
    showState: ({page, t}) =>
      page.getByText(t('projects.empty.title')).waitFor(),
  },
  {name: 'projects-filled', ...LIBRARY, showState: waitForRows},
  {
    name: 'projects-statuses',
    ...createLibrarySetup(
      async ({services: {storage, projects}, fakes, projectIds}) => {
        storage.projects.updateProject(projectIds[0], {
          status: 'processing',
          stepCount: 0,
        });
        storage.projects.saveProject(
          createProjectRecord({
            title:
              'Checkout freezes on Save after changing the billing address of a workspace with several members',
            source: 'broadcast',
            status: 'failed',
            language: 'en-GB',
            hasMic: false,
            createdAt: '2025-03-14T09:26:00.000Z',
          }),
        );
        await projects.deleteProject(projectIds[2]);
        await fakes.addBroadcast();
      },
    ),
    state: {
      behaviors: {frameReader: 'slow', broadcastInbox: 'slow'},
      slowDelayMs: HOLD_MS,
    },
    async showState({page, t, pressButton, openTab}) {
      await pressButton(t('projects.import.import'));
      await openTab('record');
      await pressButton(t('record.recordInApp'));
      await page.getByRole('timer').waitFor();
      await openTab('projects');
      await page
        .getByTestId('project-row')
        .first()
        .evaluate(row => row.scrollIntoView());
    },
  },
  {
    name: 'projects-500',
    ...createLibrarySetup(({services: {storage}, projectIds}) => {
      for (const index of range(projectIds.length, 500)) {
        const project = storage.projects.getProject(
          projectIds[index % projectIds.length],
        );
        storage.projects.saveProject({
          ...project,
          id: `copy${index}`,
          title: `${project.title} ${index}`,
          createdAt: new Date(Date.now() - index * 9e6).toISOString(),
        });
      }
    }),
    showState: waitForRows,
  },
  {
    name: 'projects-search',
    ...LIBRARY,
    showState: ({page}) => page.getByRole('searchbox').fill('courier'),
  },
  {
    name: 'projects-search-no-results',
    ...LIBRARY,
    showState: ({page}) => page.getByRole('searchbox').fill('refund policy'),
  },
  {
    name: 'projects-sort',
    ...LIBRARY,
    showState: ({t, pressButton}) => pressButton(t('projects.sort.title')),
  },
  {
    name: 'projects-delete-prompt',
    ...LIBRARY,
    async showState({page}) {
      const row = page.getByTestId('project-row').first();
      await row.hover();
      const {x = 0, y = 0} = (await row.boundingBox()) ?? {};
      await page.mouse.down();
      await page.mouse.move(x + 10, y + 50, {steps: 10});
      await page.mouse.up();
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'projects-import',
    ...LIBRARY_WITH_BROADCAST,
    showState: ({page, t}) =>
      page.getByText(t('projects.import.ready', {count: 1})).waitFor(),
  },
  {
    name: 'projects-import-several',
    async prepareData({fakes}) {
      await fakes.addBroadcast({hasMic: true, durationMs: 754000});
      await fakes.addBroadcast({durationMs: 68000});
      await fakes.addBroadcast();
    },
    showState: ({page, t}) =>
      page.getByText(t('projects.import.ready', {count: 3})).waitFor(),
  },
  {
    name: 'projects-importing',
    ...LIBRARY_WITH_BROADCAST,
    state: {behaviors: {broadcastInbox: 'slow'}, slowDelayMs: HOLD_MS},
    showState: ({t, pressButton}) => pressButton(t('projects.import.import')),
  },
  {
    name: 'projects-imported',
    ...LIBRARY_WITH_BROADCAST,
    state: {behaviors: {frameReader: 'slow'}, slowDelayMs: HOLD_MS},
    async showState({page, t, pressButton}) {
      await pressButton(t('projects.import.import'));
      await page.getByText(t('projects.import.done')).waitFor();
    },
  },
  {
    name: 'projects-import-failed',
    ...LIBRARY_WITH_BROADCAST,
    state: {behaviors: {broadcastInbox: 'refusing'}},
    async showState({page, t, pressButton}) {
      await pressButton(t('projects.import.import'));
      await page.getByText(t('projects.import.failed')).waitFor();
      await page
        .getByRole('button', {name: t('common.retry'), disabled: false})
        .waitFor();
    },
  },
  {
    name: 'projects-discard-prompt',
    ...LIBRARY_WITH_BROADCAST,
    showState: ({t, pressButton}) => pressButton(t('projects.import.discard')),
  },
  {
    name: 'projects-broadcasting',
    ...LIBRARY,
    state: {captureAvailability: 'broadcasting'},
    showState: ({page, t}) =>
      page.getByText(t('record.broadcast.title')).waitFor(),
  },
  {
    name: 'projects-inbox-unavailable',
    ...LIBRARY,
    state: {behaviors: {broadcastInbox: 'unavailable'}},
    showState: ({page, t}) =>
      page.getByText(t('errors.inbox/unavailable.title')).waitFor(),
  },
  {
    name: 'projects-damaged',
    ...createLibrarySetup(({services, fakes}) => {
      services.platform.keyValueStore.setString('project/corrupt', '{');
      return fakes.addBroadcast({hasSidecar: false});
    }),
    showState: ({page, t}) =>
      page.getByText(t('projects.interrupted.title', {count: 1})).waitFor(),
  },
];
