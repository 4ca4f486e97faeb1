import {deleteAllData} from '../../services/projects/deleteAllData';
import {
  recordProject,
  startTestServices,
  startWithReadyProject,
  waitUntil,
} from '../support/services';

async function listRemainingData({storage, platform}) {
  const entries = await platform.fileSystem.listDirectory(
    platform.fileSystem.dataDirectory,
  );
  const files = await Promise.all(
    entries.map(entry => storage.files.listFiles(entry.name)),
  );
  return [
    ...files.flat().map(file => file.path),
    ...(await platform.keyValueStore.listKeys()),
  ];
}

async function startWithExportedProject() {
  const started = await startWithReadyProject();
  const {services, projectId} = started;
  const {fileSystem} = services.platform;
  await services.exports.startExport({
    projectId,
    formats: ['zip', 'markdown'],
    isMaskingEnabled: true,
    isSoundIncluded: true,
    isUnreviewedConfirmed: true,
  });
  await fileSystem.createDirectory(`${fileSystem.dataDirectory}/cache`);
  await fileSystem.writeText(
    `${fileSystem.dataDirectory}/cache/copy.pdf`,
    'content',
  );
  return started;
}

it('leaves no file, cache entry or record of a deleted project', async () => {
  const {services, projectId} = await startWithExportedProject();

  await services.projects.deleteProject(projectId);

  expect(await listRemainingData(services)).toEqual([
    'schemaVersion',
    'settings',
  ]);
});

it('leaves only the schema version after deleting all data', async () => {
  const {services, fakes} = await startWithExportedProject();
  await fakes.addBroadcast();
  await fakes.addBroadcast({hasSidecar: false});

  await deleteAllData(services);

  expect(await listRemainingData(services)).toEqual(['schemaVersion']);
});

it.each([
  ['transcriber', 'transcription'],
  ['frameReader', 'interactions'],
  ['textRecognizer', 'sensitiveText'],
])(
  'leaves nothing of a project that is deleted while %s works',
  async (serviceName, stage) => {
    const {services} = await startTestServices({
      state: {behaviors: {[serviceName]: 'slow'}, slowDelayMs: 300},
    });
    services.storage.settings.updateSettings({isMicrophoneEnabled: true});
    const projectId = await recordProject(services);
    await waitUntil(
      services.processing.progress,
      progress => progress[projectId]?.stage === stage,
    );

    await Promise.all([
      services.projects.deleteProject(projectId),
      services.projects.deleteProject(projectId),
    ]);

    expect(await listRemainingData(services)).toEqual([
      'schemaVersion',
      'settings',
    ]);
  },
);

it('refuses to delete all data during a recording', async () => {
  const {services} = await startTestServices();
  await services.recording.startRecording();

  await expect(deleteAllData(services)).rejects.toMatchObject({
    code: 'capture/busy',
  });
});

it('leaves no project of an import that starts while all data is deleted', async () => {
  const {services, fakes} = await startWithReadyProject();
  await fakes.addBroadcast();
  const {broadcasts} = await services.imports.listInbox();
  const firstDeletion = new Promise<void>(resolve =>
    services.storage.subscribe(resolve),
  );

  await Promise.allSettled([
    deleteAllData(services),
    firstDeletion.then(() => services.imports.importBroadcast(broadcasts[0])),
  ]);
  await services.jobs.waitUntilIdle();

  expect(services.storage.projects.listProjects()).toEqual([]);
  expect(await listRemainingData(services)).toEqual(['schemaVersion']);
});
