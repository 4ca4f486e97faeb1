import {startTestServices} from '../support/services';

async function startWithBroadcast(options = {}) {
  const {services, fakes} = await startTestServices();
  await fakes.addBroadcast(options);
  return {...services, fakes, ...(await services.imports.listInbox())};
}

it('imports once for a double tap', async () => {
  const {imports, storage, jobs, broadcasts} = await startWithBroadcast();

  await Promise.all([
    imports.importBroadcast(broadcasts[0]),
    imports.importBroadcast(broadcasts[0]),
  ]);
  await jobs.waitUntilIdle();

  expect(storage.projects.listProjects()).toMatchObject([
    {source: 'broadcast', status: 'ready'},
  ]);
});

it('keeps the broadcast in the inbox when the import fails', async () => {
  const {imports, fakes, broadcasts} = await startWithBroadcast();
  fakes.state.behaviors.broadcastInbox = 'refusing';

  await expect(imports.importBroadcast(broadcasts[0])).rejects.toMatchObject({
    code: 'inbox/unavailable',
  });
  expect((await imports.listInbox()).broadcasts).toEqual(broadcasts);
});

it('offers a repaired video for import', async () => {
  const {imports, interruptedVideos} = await startWithBroadcast({
    hasSidecar: false,
  });

  await imports.repairVideo(interruptedVideos[0]);

  expect((await imports.listInbox()).broadcasts).toMatchObject([
    {name: interruptedVideos[0].name},
  ]);
});

it('refuses to repair a video that does not play', async () => {
  const {imports, platform, interruptedVideos} = await startWithBroadcast({
    hasSidecar: false,
  });
  await platform.fileSystem.writeText(
    interruptedVideos[0].videoPath,
    'not a video',
  );

  await expect(imports.repairVideo(interruptedVideos[0])).rejects.toMatchObject(
    {code: 'video/unreadable'},
  );
});

it('does not list a running broadcast as interrupted', async () => {
  const {imports, fakes} = await startWithBroadcast({hasSidecar: false});
  fakes.state.captureAvailability = 'broadcasting';

  expect((await imports.listInbox()).interruptedVideos).toEqual([]);
});

it('reports success when only the sidecar cannot be deleted', async () => {
  const {imports, platform, storage, jobs, broadcasts} =
    await startWithBroadcast();
  jest
    .spyOn(platform.broadcastInbox, 'deleteEntry')
    .mockRejectedValue(new Error('deleteEntry failed'));

  const projectId = await imports.importBroadcast(broadcasts[0]);
  await jobs.waitUntilIdle();

  expect(storage.projects.getProject(projectId).status).toBe('ready');
});
