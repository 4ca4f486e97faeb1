import type {AppPage, AppSetup} from '../../browser';
import {createProjectSetup, waitForFilmstrip} from '../sampleProject';
import type {Scene} from '../scene';

const READY_PROJECT = createProjectSetup();

const deleteResults: AppSetup['prepareData'] = ({
  services: {storage},
  projectIds: [projectId],
}) => {
  storage.steps.saveRecords(projectId, []);
  storage.masks.saveRecords(projectId, []);
  storage.transcriptSegments.saveRecords(projectId, []);
};

async function openDetail({page, t, openProject}: AppPage): Promise<void> {
  await openProject();
  await page
    .getByRole('button', {name: t('player.play'), exact: true, disabled: false})
    .waitFor();
}

async function openMenu(app: AppPage): Promise<void> {
  await openDetail(app);
  await app.pressButton(app.t('projectDetail.menu.title'));
}

export const scenes: Scene[] = [
  {name: 'detail-ready', ...READY_PROJECT, showState: openDetail},
  {
    name: 'detail-processing',
    ...createProjectSetup({status: 'processing'}, deleteResults),
    state: {behaviors: {textRecognizer: 'slow'}, slowDelayMs: 600000},
    async showState(app) {
      await openDetail(app);
      await app.page
        .getByLabel(app.t('projectDetail.processing.statuses.done'))
        .first()
        .waitFor();
    },
  },
  {
    name: 'detail-processing-note',
    ...createProjectSetup({status: 'processing'}, deleteResults),
    state: {
      behaviors: {transcriber: 'unavailable', frameReader: 'slow'},
      slowDelayMs: 600000,
    },
    async showState(app) {
      await openDetail(app);
      await app.page
        .getByText(app.t('projectDetail.notes.transcriptionUnsupported'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-failed',
    ...createProjectSetup(
      {status: 'failed', errorCode: 'recognition/failed'},
      deleteResults,
    ),
    showState: openDetail,
  },
  {
    name: 'detail-too-long',
    ...createProjectSetup(
      {status: 'failed', errorCode: 'video/too-long', durationMs: 4321000},
      deleteResults,
    ),
    showState: openDetail,
  },
  {
    name: 'detail-stopped-early',
    ...createProjectSetup(
      {
        stopReason: 'lowStorage',
        hasMic: false,
        processingNotes: ['noNarration', 'noInteractions'],
      },
      deleteResults,
    ),
    showState: openDetail,
  },
  {
    name: 'detail-video-missing',
    // The browser logs the failed request for the video.
    isConsoleErrorExpected: true,
    ...createProjectSetup(
      {},
      ({services: {storage}, projectIds: [projectId]}) =>
        storage.files.deletePath(
          storage.projects.getProject(projectId).videoPath,
        ),
    ),
    async showState({page, t, openProject}) {
      await openProject();
      await page.getByText(t('player.videoUnavailable')).waitFor();
    },
  },
  {
    name: 'detail-corrupt-records',
    ...createProjectSetup({}, ({services, projectIds: [projectId]}) =>
      services.platform.keyValueStore.setString(
        `interactions/${projectId}`,
        '{\n{',
      ),
    ),
    showState: openDetail,
  },
  {
    name: 'detail-title-invalid',
    ...READY_PROJECT,
    async showState(app) {
      await openDetail(app);
      await app.pressButton(app.t('projectDetail.title.edit'));
      await app.page.getByRole('textbox').fill('');
    },
  },
  {
    name: 'detail-transcript',
    ...READY_PROJECT,
    async showState(app) {
      await openDetail(app);
      await app.page
        .getByText(app.t('projectDetail.panels.transcript'))
        .click();
      await app.page
        .getByRole('button', {name: /^0:\d\d/})
        .nth(1)
        .click();
    },
  },
  {
    name: 'detail-full-screen',
    ...READY_PROJECT,
    async showState(app) {
      await openDetail(app);
      await app.pressButton(app.t('player.enterFullScreen'));
      await app.page.getByLabel(app.t('player.zoomIn')).waitFor();
    },
  },
  {name: 'detail-menu', ...READY_PROJECT, showState: openMenu},
  {
    name: 'detail-reprocess-prompt',
    ...READY_PROJECT,
    async showState(app) {
      await openMenu(app);
      await app.page.getByText(app.t('projectDetail.menu.reprocess')).click();
    },
  },
  {
    name: 'detail-trim',
    ...createProjectSetup({trimRange: {startMs: 3200, endMs: 23500}}),
    async showState(app) {
      await openMenu(app);
      await app.page.getByText(app.t('projectDetail.menu.trim')).click();
      await waitForFilmstrip(app);
    },
  },
];
