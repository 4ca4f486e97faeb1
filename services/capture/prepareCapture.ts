import {AppError, type CaptureSettings} from '../../models';
import type {ServiceContext} from '../serviceContext';
import {runCaptureChecks} from './captureChecks';

/** Capture stops itself, and saves, at either limit. */
const MAX_CAPTURE_DURATION_MS = 60 * 60 * 1000;
const MIN_CAPTURE_FREE_BYTES = 200e6;

/** Repeats the capture checks and asks for undecided permissions. Throws when a check fails. */
export async function prepareCapture({
  platform,
  storage,
}: ServiceContext): Promise<CaptureSettings> {
  const {isMicrophoneEnabled, defaultLanguage} = storage.settings.getSettings();
  const checks = await runCaptureChecks(platform, isMicrophoneEnabled);
  const failedCheck = checks.find(check => check.result === 'fail');
  if (failedCheck) {
    throw new AppError(
      failedCheck.key === 'storage' ? 'storage/full' : 'capture/unavailable',
      `capture check ${failedCheck.key} failed`,
    );
  }
  const hasMicrophone =
    isMicrophoneEnabled &&
    (await platform.permissions.requestPermission('microphone')) === 'granted';
  await platform.notifier.requestPermission();
  return {
    isMicrophoneEnabled: hasMicrophone,
    language: defaultLanguage,
    maxDurationMs: MAX_CAPTURE_DURATION_MS,
    minFreeBytes: MIN_CAPTURE_FREE_BYTES,
  };
}
