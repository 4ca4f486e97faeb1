import type {LanguageTag, SpokenSegment} from '../../models';
import type {TaskOptions} from './taskOptions';

export interface Transcriber {
  /** Returns `unsupported` without an installed on-device model or the permission to use it. */
  transcribeVideo(
    videoPath: string,
    language: LanguageTag,
    options: TaskOptions,
  ): Promise<SpokenSegment[] | 'unsupported'>;
}
