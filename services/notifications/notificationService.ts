import {i18n} from '../../translation';
import type {NotificationTarget} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';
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
  /** Shows nothing for a cancelled job. Never rejects: a job's outcome does not depend on its notification. */
  notifyCompletion(job: ProjectJob, event: CompletionEvent): Promise<void>;
};

/** Empty when the project's hidden values cannot be read. */
async function readRedactedTitle({
  storage,
  project,
  yieldIfDue,
}: ProjectJob): Promise<string> {
  try {
    const redactor = await createProjectRedactor(
      storage,
      project.id,
      yieldIfDue,
    );
    return redactor.redactText(storage.projects.getProject(project.id).title);
  } catch {
    return '';
  }
}

export function createNotificationService({
  platform,
}: ServiceContext): NotificationService {
  let visibleTarget: NotificationTarget | undefined;

  return {
    setVisibleTarget(target) {
      visibleTarget = target;
    },
    async notifyCompletion(job, event) {
      const projectId = job.project.id;
      const screen = SCREENS_BY_EVENT[event];
      const isTargetVisible =
        visibleTarget?.projectId === projectId &&
        visibleTarget.screen === screen;
      if (isTargetVisible && platform.appLifecycle.isForeground()) {
        return;
      }
      const body = await readRedactedTitle(job);
      if (job.signal.aborted) {
        return;
      }
      try {
        await platform.notifier.showNotification({
          title: i18n.t(`notifications.${event}`),
          body,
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
