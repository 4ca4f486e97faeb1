import NativeTranscriber from '../../specs/NativeTranscriber';
import type {Transcriber} from '../interfaces';
import {awaitNative, runNativeTask} from './callNative';

export const transcriber: Transcriber = {
  async transcribeVideo(videoPath, language, options) {
    const {isSupported, segments} = await runNativeTask(
      NativeTranscriber,
      options,
      taskId =>
        awaitNative(
          NativeTranscriber.transcribeVideo(taskId, videoPath, language),
          'transcription/failed',
        ),
    );
    if (!isSupported) {
      return 'unsupported';
    }
    return segments.map(({words, ...segment}) =>
      words.length > 0 ? {...segment, words} : segment,
    );
  },
};
