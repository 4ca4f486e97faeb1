import type {ExportFormat, Mask} from '../../models';
import {getFileName} from '../../services/storage/paths';
import {setUpExports} from '../support/exports';
import {createMask, PROJECT_ID} from '../support/records';

const mask = createMask({state: 'accepted'});

async function setUpPastExports(...formats: ExportFormat[]) {
  const setup = await setUpExports({project: {title: 'Pay'}, masks: [mask]});
  const records = await setup.exportFormats(formats);
  return {...setup, record: records[0], ids: records.map(({id}) => id)};
}

describe('sharing', () => {
  it('sends each file of several exports once', async () => {
    const {service, fakes, ids} = await setUpPastExports(
      'pdf',
      'markdown',
      'screenshots',
    );

    await service.shareExports(PROJECT_ID, ids);

    expect(fakes.calls.sharedPaths[0].map(getFileName)).toEqual([
      'pay-manual.pdf',
      '01-tap-billing.png',
      'report.md',
    ]);
  });

  it('opens one sheet for a double tap', async () => {
    const {service, fakes, ids} = await setUpPastExports('pdf');

    await Promise.all([
      service.shareExports(PROJECT_ID, ids),
      service.shareExports(PROJECT_ID, ids),
    ]);

    expect(fakes.calls.sharedPaths).toHaveLength(1);
  });

  it('rejects when the file is missing', async () => {
    const {service, storage, record, ids} = await setUpPastExports('pdf');
    await storage.files.deletePath(record.path);

    await expect(service.shareExports(PROJECT_ID, ids)).rejects.toMatchObject({
      code: 'export/file-missing',
    });
  });
});

describe('saving', () => {
  it.each([
    ['pdf', 'pay-manual.pdf'],
    ['markdown', 'pay-report.zip'],
    ['screenshots', 'pay-screenshots.zip'],
  ] as const)('saves %s as %s', async (format, expectedName) => {
    const {service, fakes, record} = await setUpPastExports(format);

    await service.saveExport(PROJECT_ID, record.id);

    expect(fakes.calls.savedPaths.map(getFileName)).toEqual([expectedName]);
  });

  it('leaves no archive behind', async () => {
    const {service, record, listFileNames} = await setUpPastExports(
      'screenshots',
    );

    await service.saveExport(PROJECT_ID, record.id);

    expect(await listFileNames()).toEqual(['01-tap-billing.png']);
  });
});

it('fails only the export that has lost one of its files', async () => {
  const {service, storage, record} = await setUpPastExports('markdown', 'pdf');
  await storage.files.deletePath(`${record.path}/01-tap-billing.png`);

  await service.detectMissingFiles(PROJECT_ID);

  expect(service.listExports(PROJECT_ID)).toMatchObject([
    {status: 'failed', errorCode: 'export/file-missing'},
    {status: 'done'},
  ]);
});

it('deletes one export with its files, also for a double tap', async () => {
  const {service, record, listFileNames} = await setUpPastExports(
    'markdown',
    'pdf',
  );
  const deleteExport = () => service.deleteExport(PROJECT_ID, record.id);

  await Promise.all([deleteExport(), deleteExport()]);

  expect(service.listExports(PROJECT_ID)).toMatchObject([{format: 'pdf'}]);
  expect(await listFileNames()).toEqual(['pay-manual.pdf']);
});

describe('isOutdated', () => {
  it.each<[string, boolean, Mask[]]>([
    ['nothing changed', false, [mask]],
    ['a rescan replaced the id of a mask', false, [{...mask, id: 'new'}]],
    [
      'a suggestion was rejected',
      false,
      [mask, createMask({state: 'rejected'})],
    ],
    [
      'a mask was added',
      true,
      [mask, createMask({state: 'accepted', endMs: 9000})],
    ],
    ['a mask was rejected', true, [{...mask, state: 'rejected'}]],
    ['a mask was moved', true, [{...mask, rect: {...mask.rect, y: 0.201}}]],
    ['a mask was extended', true, [{...mask, endMs: mask.endMs + 1}]],
    ['a mask was made solid', true, [{...mask, style: 'solid'}]],
  ])('after %s is %s', async (_change, expected, masks) => {
    const {service, storage, record} = await setUpPastExports('pdf');

    storage.masks.saveRecords(PROJECT_ID, masks);

    expect(service.isOutdated(record)).toBe(expected);
  });

  it('is true after a custom term was added', async () => {
    const {service, storage, record} = await setUpPastExports('pdf');

    storage.projects.updateProject(PROJECT_ID, {customTerms: ['Maya']});

    expect(service.isOutdated(record)).toBe(true);
  });

  it('is true when the masks changed during the export', async () => {
    const {service, storage, startSlowExport} = await setUpExports();
    const {finishExport} = await startSlowExport();

    storage.masks.saveRecords(PROJECT_ID, [mask]);
    const [record] = await finishExport();

    expect(service.isOutdated(record)).toBe(true);
  });
});
