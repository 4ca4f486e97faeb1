import NativeVideoExporter from '../../specs/NativeVideoExporter';
import type {VideoExporter} from '../interfaces';
import {awaitNative, runNativeTask} from './callNative';

export const videoExporter: VideoExporter = {
  renderVideo: (plan, options) =>
    runNativeTask(NativeVideoExporter, options, taskId =>
      awaitNative(
        NativeVideoExporter.renderVideo(taskId, JSON.stringify(plan)),
        'export/failed',
      ),
    ),
  renderStillImage: plan =>
    awaitNative(
      NativeVideoExporter.renderStillImage(JSON.stringify(plan)),
      'export/failed',
    ),
  remuxVideo: (sourcePath, outputPath) =>
    awaitNative(
      NativeVideoExporter.remuxVideo(sourcePath, outputPath),
      'video/unreadable',
    ),
};
