import {i18n} from '../../translation';
import type {NotificationTarget} from '../interfaces';
import {createProjectRedactor} from '../privacy/redaction/projectRedactor';
import type {ServiceContext} from '../serviceContext';

const SCREENS_BY_EVENT = {
  processingDone: 'projectDetail',
  processingFailed: 'projectDetail',
  exportDone: 'export',
  exportFailed: 'export',
} as const;

export type CompletionEvent = keyof typeof SCREENS_BY_EVENT;

export type NotificationService = {
  /** The navigator reports the focused screen, which needs no notification about itself. */
  setVisibleTarget(target: NotificationTarget | undefined): void;
  /** Never rejects: a job's outcome does not depend on its notification. */
  notifyCompletion(projectId: string, event: CompletionEvent): Promise<void>;
};

export function createNotificationService({
  platform,
  storage,
}: ServiceContext): NotificationService {
  let visibleTarget: NotificationTarget | undefined;

  return {
    setVisibleTarget(target) {
      visibleTarget = target;
    },
    async notifyCompletion(projectId, event) {
      const screen = SCREENS_BY_EVENT[event];
      const isTargetVisible =
        visibleTarget?.projectId === projectId &&
        visibleTarget.screen === screen;
      if (isTargetVisible && platform.appLifecycle.isForeground()) {
        return;
      }
      try {
        const {title} = storage.projects.getProject(projectId);
        const redactor = await createProjectRedactor(storage, projectId);
        await platform.notifier.showNotification({
          title: i18n.t(`notifications.${event}`),
          body: redactor.redactText(title),
          target: {projectId, screen},
        });
      } catch (error) {
        console.warn(
          `notification ${event} for project ${projectId} failed`,
          error,
        );
      }
    },
  };
}
