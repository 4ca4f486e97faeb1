import {chunk, uniq} from 'es-toolkit';
import type {ProgressListener} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';
import {getImagesDirectory} from '../storage/paths';
import {snapToFrame} from './clock';
import {getRotationAt} from './rotation';

const MAX_WIDTH_PX = {screenshot: 1080, thumbnail: 240};

/** Screenshots that are rendered at once, so that decoding overlaps encoding. */
const SCREENSHOT_CONCURRENCY = 4;

export type FrameImageKind = keyof typeof MAX_WIDTH_PX;

export function getFrameImagePath(
  projectId: string,
  kind: FrameImageKind,
  atMs: number,
): string {
  return `${getImagesDirectory(projectId)}/${kind}-${snapToFrame(atMs)}.jpg`;
}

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
  const relativePath = getFrameImagePath(project.id, kind, atMs);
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

/** Renders the missing screenshots of the frames at `timesMs`. */
export async function ensureScreenshots(
  job: ProjectJob,
  timesMs: number[],
  onProgress: ProgressListener,
): Promise<void> {
  const batches = chunk(uniq(timesMs.map(snapToFrame)), SCREENSHOT_CONCURRENCY);
  for (const [index, batch] of batches.entries()) {
    const renders = batch.map(atMs =>
      ensureFrameImage(job, 'screenshot', atMs),
    );
    // No render may outlive the job, so a failure waits for the rest of its batch.
    await Promise.allSettled(renders);
    await Promise.all(renders);
    onProgress((index + 1) / batches.length);
  }
}
