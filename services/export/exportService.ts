import type {NotificationService} from '../notifications/notificationService';
import type {ServiceContext} from '../serviceContext';
import {EXPORTS_DIRECTORY} from '../storage/paths';

export type ExportService = {
  /** Deletes the exports of projects that no longer exist. Never rejects. */
  recoverExports(): Promise<void>;
};

export function createExportService(
  {platform: {fileSystem}, storage}: ServiceContext,
  _notifications: NotificationService,
): ExportService {
  return {
    async recoverExports() {
      const entries = await fileSystem
        .listDirectory(storage.files.resolvePath(EXPORTS_DIRECTORY))
        .catch(() => []);
      const orphanEntries = entries.filter(
        ({name}) =>
          !storage.projects.findProject(name) &&
          !storage.projects.listCorruptProjectIds().includes(name),
      );
      await Promise.allSettled(
        orphanEntries.map(entry => fileSystem.deletePath(entry.path)),
      );
    },
  };
}
