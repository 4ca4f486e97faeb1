import type {CaptureResult, CaptureSettings} from '../../models';
import type {Unsubscribe} from './taskOptions';

/** `broadcasting`: this app's own broadcast is running. `busy`: any other capture is. */
export type CaptureAvailability =
  | 'available'
  | 'restricted'
  | 'busy'
  | 'broadcasting';

export interface CaptureService {
  getAvailability(): Promise<CaptureAvailability>;
  /** Resolves once capture runs. `outputPath` stays repairable if the process is killed. */
  startRecording(outputPath: string, settings: CaptureSettings): Promise<void>;
  stopRecording(): Promise<CaptureResult>;
  /**
   * Reports an in-app recording that ended without `stopRecording`, after its file
   * is finalized. The file is absent when no frame was captured.
   */
  subscribeToRecordingEnd(
    listener: (result: CaptureResult) => void,
  ): Unsubscribe;
  /** Opens the system picker or consent prompt. The recording arrives in the inbox. */
  startBroadcast(settings: CaptureSettings): Promise<void>;
}
