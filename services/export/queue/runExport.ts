import {noop, sumBy} from 'es-toolkit';
import {
  AppError,
  containsVideo,
  toAppError,
  type ExportFormat,
  type ExportRecord,
} from '../../../models';
import type {DeviceInfo} from '../../interfaces';
import {throwIfAborted} from '../../jobs/cancellation';
import {runResumable} from '../../jobs/runResumable';
import {getExportDirectory} from '../../storage/paths';
import {getExportFileName} from '../fileNames';
import type {ExportRenderer} from '../formats/exportRenderer';
import {estimatePeakBytes} from '../formats/workPlan';
import {writeFormat} from '../formats/writeFormat';
import type {ExportRecords} from './exportRecords';

/** An export leaves this much storage for the system and the app's records. */
const RESERVED_BYTES = 50e6;

/** Encoders and the PDF and ZIP libraries report a full volume under codes of their own. */
export async function toExportError(
  error: unknown,
  deviceInfo: DeviceInfo,
): Promise<AppError> {
  const {code, message} = toAppError(error, 'export/failed');
  const freeBytes = await deviceInfo.getFreeBytes().catch(() => Infinity);
  const isStorageFull =
    code === 'storage/full' ||
    (code === 'export/failed' && freeBytes < RESERVED_BYTES);
  return new AppError(isStorageFull ? 'export/storage-full' : code, message);
}

async function assertCanWrite(
  {job, source}: ExportRenderer,
  format: ExportFormat,
): Promise<void> {
  const {fileSystem, deviceInfo} = job.platform;
  if (!source.guide.hasSteps && !containsVideo(format)) {
    throw new AppError(
      'export/no-steps',
      `format ${format} needs a step inside the trim range`,
    );
  }
  if (!(await fileSystem.exists(source.videoPath))) {
    throw new AppError('video/missing', `${source.videoPath} does not exist`);
  }
  const requiredBytes =
    RESERVED_BYTES + estimatePeakBytes(format, source.guide);
  const freeBytes = await deviceInfo.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'export/storage-full',
      `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`,
    );
  }
}

/** Writes the export and saves its record as `done`. A rejection leaves no file. */
export async function runExport(
  renderer: ExportRenderer,
  records: ExportRecords,
  record: ExportRecord,
): Promise<void> {
  const {job, source} = renderer;
  const {files} = job.storage;
  const {projectId, format} = record;
  const exportDirectory = getExportDirectory(projectId, record.id);
  const fileName = getExportFileName(source.guide, format);
  const path = `${exportDirectory}/${fileName}`;
  try {
    // A retried export whose files were partly missing still has the others.
    await files.deletePath(exportDirectory);
    await assertCanWrite(renderer, format);
    records.putRecords(projectId, [{...record, status: 'running'}]);
    await runResumable(job.platform.appLifecycle, job.signal, () =>
      files.withTemporaryDirectory(async directory => {
        await writeFormat(renderer, format, `${directory}/${fileName}`);
        throwIfAborted(job.signal);
        await files.commitPath(`${directory}/${fileName}`, path);
      }),
    );
    const writtenFiles = await files.listFiles(exportDirectory);
    records.putRecords(projectId, [
      {
        ...record,
        status: 'done',
        path,
        sizeBytes: sumBy(writtenFiles, file => file.sizeBytes),
        privacyFingerprint: source.privacyFingerprint,
      },
    ]);
  } catch (error) {
    await files.deletePath(exportDirectory).catch(noop);
    throw error;
  }
}
