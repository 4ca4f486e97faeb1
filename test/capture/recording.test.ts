import {startTestServices, waitUntil} from '../support/services';

it('creates one project for a double tap on start and on stop', async () => {
  const {services} = await startTestServices();
  const {recording} = services;

  await Promise.all([recording.startRecording(), recording.startRecording()]);
  await Promise.all([recording.stopRecording(), recording.stopRecording()]);
  await services.jobs.waitUntilIdle();

  expect(services.storage.projects.listProjects()).toMatchObject([
    {status: 'ready', source: 'inApp'},
  ]);
});

it('passes the length and storage limits to capture', async () => {
  const {services, fakes} = await startTestServices();

  await services.recording.startBroadcast();

  expect(fakes.calls.captureSettings).toMatchObject([
    {maxDurationMs: 3600000, minFreeBytes: 200e6},
  ]);
});

it('leaves no project when the user declines', async () => {
  const {services} = await startTestServices({
    state: {behaviors: {captureService: 'refusing'}},
  });

  await expect(services.recording.startRecording()).rejects.toMatchObject({
    code: 'capture/declined',
  });
  expect(services.storage.projects.listProjects()).toEqual([]);
});

it('refuses to start when a check fails', async () => {
  const {services} = await startTestServices({state: {freeBytes: 300e6}});

  await expect(services.recording.startRecording()).rejects.toMatchObject({
    code: 'storage/full',
  });
});

it.each(['background', 'interruption', 'lowStorage', 'lengthLimit'] as const)(
  'makes a project of a recording that ends for %s',
  async stopReason => {
    const {services, fakes} = await startTestServices();
    await services.recording.startRecording();

    fakes.interruptRecording(stopReason);
    await waitUntil(services.recording.state, state => state.phase === 'idle');
    await services.jobs.waitUntilIdle();

    expect(services.storage.projects.listProjects()).toMatchObject([
      {status: 'ready', stopReason},
    ]);
  },
);

it('reports a recording that captured no frame', async () => {
  const {services} = await startTestServices({
    writeRecording: () => Promise.resolve(),
  });
  await services.recording.startRecording();

  await services.recording.stopRecording();

  expect(services.recording.state.getState()).toEqual({
    phase: 'idle',
    outcome: {kind: 'failed', errorCode: 'capture/no-video'},
  });
});
