import {resolveLanguageTag} from '../models';
import {i18n} from '../translation';
import {createImportService, type ImportService} from './capture/importService';
import {
  createRecordingService,
  type RecordingService,
} from './capture/recordingService';
import {createExportService, type ExportService} from './export/exportService';
import {createGuideService, type GuideService} from './guide/guideService';
import type {PlatformServices} from './interfaces';
import {createJobRunner} from './jobs/jobRunner';
import {
  createNotificationService,
  type NotificationService,
} from './notifications/notificationService';
import {
  createPrivacyService,
  type PrivacyService,
} from './privacy/privacyService';
import {
  createProcessingService,
  type ProcessingService,
} from './processing/processingService';
import {
  createProjectService,
  type ProjectService,
} from './projects/projectService';
import {recoverProjects} from './projects/recoverProjects';
import type {ServiceContext} from './serviceContext';
import {openStorage} from './storage';
import {TEMPORARY_DIRECTORY} from './storage/paths';

export type AppServices = ServiceContext & {
  projects: ProjectService;
  recording: RecordingService;
  imports: ImportService;
  processing: ProcessingService;
  guide: GuideService;
  privacy: PrivacyService;
  exports: ExportService;
  notifications: NotificationService;
};

/**
 * Opens storage, creates the services and resumes interrupted work.
 * Rejects with `storage/newer-version`, before touching any data, for an unknown schema version.
 */
export async function startServices(
  platform: PlatformServices,
): Promise<AppServices> {
  await i18n.changeLanguage(
    resolveLanguageTag(platform.deviceInfo.getLanguageTags()),
  );
  const storage = await openStorage(platform);
  const context: ServiceContext = {
    platform,
    storage,
    jobs: createJobRunner(platform, storage),
  };
  const notifications = createNotificationService(context);
  const processing = createProcessingService(context, notifications);
  const services: AppServices = {
    ...context,
    projects: createProjectService(context),
    recording: createRecordingService(context, processing),
    imports: createImportService(context, processing),
    processing,
    guide: createGuideService(context),
    privacy: createPrivacyService(context),
    exports: createExportService(context, notifications),
    notifications,
  };

  // A failed cleanup must not prevent the launch; the next launch repeats it.
  await Promise.allSettled([
    storage.files.deletePath(TEMPORARY_DIRECTORY),
    platform.fileSystem.clearCaches(),
    platform.broadcastInbox.deleteOrphanSidecars(),
  ]);
  await recoverProjects(context, processing);
  await services.exports.recoverExports();
  return services;
}
