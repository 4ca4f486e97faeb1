import type {ExportRecord} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import {throwIfAborted} from '../../jobs/cancellation';
import type {ProjectJob} from '../../jobs/projectJob';
import {readExportSource, type ExportOptions} from '../content/exportSource';
import {createExportRenderer} from '../formats/exportRenderer';
import {createWorkTracker} from '../formats/workPlan';
import type {ExportRecords} from './exportRecords';
import {runExport, toExportError} from './runExport';

/** The exports that one request asked for. */
export type ExportBatch = {
  queuedRecords: ExportRecord[];
  options: ExportOptions;
  onProgress: ProgressListener;
};

/**
 * Exports each record from one snapshot of the project. A format that fails is marked
 * so and stops no other. Rejects on cancellation, or when no format could start.
 */
export async function runBatch(
  job: ProjectJob,
  records: ExportRecords,
  {queuedRecords, options, onProgress}: ExportBatch,
): Promise<void> {
  const source = await readExportSource(job, options);
  const formats = queuedRecords.map(record => record.format);
  const tracker = createWorkTracker(formats, source.guide, onProgress);
  await job.storage.files.withTemporaryDirectory(async cacheDirectory => {
    const renderer = createExportRenderer(job, source, cacheDirectory, tracker);
    for (const record of queuedRecords) {
      try {
        await runExport(renderer, records, record);
      } catch (error) {
        throwIfAborted(job.signal);
        const exportError = await toExportError(error, job.platform.deviceInfo);
        records.markFailed(record.projectId, [record.id], exportError);
      }
      tracker.finishFormat(record.format);
    }
  });
}
