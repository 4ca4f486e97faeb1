import {rm} from 'node:fs/promises';
import {toAppError} from '../../models';
import type {VideoExporter} from '../../services/interfaces';
import {runProcess} from './childProcess';
import {probeVideo} from './probeVideo';
import {renderStillImage} from './render/renderStillImage';
import {renderVideo} from './render/renderVideo';

async function remuxVideo(
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  await probeVideo(sourcePath);
  await runProcess(
    'ffmpeg',
    [
      ['-v', 'error', '-nostdin', '-fflags', '+discardcorrupt'],
      ['-i', sourcePath, '-map', '0:v:0', '-map', '0:a?', '-c', 'copy'],
      ['-movflags', '+faststart', '-f', 'mp4', '-y', outputPath],
    ].flat(),
    {errorCode: 'video/unreadable'},
  );
}

async function deleteOutputOnFailure<Result>(
  outputPath: string,
  task: Promise<Result>,
): Promise<Result> {
  try {
    return await task;
  } catch (error) {
    await rm(outputPath, {force: true});
    throw toAppError(error, 'export/failed');
  }
}

export const desktopVideoExporter: VideoExporter = {
  renderVideo: (plan, options) =>
    deleteOutputOnFailure(plan.outputPath, renderVideo(plan, options)),
  renderStillImage: plan =>
    deleteOutputOnFailure(plan.outputPath, renderStillImage(plan)),
  remuxVideo: (sourcePath, outputPath) =>
    deleteOutputOnFailure(outputPath, remuxVideo(sourcePath, outputPath)),
};
