import {omit} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {toAppError, type Project} from '../../models';
import {MIN_PROGRESS_STEP} from '../jobs/progressStep';
import type {ProjectJob} from '../jobs/projectJob';
import {createSerialQueue} from '../jobs/serialQueue';
import {createSingleFlight} from '../jobs/singleFlight';
import type {NotificationService} from '../notifications/notificationService';
import type {ServiceContext} from '../serviceContext';
import {runPipeline, type BeginStage} from './pipeline';
import {getTotalFraction, type ProcessingProgress} from './progress';

export type ProcessingService = {
  /** By project id. A `processing` project without an entry has not reached its first stage. */
  progress: StoreApi<Record<string, ProcessingProgress | undefined>>;
  /**
   * Applies `changes` and processes the project, one project at a time; also serves Retry.
   * A call during a run joins it. Never rejects: the project's status holds the outcome.
   */
  startProcessing(projectId: string, changes?: Partial<Project>): Promise<void>;
};

export function createProcessingService(
  {storage, jobs}: ServiceContext,
  notifications: NotificationService,
): ProcessingService {
  const progress: ProcessingService['progress'] = createStore(() => ({}));
  const enqueueTask = createSerialQueue();
  const runOnce = createSingleFlight<void>();

  function createProgressReporter(projectId: string): BeginStage {
    const startedAtMs = Date.now();
    return stage => {
      let reportedFraction = -Infinity;
      const reportProgress = (stageFraction: number): void => {
        if (stageFraction - reportedFraction >= MIN_PROGRESS_STEP) {
          reportedFraction = stageFraction;
          progress.setState({
            [projectId]: {
              stage,
              stageFraction,
              totalFraction: getTotalFraction(stage, stageFraction),
              startedAtMs,
            },
          });
        }
      };
      reportProgress(0);
      return reportProgress;
    };
  }

  async function processProject(job: ProjectJob): Promise<void> {
    const projectId = job.project.id;
    try {
      await enqueueTask(job.signal, () =>
        runPipeline(job, createProgressReporter(projectId)),
      );
      storage.projects.updateProject(projectId, {
        status: 'ready',
        restartCount: 0,
      });
      await notifications.notifyCompletion(job, 'processingDone');
    } catch (error) {
      storage.projects.markProjectFailed(projectId, toAppError(error));
      if (!job.signal.aborted) {
        await notifications.notifyCompletion(job, 'processingFailed');
      }
    } finally {
      progress.setState(omit(progress.getState(), [projectId]), true);
    }
  }

  return {
    progress,
    startProcessing: (projectId, changes) =>
      runOnce(projectId, async () => {
        try {
          storage.projects.updateProject(projectId, {
            ...changes,
            status: 'processing',
            errorCode: undefined,
            errorMessage: undefined,
          });
          await jobs.runJob(projectId, 'processing', processProject);
        } catch (error) {
          if (storage.projects.findProject(projectId)) {
            storage.projects.markProjectFailed(projectId, toAppError(error));
          }
        }
      }),
  };
}
