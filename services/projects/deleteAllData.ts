import {AppError, toAppError} from '../../models';
import type {BroadcastInbox} from '../interfaces';
import type {ServiceContext} from '../serviceContext';
import type {Storage} from '../storage';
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

function assertNoRecording(storage: Storage, isBroadcasting: boolean): void {
  if (
    isBroadcasting ||
    storage.projects.listProjects().some(({status}) => status === 'recording')
  ) {
    throw new AppError('capture/busy', 'a recording is in progress');
  }
}

function listProjectIds({projects}: Storage): string[] {
  return [
    ...projects.listProjects().map(project => project.id),
    ...projects.listCorruptProjectIds(),
  ];
}

/** Returns the app to its freshly installed state. Rejects with `capture/busy` during a recording. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const {platform, storage} = context;
  const isBroadcasting =
    (await platform.captureService.getAvailability()) === 'broadcasting';
  assertNoRecording(storage, isBroadcasting);

  // The inbox is emptied first, and the list is read again each time, since an import can add a project meanwhile.
  await clearInbox(platform.broadcastInbox);
  while (listProjectIds(storage).length > 0) {
    assertNoRecording(storage, isBroadcasting);
    await deleteProject(context, listProjectIds(storage)[0]);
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
  await platform.fileSystem.clearCaches();
  await platform.notifier.cancelAllNotifications();
}
