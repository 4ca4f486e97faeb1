import {uniq} from 'es-toolkit';
import {
  recordProject,
  startTestServices,
  startWithReadyProject,
} from '../support/services';

async function collectProgress() {
  const {services} = await startTestServices();
  const updates = [];
  services.processing.progress.subscribe(progress =>
    updates.push(...Object.values(progress)),
  );
  await recordProject(services);
  await services.jobs.waitUntilIdle();
  return updates;
}

it('runs the four stages in order', async () => {
  const updates = await collectProgress();

  expect(uniq(updates.map(update => update.stage))).toEqual([
    'transcription',
    'interactions',
    'sensitiveText',
    'steps',
  ]);
});

it('never reports less progress than before', async () => {
  const fractions = (await collectProgress()).map(
    update => update.totalFraction,
  );

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
});

it('continues with a note when transcription is unsupported', async () => {
  const {services, projectId} = await startWithReadyProject({
    state: {behaviors: {transcriber: 'unavailable'}},
  });

  expect(services.storage.projects.getProject(projectId)).toMatchObject({
    status: 'ready',
    processingNotes: ['transcriptionUnsupported'],
  });
});

it.each([
  ['transcriber', 'transcription/failed'],
  ['frameReader', 'video/unreadable'],
  ['textRecognizer', 'recognition/failed'],
])('fails the project when %s refuses', async (serviceName, errorCode) => {
  const {services, projectId} = await startWithReadyProject({
    state: {behaviors: {[serviceName]: 'refusing'}},
  });

  expect(services.storage.projects.getProject(projectId)).toMatchObject({
    status: 'failed',
    errorCode,
  });
});

it('clears the error when Retry succeeds', async () => {
  const {services, fakes, projectId} = await startWithReadyProject({
    state: {behaviors: {textRecognizer: 'refusing'}},
  });
  fakes.state.behaviors.textRecognizer = 'normal';

  await services.processing.startProcessing(projectId);

  expect(services.storage.projects.getProject(projectId)).toMatchObject({
    status: 'ready',
    errorCode: undefined,
  });
});

it('runs once when Retry is tapped twice', async () => {
  const {services, projectId} = await startWithReadyProject();
  const transcribeVideo = jest.spyOn(
    services.platform.transcriber,
    'transcribeVideo',
  );

  await Promise.all([
    services.processing.startProcessing(projectId),
    services.processing.startProcessing(projectId),
  ]);

  expect(transcribeVideo).toHaveBeenCalledTimes(1);
});

it('fails a project whose video is missing', async () => {
  const {services, projectId} = await startWithReadyProject();
  await services.storage.files.deletePath(
    services.storage.projects.getProject(projectId).videoPath,
  );

  await services.processing.startProcessing(projectId);

  expect(services.storage.projects.getProject(projectId).errorCode).toBe(
    'video/missing',
  );
});

describe('a video over 65 minutes', () => {
  const frameReader = {
    readMetadata: async () => ({
      durationMs: 65 * 60000 + 1,
      width: 780,
      height: 1688,
      hasAudio: false,
    }),
    openStream: jest.fn(),
  };

  it('is refused before any frame is decoded', async () => {
    const {services, projectId} = await startWithReadyProject({
      adapters: {frameReader},
    });

    expect(services.storage.projects.getProject(projectId).errorCode).toBe(
      'video/too-long',
    );
    expect(frameReader.openStream).not.toHaveBeenCalled();
  });

  it('is kept', async () => {
    const {services, projectId} = await startWithReadyProject({
      adapters: {frameReader},
    });

    expect(await services.projects.isVideoAvailable(projectId)).toBe(true);
  });
});

it('lets the screen sleep again after processing', async () => {
  const {fakes} = await startWithReadyProject();

  expect(fakes.calls.isWorkActive).toBe(false);
});

describe('the completion notification', () => {
  it('has a redacted project title', async () => {
    const {services, fakes, projectId} = await startWithReadyProject();
    services.projects.renameProject(projectId, 'Refund for ana@example.org');

    await services.processing.startProcessing(projectId);

    expect(fakes.calls.notifications.at(-1)).toMatchObject({
      title: 'Your guide is ready',
      body: 'Refund for [redacted]',
    });
  });

  it.each([
    {isForeground: true, expectedCount: 0},
    {isForeground: false, expectedCount: 1},
  ])(
    'appears $expectedCount times for the open project when isForeground is $isForeground',
    async ({isForeground, expectedCount}) => {
      const {services, fakes} = await startTestServices();
      const projectId = await recordProject(services);
      services.notifications.setVisibleTarget({
        projectId,
        screen: 'projectDetail',
      });
      fakes.setForeground(isForeground);

      await services.jobs.waitUntilIdle();

      expect(fakes.calls.notifications).toHaveLength(expectedCount);
    },
  );
});
