import type {ServiceContext} from '../serviceContext';
import {
  getProjectDirectory,
  getProjectExportsDirectory,
} from '../storage/paths';

/** Marks a project directory whose deletion has started. A rename is atomic and needs no free storage. */
export const TOMBSTONE_SUFFIX = '.deleted';

/** Stops the project's jobs, then deletes its records and files. Safe to repeat after a kill. */
export async function deleteProject(
  {platform: {fileSystem}, storage, jobs}: ServiceContext,
  projectId: string,
): Promise<void> {
  const directory = storage.files.resolvePath(getProjectDirectory(projectId));
  const tombstoneDirectory = directory + TOMBSTONE_SUFFIX;
  await jobs.cancelJobs(projectId);
  if (await fileSystem.exists(directory)) {
    await fileSystem.deletePath(tombstoneDirectory);
    await fileSystem
      .movePath(directory, tombstoneDirectory)
      .catch(async error => {
        // A concurrent deletion of the same project may have moved it first.
        if (await fileSystem.exists(directory)) {
          throw error;
        }
      });
  }
  storage.deleteProjectRecords(projectId);
  // Until the record was deleted, an open screen could start another job.
  await jobs.cancelJobs(projectId);
  await storage.files.deletePath(getProjectExportsDirectory(projectId));
  await fileSystem.deletePath(directory);
  await fileSystem.deletePath(tombstoneDirectory);
}
