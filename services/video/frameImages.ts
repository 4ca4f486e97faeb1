import type {ProjectJob} from '../jobs/projectJob';
import {getImagesDirectory} from '../storage/paths';
import {snapToFrame} from './clock';
import {getRotationAt} from './rotation';

const MAX_WIDTH_PX = {screenshot: 1080, thumbnail: 240};

export type FrameImageKind = keyof typeof MAX_WIDTH_PX;

/**
 * Returns the relative path of an upright, unmasked image of the frame at `atMs`,
 * and renders it unless it exists. For display inside the app only.
 */
export async function ensureFrameImage(
  job: ProjectJob,
  kind: FrameImageKind,
  atMs: number,
): Promise<string> {
  const {platform, storage, project} = job;
  const frameTimeMs = snapToFrame(atMs);
  const relativePath = `${getImagesDirectory(
    project.id,
  )}/${kind}-${frameTimeMs}.jpg`;
  await job.yieldIfDue();
  if (
    await platform.fileSystem.exists(storage.files.resolvePath(relativePath))
  ) {
    return relativePath;
  }
  await storage.files.withTemporaryDirectory(async directory => {
    const outputPath = `${directory}/frame.jpg`;
    await platform.videoExporter.renderStillImage({
      sourcePath: job.videoPath,
      outputPath,
      atMs: frameTimeMs,
      maskRegions: [],
      rotationDegrees: getRotationAt(project.orientationChanges, frameTimeMs),
      maxWidthPx: MAX_WIDTH_PX[kind],
      format: 'jpeg',
    });
    await job.yieldIfDue();
    await storage.files.commitPath(outputPath, relativePath);
  });
  return relativePath;
}
