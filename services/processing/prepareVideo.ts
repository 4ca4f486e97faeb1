import {AppError} from '../../models';
import type {ProjectJob} from '../jobs/projectJob';
import {getRemuxedVideoPath, getVideoPath} from '../storage/paths';

/** Five minutes above the capture limit, which a recording can overrun slightly. */
const MAX_PROCESSING_DURATION_MS = 65 * 60 * 1000;

/** Replaces an unfinalized recording with a seekable copy. A kill at any point loses neither. */
async function remuxRecording({
  platform,
  storage,
  project,
  videoPath,
}: ProjectJob): Promise<void> {
  const remuxedPath = getRemuxedVideoPath(project.id);
  if (project.videoPath !== remuxedPath) {
    await storage.files.withTemporaryDirectory(async directory => {
      const outputPath = `${directory}/remuxed.mp4`;
      await platform.videoExporter.remuxVideo(videoPath, outputPath);
      await platform.frameReader.readMetadata(outputPath);
      await storage.files.commitPath(outputPath, remuxedPath);
    });
    storage.projects.updateProject(project.id, {videoPath: remuxedPath});
  }
  await storage.files.deletePath(getVideoPath(project.id));
  storage.projects.updateProject(project.id, {needsRemux: false});
}

/** Stores the video's metadata in the project. Throws when the video cannot be processed. */
export async function prepareVideo(job: ProjectJob): Promise<void> {
  const {platform, storage, project} = job;
  if (project.needsRemux) {
    await remuxRecording(job);
  }
  const videoPath = storage.files.resolvePath(
    storage.projects.getProject(project.id).videoPath,
  );
  const metadata = await platform.frameReader.readMetadata(videoPath);
  const videoSizeBytes = await platform.fileSystem.getFileSize(videoPath);
  storage.projects.updateProject(project.id, {...metadata, videoSizeBytes});
  if (metadata.durationMs > MAX_PROCESSING_DURATION_MS) {
    throw new AppError(
      'video/too-long',
      `durationMs must be at most ${MAX_PROCESSING_DURATION_MS}, received ${metadata.durationMs}`,
    );
  }
}
