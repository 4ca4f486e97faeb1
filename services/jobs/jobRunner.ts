import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PlatformServices} from '../interfaces';
import type {Storage} from '../storage';
import {createProjectJob, type ProjectJob} from './projectJob';

/** `scan` is mask tracking outside the pipeline; `images` renders pictures for the UI. */
export type JobKind = 'processing' | 'scan' | 'guide' | 'export' | 'images';

export type ActiveJob = {
  projectId: string;
  kind: JobKind;
  controller: AbortController;
  completion: Promise<unknown>;
};

/** All asynchronous work that writes a project's data runs here, so that deletion can stop it first. */
export type JobRunner = {
  activeJobs: StoreApi<ActiveJob[]>;
  /** Registers the job synchronously and keeps the device awake until it settles. */
  runJob<Result>(
    projectId: string,
    kind: JobKind,
    task: (job: ProjectJob) => Promise<Result>,
  ): Promise<Result>;
  isRunning(projectId: string, kind: JobKind): boolean;
  /** Aborts the project's jobs, of every kind by default, and waits until they settle. */
  cancelJobs(projectId: string, kind?: JobKind): Promise<void>;
  /** Resolves once no job is active. */
  waitUntilIdle(): Promise<void>;
};

const LONG_JOB_KINDS: JobKind[] = ['processing', 'scan', 'export'];

export function createJobRunner(
  platform: PlatformServices,
  storage: Storage,
): JobRunner {
  const activeJobs = createStore<ActiveJob[]>(() => []);

  function setActiveJobs(jobs: ActiveJob[]): void {
    activeJobs.setState(jobs, true);
    platform.appLifecycle.setWorkActive(
      jobs.some(({kind}) => LONG_JOB_KINDS.includes(kind)),
    );
  }

  function findJobs(projectId: string, kind?: JobKind): ActiveJob[] {
    return activeJobs
      .getState()
      .filter(
        job => job.projectId === projectId && (!kind || job.kind === kind),
      );
  }

  return {
    activeJobs,
    runJob(projectId, kind, task) {
      const controller = new AbortController();
      const completion = Promise.resolve()
        .then(() =>
          task(
            createProjectJob({platform, storage}, projectId, controller.signal),
          ),
        )
        .finally(() =>
          setActiveJobs(
            activeJobs.getState().filter(job => job.controller !== controller),
          ),
        );
      setActiveJobs([
        ...activeJobs.getState(),
        {projectId, kind, controller, completion},
      ]);
      return completion;
    },
    isRunning: (projectId, kind) => findJobs(projectId, kind).length > 0,
    async waitUntilIdle() {
      while (activeJobs.getState().length > 0) {
        await Promise.allSettled(
          activeJobs.getState().map(job => job.completion),
        );
      }
    },
    async cancelJobs(projectId, kind) {
      const jobs = findJobs(projectId, kind);
      jobs.forEach(job => job.controller.abort());
      await Promise.allSettled(jobs.map(job => job.completion));
    },
  };
}
