import {Platform} from 'react-native';
import {captureResultSchema} from '../../models';
import NativeCapture from '../../specs/NativeCapture';
import type {CaptureAvailability, CaptureService} from '../interfaces';
import {awaitNative} from './callNative';
import {permissions} from './permissions';

/** Android captures app audio only with the microphone permission, also without narration. */
async function requestAppAudioPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    await permissions.requestPermission('microphone');
  }
}

export const captureService: CaptureService = {
  getAvailability: async () =>
    (await awaitNative(
      NativeCapture.getAvailability(),
      'capture/unavailable',
    )) as CaptureAvailability,
  async startRecording(outputPath, settings) {
    await requestAppAudioPermission();
    await awaitNative(
      NativeCapture.startRecording(outputPath, JSON.stringify(settings)),
      'capture/failed',
    );
  },
  stopRecording: async () =>
    captureResultSchema.parse(
      await awaitNative(NativeCapture.stopRecording(), 'capture/failed'),
    ),
  subscribeToRecordingEnd(listener) {
    const subscription = NativeCapture.onRecordingEnd(result =>
      listener(captureResultSchema.parse(result)),
    );
    return () => subscription.remove();
  },
  async startBroadcast(settings) {
    await requestAppAudioPermission();
    await awaitNative(
      NativeCapture.startBroadcast(JSON.stringify(settings)),
      'capture/failed',
    );
  },
};
