import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {escape as escapeHtml} from 'es-toolkit';
import {Platform} from 'react-native';
import {lightColors} from '../../stylesheets/tokens';
import {i18n} from '../../translation';
import type {NotificationTarget, Notifier} from '../interfaces';

/** Call once, at start-up: notifee needs its background handler before React renders. */
export function createNotifier(): Notifier {
  let pressListener: ((target: NotificationTarget) => void) | undefined;
  let undeliveredTarget: NotificationTarget | undefined;
  let hasRequestedPermission = false;

  function deliverTarget(): void {
    if (pressListener && undeliveredTarget) {
      pressListener(undeliveredTarget);
      undeliveredTarget = undefined;
    }
  }

  function handlePress(notification?: Notification): void {
    undeliveredTarget ??= notification?.data as NotificationTarget | undefined;
    deliverTarget();
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
  }

  return {
    async requestPermission() {
      // Android reports an undecided permission as denied.
      const {authorizationStatus} = await notifee.getNotificationSettings();
      if (
        !hasRequestedPermission &&
        authorizationStatus !== AuthorizationStatus.AUTHORIZED
      ) {
        hasRequestedPermission = true;
        await notifee.requestPermission();
      }
    },
    async showNotification({title, body, target}) {
      const channelId = await notifee.createChannel({
        id: 'results',
        name: i18n.t('notifications.channelName'),
      });
      await notifee.displayNotification({
        id: `${target.screen}-${target.projectId}`,
        title,
        // notifee renders the body as HTML on Android.
        body: Platform.OS === 'android' ? escapeHtml(body) : body,
        data: target,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: lightColors.primary,
          pressAction: {id: 'default'},
        },
      });
    },
    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToPress(listener) {
      pressListener = listener;
      deliverTarget();
      return () => {
        pressListener = undefined;
      };
    },
  };
}
