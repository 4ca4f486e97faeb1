import type {Locator} from 'playwright-core';
import type {ExportFormat, Project} from '../../../models';
import type {AppPage, AppSetup} from '../../browser';
import {createPastExportsSetup} from '../sampleExports';
import {createProjectSetup} from '../sampleProject';
import type {Scene} from '../scene';

const PAST_EXPORTS = createPastExportsSetup();

function createReviewedSetup(changes?: Partial<Project>): AppSetup {
  return createProjectSetup(changes, ({services, projectIds}) =>
    services.privacy.acceptAllSuggestions(projectIds[0]),
  );
}

/** A notification also opens Export for a project whose Project Detail has no Export button. */
async function openExport({
  page,
  t,
  projectIds: [projectId],
}: AppPage): Promise<void> {
  await page.getByTestId('project-row').waitFor();
  await page.evaluate(
    `window.preview.pressNotification(${JSON.stringify({
      screen: 'export',
      projectId,
    })})`,
  );
  await page
    .getByRole('heading', {name: t('exportScreen.title'), exact: true})
    .waitFor();
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

function toggleFormat({page, t}: AppPage, format: ExportFormat): Promise<void> {
  return page
    .getByRole('checkbox', {name: t(`exportScreen.formats.${format}`)})
    .click();
}

async function selectTwoFormats(app: AppPage): Promise<void> {
  await openExport(app);
  await toggleFormat(app, 'pdf');
}

async function pressExport(app: AppPage): Promise<void> {
  await selectTwoFormats(app);
  await app.pressButton(app.t('exportScreen.exportCount', {count: 2}));
}

async function pressRowButton(
  app: AppPage,
  button: 'shareItem' | 'itemOptions',
  format: ExportFormat,
): Promise<void> {
  await openExport(app);
  await app.pressButton(
    app.t(`exportScreen.past.${button}`, {
      name: app.t(`exportScreen.formats.${format}`),
    }),
  );
}

async function openProblemReport(app: AppPage): Promise<void> {
  await openExport(app);
  await app.page.getByText(app.t('documents.problemReport')).click();
}

export const scenes: Scene[] = [
  {name: 'export-formats', ...PAST_EXPORTS, showState: selectTwoFormats},
  {
    name: 'export-masks-off',
    ...createReviewedSetup(),
    async showState(app) {
      await openExport(app);
      const maskSwitch = app.page.getByRole('switch', {
        name: app.t('exportScreen.masks.title'),
      });
      await maskSwitch.click();
      await scrollToTop(maskSwitch);
    },
  },
  {
    name: 'export-trimmed',
    ...createProjectSetup({trimRange: {startMs: 2000, endMs: 21500}}),
    showState: openExport,
  },
  {
    name: 'export-no-steps',
    ...createProjectSetup({hasAudio: false}, ({services, projectIds}) =>
      services.storage.steps.saveRecords(projectIds[0], []),
    ),
    showState: openExport,
  },
  {
    name: 'export-unreviewed-prompt',
    ...createProjectSetup(),
    showState: pressExport,
  },
  {
    name: 'export-narration-prompt',
    ...createReviewedSetup({processingNotes: ['transcriptionUnsupported']}),
    showState: pressExport,
  },
  {
    name: 'export-progress',
    ...createReviewedSetup(),
    state: {behaviors: {videoExporter: 'slow'}, slowDelayMs: 20000},
    async showState(app) {
      await pressExport(app);
      await app.page.getByText(/^\d\d\s?%$/).waitFor();
    },
  },
  {
    name: 'export-storage-full',
    ...createReviewedSetup(),
    state: {freeBytes: 10e6},
    async showState(app) {
      await pressExport(app);
      await app.page
        .getByText(app.t('exportScreen.failureCount', {count: 2}))
        .waitFor();
    },
  },
  {
    name: 'export-past',
    ...PAST_EXPORTS,
    async showState(app) {
      await openExport(app);
      await scrollToTop(app.page.getByText(app.t('exportScreen.past.title')));
    },
  },
  {
    name: 'export-past-menu',
    ...PAST_EXPORTS,
    showState: app => pressRowButton(app, 'itemOptions', 'markdown'),
  },
  {
    name: 'export-outdated-prompt',
    ...PAST_EXPORTS,
    showState: app => pressRowButton(app, 'shareItem', 'pdf'),
  },
  {
    name: 'export-unmasked-prompt',
    ...PAST_EXPORTS,
    showState: app => pressRowButton(app, 'shareItem', 'mp4Landscape'),
  },
  {
    name: 'export-delete-prompt',
    ...PAST_EXPORTS,
    async showState(app) {
      await pressRowButton(app, 'itemOptions', 'zip');
      await app.pressButton(app.t('common.delete'));
    },
  },
  {
    name: 'export-not-ready',
    ...createProjectSetup({status: 'processing'}),
    state: {behaviors: {transcriber: 'slow'}, slowDelayMs: 30000},
    showState: openExport,
  },
  {
    name: 'export-processing-failed',
    ...createProjectSetup({status: 'failed', errorCode: 'recognition/failed'}),
    showState: openExport,
  },
  {
    name: 'export-video-missing',
    ...createPastExportsSetup(({services: {storage}, projectIds}) =>
      storage.files.deletePath(
        storage.projects.getProject(projectIds[0]).videoPath,
      ),
    ),
    // Project Detail's player requests the file before the app knows that it is missing.
    isConsoleErrorExpected: true,
    async showState(app) {
      await openExport(app);
      await app.page
        .getByRole('button', {name: app.t('common.backToProject')})
        .waitFor();
    },
  },
  {
    name: 'export-problem-report',
    ...createProjectSetup(),
    showState: openProblemReport,
  },
  {
    name: 'export-problem-report-too-long',
    ...createProjectSetup(),
    async showState(app) {
      await openProblemReport(app);
      await app.page
        .getByLabel(app.t('documents.actualBehavior'))
        .fill('The chat froze after I tapped Send. '.repeat(60));
    },
  },
];
