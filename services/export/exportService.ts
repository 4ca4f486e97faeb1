import {uniq} from 'es-toolkit';
import {AppError, type ExportRecord} from '../../models';
import type {TaskOptions, Unsubscribe} from '../interfaces';
import {createSingleFlight} from '../jobs/singleFlight';
import type {NotificationService} from '../notifications/notificationService';
import type {ServiceContext} from '../serviceContext';
import {createId} from '../storage/createId';
import {buildPreviewHtml} from './buildPreviewHtml';
import {createExportFiles, type ExportFiles} from './exportFiles';
import {
  getExportReview,
  type ExportRequest,
  type ExportReview,
} from './exportReview';
import {getPrivacyFingerprint} from './privacyFingerprint';
import type {ExportProgressStore} from './queue/exportProgress';
import {createExportQueue} from './queue/exportQueue';
import {createExportRecords} from './queue/exportRecords';
import {recoverExports} from './queue/recoverExports';

/** The answers to the review prompts. Masking and sound default to those of the failed export. */
export type RetryOptions = Partial<
  Omit<ExportRequest, 'projectId' | 'formats'>
>;

export type ExportService = ExportFiles & {
  progress: ExportProgressStore;
  /** Calls `listener` whenever `getReview`, `listExports` or `isOutdated` may return something else. */
  subscribe(listener: () => void): Unsubscribe;
  getReview(projectId: string): ExportReview;
  /**
   * Oldest first; the same array until it changes. Unlike `storage.exports`, it includes
   * failures that full storage kept from being written.
   */
  listExports(projectId: string): ExportRecord[];
  /** True for a done export that was made before the accepted masks or the custom terms changed. */
  isOutdated(record: ExportRecord): boolean;
  /**
   * Queues one record per format and resolves with them when all are `done` or `failed`.
   * An equal request in flight is joined. Rejects, and adds no record, with
   * `export/not-ready`, `export/unreviewed` or `export/storage-full`.
   */
  startExport(request: ExportRequest): Promise<ExportRecord[]>;
  /** Repeats a failed export in its row, under the same review rules as `startExport`. */
  retryExport(
    projectId: string,
    exportId: string,
    options?: RetryOptions,
  ): Promise<ExportRecord[]>;
  /** Removes the project's queued and running exports. `startExport` resolves with those that had ended. */
  cancelExports(projectId: string): Promise<void>;
  /** Returns the masked, redacted HTML guide. Rejects with `export/no-steps`. */
  buildPreviewHtml(
    projectId: string,
    options?: Partial<TaskOptions>,
  ): Promise<string>;
  /** Fails the exports that a kill interrupted and deletes their files. Never rejects. */
  recoverExports(): Promise<void>;
};

export function createExportService(
  context: ServiceContext,
  notifications: NotificationService,
): ExportService {
  const {storage, jobs} = context;
  const records = createExportRecords(context);
  const {progress, enqueueRequest} = createExportQueue(
    context,
    records,
    notifications,
  );
  const runOnce = createSingleFlight<ExportRecord[]>();

  return {
    ...createExportFiles(context, records),
    progress,
    subscribe(listener) {
      const subscriptions = [storage, records, jobs.activeJobs].map(store =>
        store.subscribe(listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    getReview: projectId => getExportReview(context, projectId),
    listExports: records.listRecords,
    isOutdated: ({projectId, status, privacyFingerprint}) =>
      status === 'done' &&
      privacyFingerprint !==
        getPrivacyFingerprint(
          storage.masks.listRecords(projectId),
          storage.projects.findProject(projectId)?.customTerms ?? [],
        ),
    startExport: request =>
      runOnce(JSON.stringify(request), async () => {
        const formats = uniq(request.formats);
        if (formats.length === 0) {
          throw new AppError('input/invalid', 'formats must not be empty');
        }
        return enqueueRequest(
          {...request, formats},
          formats.map(() => createId()),
        );
      }),
    retryExport: (projectId, exportId, options = {}) =>
      runOnce(exportId, async () => {
        const record = records.getRecord(projectId, exportId);
        if (record.status !== 'failed') {
          throw new AppError(
            'input/invalid',
            `status must be failed, received ${record.status}`,
          );
        }
        const request = {
          projectId,
          formats: [record.format],
          isMaskingEnabled: options.isMaskingEnabled ?? record.masksApplied,
          isSoundIncluded: options.isSoundIncluded ?? record.isSoundIncluded,
          isUnreviewedConfirmed: options.isUnreviewedConfirmed ?? false,
        };
        return enqueueRequest(request, [exportId]);
      }),
    cancelExports: projectId => jobs.cancelJobs(projectId, 'export'),
    buildPreviewHtml: (projectId, options = {}) =>
      jobs.runJob(projectId, 'images', job => buildPreviewHtml(job, options)),
    recoverExports: () => recoverExports(context, records),
  };
}
