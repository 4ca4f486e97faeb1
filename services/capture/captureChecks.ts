import type {CaptureCheck} from '../../models';
import {i18n} from '../../translation';
import {formatBytes} from '../../translation/formatters';
import type {
  CaptureAvailability,
  PermissionStatus,
  PlatformServices,
} from '../interfaces';

/** Below this, recording cannot start. */
const REQUIRED_FREE_BYTES = 500e6;
/** Below this, a long recording may not fit. */
const RECOMMENDED_FREE_BYTES = 2e9;

type CheckOutcome = Omit<CaptureCheck, 'key'>;

function checkDevice(canCaptureScreen: boolean): CheckOutcome {
  return canCaptureScreen
    ? {result: 'pass', message: i18n.t('captureChecks.deviceReady')}
    : {result: 'fail', message: i18n.t('captureChecks.deviceUnsupported')};
}

function checkStorage(freeBytes: number): CheckOutcome {
  const size = formatBytes(freeBytes, i18n.language);
  if (freeBytes < REQUIRED_FREE_BYTES) {
    const requiredSize = formatBytes(REQUIRED_FREE_BYTES, i18n.language);
    return {
      result: 'fail',
      message: i18n.t('captureChecks.storageFull', {size, requiredSize}),
      remedy: 'manageStorage',
    };
  }
  if (freeBytes < RECOMMENDED_FREE_BYTES) {
    return {
      result: 'warn',
      message: i18n.t('captureChecks.storageLow', {size}),
      remedy: 'manageStorage',
    };
  }
  return {result: 'pass', message: i18n.t('captureChecks.storageFree', {size})};
}

function checkMicrophone(
  status: PermissionStatus,
  isMicrophoneEnabled: boolean,
): CheckOutcome {
  if (!isMicrophoneEnabled) {
    return {result: 'pass', message: i18n.t('captureChecks.microphoneOff')};
  }
  if (status === 'granted') {
    return {result: 'pass', message: i18n.t('captureChecks.microphoneGranted')};
  }
  return {
    result: 'warn',
    message: i18n.t('captureChecks.microphoneDenied'),
    remedy: status === 'blocked' ? 'openSystemSettings' : 'requestMicrophone',
  };
}

function checkPhotos(status: PermissionStatus): CheckOutcome {
  switch (status) {
    case 'granted':
      return {result: 'pass', message: i18n.t('captureChecks.photosGranted')};
    case 'requestable':
      return {
        result: 'pass',
        message: i18n.t('captureChecks.photosRequestable'),
      };
    case 'blocked':
      return {
        result: 'warn',
        message: i18n.t('captureChecks.photosDenied'),
        remedy: 'openSystemSettings',
      };
  }
}

function checkAvailability(availability: CaptureAvailability): CheckOutcome {
  const message = i18n.t(`captureChecks.availability.${availability}`);
  if (availability === 'available') {
    return {result: 'pass', message};
  }
  return {
    result: 'fail',
    message,
    remedy: availability === 'restricted' ? 'openSystemSettings' : 'checkAgain',
  };
}

/** Runs the five checks, in display order. Never prompts. */
export async function runCaptureChecks(
  {deviceInfo, permissions, captureService}: PlatformServices,
  isMicrophoneEnabled: boolean,
): Promise<CaptureCheck[]> {
  const [
    canCaptureScreen,
    freeBytes,
    microphoneStatus,
    photosStatus,
    availability,
  ] = await Promise.all([
    deviceInfo.canCaptureScreen(),
    deviceInfo.getFreeBytes(),
    permissions.checkPermission('microphone'),
    permissions.checkPermission('photos'),
    captureService.getAvailability(),
  ]);
  return [
    {key: 'device', ...checkDevice(canCaptureScreen)},
    {key: 'storage', ...checkStorage(freeBytes)},
    {
      key: 'micPermission',
      ...checkMicrophone(microphoneStatus, isMicrophoneEnabled),
    },
    {key: 'photoPermission', ...checkPhotos(photosStatus)},
    {key: 'replayKit', ...checkAvailability(availability)},
  ];
}
