import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../interfaces';

/** Android's share targets save with their own permissions, so `photos` needs none there. */
const SYSTEM_PERMISSIONS: Partial<Record<PermissionName, Permission>> =
  Platform.OS === 'ios'
    ? {
        microphone: PERMISSIONS.IOS.MICROPHONE,
        photos: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
      }
    : {microphone: PERMISSIONS.ANDROID.RECORD_AUDIO};

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// Android's `check` never reports `blocked`. A permission that was refused since
// launch counts as blocked, which also prevents a second prompt for one recording.
const refusedNames = new Set<PermissionName>();

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const permission = SYSTEM_PERMISSIONS[name];
  const status = permission ? STATUSES[await check(permission)] : 'granted';
  return status === 'requestable' && refusedNames.has(name)
    ? 'blocked'
    : status;
}

export const permissions: Permissions = {
  checkPermission,
  async requestPermission(name) {
    const permission = SYSTEM_PERMISSIONS[name];
    const isRequestable = (await checkPermission(name)) === 'requestable';
    if (
      permission &&
      isRequestable &&
      STATUSES[await request(permission)] !== 'granted'
    ) {
      refusedNames.add(name);
    }
    return checkPermission(name);
  },
  openSystemSettings: () => openSettings(),
};
