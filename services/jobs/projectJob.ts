import type {Project} from '../../models';
import type {PlatformServices} from '../interfaces';
import type {Storage} from '../storage';
import {throwIfAborted} from './cancellation';

/** A quarter of a 60 Hz display frame, so that the unit of work in progress still ends within the frame. */
const TIME_SLICE_MS = 4;

/** What long-running work on one project receives. */
export type ProjectJob = {
  platform: PlatformServices;
  storage: Storage;
  /** A snapshot taken when the job was created. */
  project: Project;
  /** Absolute. */
  videoPath: string;
  signal: AbortSignal;
  /** Await between units of work: yields to the UI when the time slice is spent, and throws after cancellation. */
  yieldIfDue(): Promise<void>;
};

export function createProjectJob(
  {platform, storage}: Pick<ProjectJob, 'platform' | 'storage'>,
  projectId: string,
  signal: AbortSignal,
): ProjectJob {
  const project = storage.projects.getProject(projectId);
  let sliceStartMs = Date.now();
  return {
    platform,
    storage,
    project,
    videoPath: storage.files.resolvePath(project.videoPath),
    signal,
    async yieldIfDue() {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await platform.appLifecycle.yieldToEventLoop();
        sliceStartMs = Date.now();
      }
      throwIfAborted(signal);
    },
  };
}
