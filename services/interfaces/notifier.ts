import type {Unsubscribe} from './taskOptions';

export type NotificationTarget = {
  projectId: string;
  screen: 'projectDetail' | 'export';
};

export type LocalNotification = {
  title: string;
  body: string;
  target: NotificationTarget;
};

export interface Notifier {
  /** Prompts only while the user has not decided. */
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
