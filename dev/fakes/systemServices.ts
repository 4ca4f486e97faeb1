import {delay} from 'es-toolkit';
import type {
  NotificationTarget,
  PlatformServices,
} from '../../services/interfaces';
import type {CallLog} from './callLog';
import {createEventEmitter} from './eventEmitter';
import type {FakeState} from './fakeState';

export type FakeSystem = {
  services: Pick<
    PlatformServices,
    | 'appLifecycle'
    | 'deviceInfo'
    | 'fileSharer'
    | 'haptics'
    | 'notifier'
    | 'permissions'
  >;
  setForeground(isForeground: boolean): void;
  pressNotification(target: NotificationTarget): void;
};

export function createFakeSystem(state: FakeState, calls: CallLog): FakeSystem {
  const foregroundChange = createEventEmitter<boolean>();
  const notificationPress = createEventEmitter<NotificationTarget>();
  let isForeground = true;

  return {
    setForeground(value) {
      isForeground = value;
      foregroundChange.emitEvent(value);
    },
    pressNotification: notificationPress.emitEvent,
    services: {
      appLifecycle: {
        isForeground: () => isForeground,
        subscribeToForeground: foregroundChange.subscribe,
        setWorkActive(isActive) {
          calls.isWorkActive = isActive;
        },
        yieldToEventLoop: () => delay(0),
      },
      deviceInfo: {
        getDescription: () => ({
          appVersion: '1.0.0',
          model: 'Simulated phone',
          osName: 'Simulated OS',
          osVersion: '1.0',
        }),
        getLanguageTags: () => state.languageTags,
        getRegionCode: () => state.regionCode,
        getFreeBytes: async () => (state.isStorageFull ? 0 : state.freeBytes),
        canCaptureScreen: async () => state.canCaptureScreen,
      },
      fileSharer: {
        async shareFiles(paths) {
          calls.sharedPaths.push(paths);
        },
        async saveFile(path) {
          calls.savedPaths.push(path);
          return true;
        },
      },
      haptics: {playEffect: effect => calls.hapticEffects.push(effect)},
      notifier: {
        requestPermission: () => Promise.resolve(),
        async showNotification(notification) {
          calls.notifications.push(notification);
        },
        async cancelAllNotifications() {
          calls.notifications = [];
        },
        subscribeToPress: notificationPress.subscribe,
      },
      permissions: {
        checkPermission: async name => state.permissions[name],
        async requestPermission(name) {
          if (state.permissions[name] === 'requestable') {
            state.permissions[name] = state.permissionAnswer;
          }
          return state.permissions[name];
        },
        async openSystemSettings() {
          calls.systemSettingsOpenCount++;
        },
      },
    },
  };
}
