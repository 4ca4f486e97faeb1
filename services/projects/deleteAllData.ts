import {AppError, toAppError} from '../../models';
import type {BroadcastInbox} from '../interfaces';
import type {ServiceContext} from '../serviceContext';
import {writeSchemaVersion} from '../storage/migrations';
import {
  EXPORTS_DIRECTORY,
  PROJECTS_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../storage/paths';
import {deleteProject} from './deleteProject';

async function clearInbox(inbox: BroadcastInbox): Promise<void> {
  try {
    const {broadcasts, interruptedVideos} = await inbox.listEntries();
    for (const {name} of [...broadcasts, ...interruptedVideos]) {
      await inbox.deleteEntry(name);
    }
    await inbox.deleteOrphanSidecars();
  } catch (error) {
    if (toAppError(error).code !== 'inbox/unavailable') {
      throw error;
    }
  }
}

/** Returns the app to its freshly installed state. Rejects with `capture/busy` during a recording. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const {platform, storage} = context;
  const isBroadcasting =
    (await platform.captureService.getAvailability()) === 'broadcasting';
  const projects = storage.projects.listProjects();
  if (
    isBroadcasting ||
    projects.some(project => project.status === 'recording')
  ) {
    throw new AppError('capture/busy', 'a recording is in progress');
  }
  for (const projectId of [
    ...projects.map(project => project.id),
    ...storage.projects.listCorruptProjectIds(),
  ]) {
    await deleteProject(context, projectId);
  }
  for (const directory of [
    PROJECTS_DIRECTORY,
    EXPORTS_DIRECTORY,
    TEMPORARY_DIRECTORY,
  ]) {
    await storage.files.deletePath(directory);
  }
  storage.settings.resetSettings();
  platform.keyValueStore.deleteAllKeys();
  writeSchemaVersion(platform.keyValueStore);
  await clearInbox(platform.broadcastInbox);
  await platform.fileSystem.clearCaches();
  await platform.notifier.cancelAllNotifications();
}
