import {chmod, copyFile, mkdir, stat} from 'node:fs/promises';
import {AppError, type Broadcast} from '../../models';
import type {AppServices} from '../../services';
import {createBroadcastName, getInboxDirectory} from '../fakes/broadcasts';

/** Imports a copy of `sourcePath` as a broadcast, waits for processing, and returns the project id. */
export async function importVideo(
  services: AppServices,
  sourcePath: string,
  sidecar: Partial<Broadcast['sidecar']> = {},
): Promise<string> {
  const stats = await stat(sourcePath).catch(() => undefined);
  if (!stats?.isFile()) {
    throw new AppError('video/missing', `${sourcePath} is not a file`);
  }
  const inboxDirectory = getInboxDirectory(services.platform.fileSystem);
  const name = createBroadcastName();
  const videoPath = `${inboxDirectory}/${name}.mp4`;
  await mkdir(inboxDirectory, {recursive: true});
  await copyFile(sourcePath, videoPath);
  await chmod(videoPath, 0o600);
  const projectId = await services.imports.importBroadcast({
    name,
    videoPath,
    sizeBytes: stats.size,
    modifiedAtMs: Date.now(),
    sidecar: {
      startedAt: new Date(),
      endedAt: new Date(),
      hasMic: false,
      orientationChanges: [],
      ...sidecar,
    },
  });
  await services.jobs.waitUntilIdle();
  return projectId;
}
