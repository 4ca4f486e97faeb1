import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore';
import {writeSchemaVersion} from '../../services/storage/migrations';
import {setUpExports} from '../support/exports';
import {createMask, PROJECT_ID} from '../support/records';

const NOT_READY = {code: 'export/not-ready'};
const UNREVIEWED = {code: 'export/unreviewed'};
const CONFIRMED = {isUnreviewedConfirmed: true};
const DONE = [{status: 'done'}];

it.each(['processing', 'failed'] as const)(
  'refuses a %s project and adds no row',
  async status => {
    const {exportFormats, listStatuses} = await setUpExports({
      project: {status},
    });

    await expect(exportFormats(['html'], CONFIRMED)).rejects.toMatchObject(
      NOT_READY,
    );
    expect(listStatuses()).toEqual([]);
  },
);

it('refuses while a scan runs', async () => {
  const {exportFormats, context} = await setUpExports();

  const attempt = context.jobs.runJob(PROJECT_ID, 'scan', () =>
    exportFormats(['html'], CONFIRMED),
  );

  await expect(attempt).rejects.toMatchObject(NOT_READY);
});

it('refuses an empty list of formats', async () => {
  const {exportFormats} = await setUpExports();

  await expect(exportFormats([])).rejects.toMatchObject({
    code: 'input/invalid',
  });
});

describe('unreviewed suggestions', () => {
  it('are counted once per value', async () => {
    const {service} = await setUpExports({
      masks: [
        createMask(),
        createMask(),
        createMask({valueKey: 'other', state: 'accepted'}),
      ],
    });

    expect(service.getReview(PROJECT_ID)).toMatchObject({
      unreviewedCount: 1,
      acceptedCount: 1,
    });
  });

  it('block the export', async () => {
    const {exportFormats} = await setUpExports({masks: [createMask()]});

    await expect(exportFormats(['html'])).rejects.toMatchObject(UNREVIEWED);
  });

  it('do not block a confirmed export', async () => {
    const {exportFormats} = await setUpExports({masks: [createMask()]});

    expect(await exportFormats(['html'], CONFIRMED)).toMatchObject(DONE);
  });

  it('include corrupt mask records', async () => {
    const keyValueStore = createMemoryKeyValueStore({isStorageFull: false});
    writeSchemaVersion(keyValueStore);
    keyValueStore.setString(`masks/${PROJECT_ID}`, '{"id":');
    const {service} = await setUpExports({}, {adapters: {keyValueStore}});

    expect(service.getReview(PROJECT_ID)).toMatchObject({
      unreviewedCount: 1,
      corruptMaskCount: 1,
    });
  });

  it('block the retry of a confirmed export', async () => {
    const {exportFormats, service, fakes} = await setUpExports({
      masks: [createMask()],
    });
    fakes.state.behaviors.pdfWriter = 'refusing';
    const [{id}] = await exportFormats(['pdf'], CONFIRMED);

    await expect(service.retryExport(PROJECT_ID, id)).rejects.toMatchObject(
      UNREVIEWED,
    );
  });

  it('fail a request that was queued before they appeared', async () => {
    const {exportFormats, startSlowExport, storage} = await setUpExports();
    const {finishExport} = await startSlowExport();
    const queuedExport = exportFormats(['html'], CONFIRMED);

    storage.masks.saveRecords(PROJECT_ID, [createMask()]);
    await finishExport();

    expect(await queuedExport).toMatchObject([
      {status: 'failed', errorCode: UNREVIEWED.code},
    ]);
  });
});

describe('narration that could not be transcribed', () => {
  const setUpNarratedProject = () =>
    setUpExports({
      project: {hasMic: true, processingNotes: ['transcriptionUnsupported']},
    });

  it.each(['mp4Square', 'zip'] as const)(
    'blocks %s with sound',
    async format => {
      const {exportFormats} = await setUpNarratedProject();

      await expect(exportFormats([format])).rejects.toMatchObject(UNREVIEWED);
    },
  );

  it('does not block a video without sound', async () => {
    const {exportFormats} = await setUpNarratedProject();

    expect(
      await exportFormats(['mp4Square'], {isSoundIncluded: false}),
    ).toMatchObject(DONE);
  });

  it('does not block a document', async () => {
    const {exportFormats} = await setUpNarratedProject();

    expect(await exportFormats(['pdf'])).toMatchObject(DONE);
  });
});
