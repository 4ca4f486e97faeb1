import {delay} from 'es-toolkit';
import type {FakePlatformOptions} from '../../dev/fakes';
import type {
  ExportFormat,
  Mask,
  Project,
  Step,
  TranscriptSegment,
} from '../../models';
import type {ExportRequest} from '../../services/export/exportReview';
import {createExportService} from '../../services/export/exportService';
import {createNotificationService} from '../../services/notifications/notificationService';
import {
  EXPORTS_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../../services/storage/paths';
import {createTestContext} from './jobs';
import {createStep, PROJECT_ID} from './records';

export type ProjectContent = {
  project?: Partial<Project>;
  steps?: Step[];
  masks?: Mask[];
  segments?: TranscriptSegment[];
};

/** An export service for one stored, ready project. */
export async function setUpExports(
  content: ProjectContent = {},
  options?: FakePlatformOptions,
) {
  const {fakes, context, storage, job} = await createTestContext(
    content.project,
    options,
  );
  storage.steps.saveRecords(PROJECT_ID, content.steps ?? [createStep()]);
  storage.masks.saveRecords(PROJECT_ID, content.masks ?? []);
  storage.transcriptSegments.saveRecords(PROJECT_ID, content.segments ?? []);
  const service = createExportService(
    context,
    createNotificationService(context),
  );

  const exportFormats = (
    formats: ExportFormat[],
    overrides: Partial<ExportRequest> = {},
  ) =>
    service.startExport({
      projectId: PROJECT_ID,
      formats,
      isMaskingEnabled: true,
      isSoundIncluded: true,
      isUnreviewedConfirmed: false,
      ...overrides,
    });
  const listStatuses = () =>
    service.listExports(PROJECT_ID).map(record => record.status);

  return {
    fakes,
    context,
    storage,
    service,
    videoPath: job.videoPath,
    exportFormats,
    listStatuses,
    /** The fake PDF holds its HTML. */
    async exportText(
      format: 'html' | 'pdf' | 'markdown',
      overrides?: Partial<ExportRequest>,
    ) {
      const [{path}] = await exportFormats([format], overrides);
      return context.platform.fileSystem.readText(
        storage.files.resolvePath(
          format === 'markdown' ? `${path}/report.md` : path,
        ),
      );
    },
    /** Resolves while the first format, a video, is rendering. `finishExport` lets it end. */
    async startSlowExport(formats: ExportFormat[] = ['mp4Square']) {
      fakes.state.behaviors.videoExporter = 'slow';
      fakes.state.slowDelayMs = Infinity;
      const completion = exportFormats(formats);
      while (!listStatuses().includes('running')) {
        await delay(0);
      }
      return {
        completion,
        finishExport() {
          fakes.state.behaviors.videoExporter = 'normal';
          return completion;
        },
      };
    },
    /** The names of all exported and temporary files. */
    async listFileNames() {
      const entryLists = await Promise.all(
        [EXPORTS_DIRECTORY, TEMPORARY_DIRECTORY].map(storage.files.listFiles),
      );
      return entryLists
        .flat()
        .map(entry => entry.name)
        .sort();
    },
  };
}
