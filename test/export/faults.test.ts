import {range} from 'es-toolkit';
import {startServices} from '../../services';
import {deleteProject} from '../../services/projects/deleteProject';
import {setUpExports} from '../support/exports';
import {createProject, PROJECT_ID} from '../support/records';

const STORAGE_FULL = {status: 'failed', errorCode: 'export/storage-full'};

describe('full storage', () => {
  it('fails a format that would not fit before rendering it', async () => {
    const {exportFormats, fakes} = await setUpExports({
      project: {durationMs: 600000},
    });
    fakes.state.freeBytes = 300e6;

    expect(await exportFormats(['mp4Square', 'html'])).toMatchObject([
      STORAGE_FULL,
      {status: 'done'},
    ]);
    expect(fakes.calls.renderPlans).toEqual([]);
  });

  it('rejects a request whose rows cannot be written', async () => {
    const {exportFormats, fakes, listStatuses} = await setUpExports();
    fakes.state.isStorageFull = true;

    await expect(exportFormats(['html'])).rejects.toMatchObject({
      code: 'export/storage-full',
    });
    expect(listStatuses()).toEqual([]);
  });

  it('leaves no status stuck when the failure cannot be written', async () => {
    const {startSlowExport, service, fakes, listFileNames} =
      await setUpExports();
    const {finishExport} = await startSlowExport(['mp4Square', 'html']);

    fakes.state.isStorageFull = true;
    await finishExport();

    expect(service.listExports(PROJECT_ID)).toMatchObject([
      STORAGE_FULL,
      STORAGE_FULL,
    ]);
    expect(await listFileNames()).toEqual([]);
  });

  it('still lets the user delete an export', async () => {
    const {exportFormats, service, fakes, listStatuses, listFileNames} =
      await setUpExports();
    const [{id}] = await exportFormats(['html']);
    fakes.state.isStorageFull = true;

    await service.deleteExport(PROJECT_ID, id);

    expect(listStatuses()).toEqual([]);
    expect(await listFileNames()).toEqual([]);
  });
});

it('reports a missing recording', async () => {
  const {exportFormats, fakes, videoPath} = await setUpExports();
  await fakes.platform.fileSystem.deletePath(videoPath);

  expect(await exportFormats(['pdf'])).toMatchObject([
    {errorCode: 'video/missing'},
  ]);
});

it('leaves no file or key when the project is deleted during an export', async () => {
  const {startSlowExport, context, listFileNames} = await setUpExports();
  const {completion} = await startSlowExport(['zip', 'pdf']);

  await deleteProject(context, PROJECT_ID);

  expect(await completion).toEqual([]);
  expect(await listFileNames()).toEqual([]);
  expect(
    (await context.platform.keyValueStore.listKeys()).join(),
  ).not.toContain(PROJECT_ID);
});

describe('the next launch', () => {
  it('fails exports that a kill interrupted and deletes their files', async () => {
    const {exportFormats, storage, fakes, listFileNames} = await setUpExports();
    // The export stops for good after its file is in place and before its record says so.
    await new Promise(onKill => {
      jest
        .spyOn(storage.files, 'listFiles')
        .mockImplementationOnce(() => new Promise(onKill));
      exportFormats(['html', 'pdf']);
    });

    const services = await startServices(fakes.platform);

    expect(services.storage.exports.listRecords(PROJECT_ID)).toMatchObject(
      Array(2).fill({status: 'failed', errorCode: 'job/interrupted'}),
    );
    expect(await listFileNames()).toEqual([]);
  });

  it('deletes the exports of a project that no longer exists', async () => {
    const {exportFormats, storage, service, listFileNames} =
      await setUpExports();
    await exportFormats(['html']);
    storage.deleteProjectRecords(PROJECT_ID);

    await service.recoverExports();

    expect(await listFileNames()).toEqual([]);
  });

  it('reads no record of 500 projects without unfinished exports', async () => {
    const {storage, service, fakes} = await setUpExports();
    range(500).forEach(index =>
      storage.projects.saveProject(createProject({id: `other${index}`})),
    );
    const getString = jest.spyOn(fakes.platform.keyValueStore, 'getString');

    await service.recoverExports();

    expect(getString).not.toHaveBeenCalled();
  });
});
