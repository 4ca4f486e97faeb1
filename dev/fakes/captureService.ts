import {AppError, type CaptureResult, type StopReason} from '../../models';
import type {CaptureService} from '../../services/interfaces';
import type {BroadcastOptions, WriteRecording} from './broadcasts';
import type {CallLog} from './callLog';
import {createEventEmitter} from './eventEmitter';
import type {FakeState} from './fakeState';

export type FakeCaptureService = CaptureService & {
  interruptRecording(stopReason: StopReason): void;
};

export function createFakeCaptureService(
  state: FakeState,
  calls: CallLog,
  writeRecording: WriteRecording,
  addBroadcast: (options: BroadcastOptions) => Promise<string>,
): FakeCaptureService {
  const recordingEnd = createEventEmitter<CaptureResult>();
  let activeRecording: {path: string; hasMic: boolean} | undefined;

  function endRecording(stopReason: StopReason): CaptureResult {
    if (!activeRecording) {
      throw new AppError('capture/failed', 'no recording is active');
    }
    const result = {...activeRecording, stopReason, orientationChanges: []};
    activeRecording = undefined;
    return result;
  }

  return {
    getAvailability: async () =>
      activeRecording ? 'busy' : state.captureAvailability,
    async startRecording(outputPath, settings) {
      calls.captureSettings.push(settings);
      await writeRecording(outputPath, settings.isMicrophoneEnabled);
      activeRecording = {
        path: outputPath,
        hasMic: settings.isMicrophoneEnabled,
      };
    },
    stopRecording: async () => endRecording('user'),
    subscribeToRecordingEnd: recordingEnd.subscribe,
    async startBroadcast(settings) {
      calls.captureSettings.push(settings);
      await addBroadcast({hasMic: settings.isMicrophoneEnabled});
    },
    interruptRecording: stopReason =>
      recordingEnd.emitEvent(endRecording(stopReason)),
  };
}
