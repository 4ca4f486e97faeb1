import {delay} from 'es-toolkit';
import {AppError, DOCUMENT_FORMATS, exportFormatSchema} from '../../models';
import {setUpExports} from '../support/exports';
import {PROJECT_ID} from '../support/records';

it('writes every format under the exports directory', async () => {
  const {exportFormats} = await setUpExports({project: {title: 'Pay'}});

  const records = await exportFormats(exportFormatSchema.options);

  expect(
    records.map(({id, path}) =>
      path.replace(`exports/${PROJECT_ID}/${id}/`, ''),
    ),
  ).toEqual([
    'pay-landscape.mp4',
    'pay-portrait.mp4',
    'pay-square.mp4',
    'pay-guide.html',
    'pay-manual.pdf',
    'pay-report',
    'pay-screenshots',
    'pay-support-package.zip',
  ]);
});

it('renders shared images and the PDF once', async () => {
  const {exportFormats, fakes} = await setUpExports();
  const writePdf = jest.spyOn(fakes.platform.pdfWriter, 'writePdf');

  await exportFormats([...DOCUMENT_FORMATS]);

  expect(fakes.calls.stillImagePlans.map(plan => plan.format)).toEqual([
    'jpeg',
    'jpeg',
    'png',
  ]);
  expect(writePdf).toHaveBeenCalledTimes(1);
});

it('runs one export at a time', async () => {
  const {startSlowExport, exportFormats, listStatuses} = await setUpExports();
  const {finishExport} = await startSlowExport(['mp4Square', 'html']);

  const laterExport = exportFormats(['pdf']);
  await delay(0);
  const statuses = listStatuses();
  await Promise.all([finishExport(), laterExport]);

  expect(statuses).toEqual(['running', 'queued', 'queued']);
  expect(listStatuses()).toEqual(['done', 'done', 'done']);
});

it('joins a double tap on Export', async () => {
  const {exportFormats, listStatuses} = await setUpExports();

  await Promise.all([exportFormats(['html']), exportFormats(['html'])]);

  expect(listStatuses()).toEqual(['done']);
});

it('reports progress that rises from 0 to 1, then removes it', async () => {
  const {exportFormats, service} = await setUpExports();
  const fractions: number[] = [];
  service.progress.subscribe(entries =>
    fractions.push(...entries.map(entry => entry.fraction)),
  );

  await exportFormats(exportFormatSchema.options);

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  expect(service.progress.getState()).toEqual([]);
});

it('notifies once for several formats', async () => {
  const {exportFormats, fakes} = await setUpExports();

  await exportFormats(['html', 'pdf']);

  expect(fakes.calls.notifications).toMatchObject([
    {title: 'Your export is ready'},
  ]);
});

it('restarts a render that the system interrupted', async () => {
  const {exportFormats, fakes} = await setUpExports();
  jest
    .spyOn(fakes.platform.videoExporter, 'renderVideo')
    .mockRejectedValueOnce(
      new AppError('job/interrupted', 'the codec was reclaimed'),
    );

  expect(await exportFormats(['zip'])).toMatchObject([{status: 'done'}]);
});

it('exports only the formats with video when there is no step', async () => {
  const {exportFormats} = await setUpExports({steps: []});

  expect(await exportFormats(['mp4Square', 'html', 'zip'])).toMatchObject([
    {status: 'done'},
    {status: 'failed', errorCode: 'export/no-steps'},
    {status: 'done'},
  ]);
});

describe('Cancel', () => {
  it('leaves no row, file or notification', async () => {
    const {startSlowExport, service, listFileNames, fakes} =
      await setUpExports();
    const {completion} = await startSlowExport(['zip', 'html']);

    await service.cancelExports(PROJECT_ID);

    expect(await completion).toEqual([]);
    expect(await listFileNames()).toEqual([]);
    expect(fakes.calls.notifications).toEqual([]);
  });

  it('keeps finished exports', async () => {
    const {exportFormats, startSlowExport, service, listStatuses} =
      await setUpExports();
    await exportFormats(['html']);
    await startSlowExport();

    await service.cancelExports(PROJECT_ID);

    expect(listStatuses()).toEqual(['done']);
  });
});

describe('a failed format', () => {
  async function failZipExport() {
    const setup = await setUpExports({project: {title: 'Pay'}});
    setup.fakes.state.behaviors.zipWriter = 'refusing';
    const records = await setup.exportFormats(['zip', 'html']);
    setup.fakes.state.behaviors.zipWriter = 'normal';
    return {...setup, records};
  }

  it('keeps its row and stops no other', async () => {
    const {records} = await failZipExport();

    expect(records).toMatchObject([
      {status: 'failed', errorCode: 'export/failed'},
      {status: 'done'},
    ]);
  });

  it('leaves no partial file', async () => {
    const {listFileNames} = await failZipExport();

    expect(await listFileNames()).toEqual(['pay-guide.html']);
  });

  it('is notified as a failure', async () => {
    const {fakes} = await failZipExport();

    expect(fakes.calls.notifications).toMatchObject([
      {title: 'Your export didn’t finish'},
    ]);
  });

  it('is retried with the options that the user changed', async () => {
    const {service, records} = await failZipExport();

    const retriedRecords = await service.retryExport(
      PROJECT_ID,
      records[0].id,
      {isMaskingEnabled: false},
    );

    expect(retriedRecords).toMatchObject([
      {status: 'done', masksApplied: false, isSoundIncluded: true},
    ]);
  });

  it('is retried in its row, once for a double tap', async () => {
    const {service, records, listStatuses} = await failZipExport();
    const retryExport = () => service.retryExport(PROJECT_ID, records[0].id);

    await Promise.all([retryExport(), retryExport()]);

    expect(listStatuses()).toEqual(['done', 'done']);
  });
});
