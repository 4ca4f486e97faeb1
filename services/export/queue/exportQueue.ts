import {createStore} from 'zustand/vanilla';
import type {ExportRecord} from '../../../models';
import type {ProjectJob} from '../../jobs/projectJob';
import {createSerialQueue} from '../../jobs/serialQueue';
import type {NotificationService} from '../../notifications/notificationService';
import type {ServiceContext} from '../../serviceContext';
import {
  assertExportAllowed,
  getExportReview,
  type ExportRequest,
  type ExportReview,
} from '../exportReview';
import {addProgressEntry, type ExportProgressStore} from './exportProgress';
import {isUnfinished, type ExportRecords} from './exportRecords';
import {runBatch} from './runBatch';
import {toExportError} from './runExport';

export type ExportQueue = {
  progress: ExportProgressStore;
  /** `exportIds` holds one id per format. A record that already has the id is replaced. */
  enqueueRequest(
    request: ExportRequest,
    exportIds: string[],
  ): Promise<ExportRecord[]>;
};

function createQueuedRecords(
  request: ExportRequest,
  exportIds: string[],
): ExportRecord[] {
  return request.formats.map((format, index) => ({
    id: exportIds[index],
    projectId: request.projectId,
    format,
    path: '',
    sizeBytes: 0,
    masksApplied: request.isMaskingEnabled,
    isSoundIncluded: request.isSoundIncluded,
    createdAt: new Date().toISOString(),
    status: 'queued',
  }));
}

/** The user's confirmation does not cover suggestions that appeared while the request waited. */
function assertStillAllowed(
  context: ServiceContext,
  request: ExportRequest,
  confirmedReview: ExportReview,
): void {
  const review = getExportReview(context, request.projectId);
  assertExportAllowed(review, {
    ...request,
    isUnreviewedConfirmed:
      request.isUnreviewedConfirmed &&
      review.unreviewedCount <= confirmedReview.unreviewedCount,
  });
}

/** Runs one request at a time, over all projects. */
export function createExportQueue(
  context: ServiceContext,
  records: ExportRecords,
  notifications: NotificationService,
): ExportQueue {
  const {deviceInfo} = context.platform;
  const progress: ExportProgressStore = createStore(() => []);
  const enqueueTask = createSerialQueue();

  async function runRequest(
    job: ProjectJob,
    request: ExportRequest,
    confirmedReview: ExportReview,
    queuedRecords: ExportRecord[],
  ): Promise<ExportRecord[]> {
    const {projectId} = request;
    const exportIds = queuedRecords.map(({id}) => id);
    const listOwnRecords = (): ExportRecord[] =>
      records.listRecords(projectId).filter(({id}) => exportIds.includes(id));
    const {onProgress, removeEntry} = addProgressEntry(
      progress,
      projectId,
      exportIds,
    );
    try {
      await enqueueTask(job.signal, () => {
        assertStillAllowed(context, request, confirmedReview);
        return runBatch(job, records, {
          queuedRecords,
          options: request,
          onProgress,
        });
      });
    } catch (error) {
      const unfinishedIds = listOwnRecords()
        .filter(isUnfinished)
        .map(({id}) => id);
      if (job.signal.aborted) {
        records.removeRecords(projectId, unfinishedIds);
      } else {
        records.markFailed(
          projectId,
          unfinishedIds,
          await toExportError(error, deviceInfo),
        );
      }
    } finally {
      removeEntry();
    }
    const endedRecords = listOwnRecords();
    if (!job.signal.aborted) {
      const isDone = endedRecords.every(({status}) => status === 'done');
      await notifications.notifyCompletion(
        job,
        isDone ? 'exportDone' : 'exportFailed',
      );
    }
    return endedRecords;
  }

  return {
    progress,
    async enqueueRequest(request, exportIds) {
      const review = getExportReview(context, request.projectId);
      assertExportAllowed(review, request);
      const queuedRecords = createQueuedRecords(request, exportIds);
      try {
        records.putRecords(request.projectId, queuedRecords);
      } catch (error) {
        throw await toExportError(error, deviceInfo);
      }
      return context.jobs.runJob(request.projectId, 'export', job =>
        runRequest(job, request, review, queuedRecords),
      );
    },
  };
}
