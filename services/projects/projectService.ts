import {sumBy} from 'es-toolkit';
import {AppError, type ProblemReport, type TimeRange} from '../../models';
import {createSingleFlight} from '../jobs/singleFlight';
import type {ServiceContext} from '../serviceContext';
import {EXPORTS_DIRECTORY, PROJECTS_DIRECTORY} from '../storage/paths';
import {ensureFrameImage, type FrameImageKind} from '../video/frameImages';
import {deleteProject} from './deleteProject';
import {hasVideoData} from './hasVideoData';

export const MIN_TRIMMED_DURATION_MS = 500;

export type StorageUsage = {
  videoBytes: number;
  exportBytes: number;
  imageBytes: number;
  totalBytes: number;
  freeBytes: number;
};

/** Each edit throws `input/invalid`, and changes nothing, for a value outside the model's limits. */
export type ProjectService = {
  renameProject(projectId: string, title: string): void;
  /** A range that spans the whole recording removes the trim. */
  setTrimRange(projectId: string, range: TimeRange): void;
  setProblemReport(projectId: string, report: ProblemReport): void;
  deleteProject(projectId: string): Promise<void>;
  isVideoAvailable(projectId: string): Promise<boolean>;
  /** Returns the URI of an upright, unmasked frame, for display inside the app. */
  getFrameImageUri(
    projectId: string,
    kind: FrameImageKind,
    atMs: number,
  ): Promise<string>;
  measureStorageUsage(): Promise<StorageUsage>;
};

export function createProjectService(context: ServiceContext): ProjectService {
  const {platform, storage, jobs} = context;
  const {projects, files} = storage;
  const runDeletionOnce = createSingleFlight<void>();
  const runRenderOnce = createSingleFlight<string>();

  return {
    renameProject(projectId, title) {
      projects.updateProject(projectId, {
        title: title.replace(/\s+/g, ' '),
        isTitleEdited: true,
      });
    },
    setTrimRange(projectId, range) {
      const {durationMs} = projects.getProject(projectId);
      const startMs = Math.max(0, Math.round(range.startMs));
      const endMs = Math.min(durationMs, Math.round(range.endMs));
      const isWholeRecording = startMs === 0 && endMs === durationMs;
      if (!isWholeRecording && endMs - startMs < MIN_TRIMMED_DURATION_MS) {
        throw new AppError(
          'input/invalid',
          `range must span at least ${MIN_TRIMMED_DURATION_MS} ms, received ${startMs} to ${endMs}`,
        );
      }
      projects.updateProject(projectId, {
        trimRange: isWholeRecording ? undefined : {startMs, endMs},
      });
    },
    setProblemReport(projectId, report) {
      const isEmpty =
        !report.actualBehavior.trim() && !report.expectedBehavior.trim();
      projects.updateProject(projectId, {
        problemReport: isEmpty ? undefined : report,
      });
    },
    deleteProject: projectId =>
      runDeletionOnce(projectId, async () => {
        const status = projects.findProject(projectId)?.status;
        if (status === 'recording' || status === 'importing') {
          throw new AppError(
            'capture/busy',
            `project ${projectId} has status ${status}`,
          );
        }
        await deleteProject(context, projectId);
        // Another project's export may be using the caches; launch clears them too.
        if (!jobs.activeJobs.getState().some(job => job.kind === 'export')) {
          await platform.fileSystem.clearCaches();
        }
      }),
    isVideoAvailable: async projectId =>
      hasVideoData(context, projects.getProject(projectId).videoPath),
    getFrameImageUri: (projectId, kind, atMs) =>
      runRenderOnce(`${projectId}/${kind}/${atMs}`, async () =>
        files.getUri(
          await jobs.runJob(projectId, 'images', job =>
            ensureFrameImage(job, kind, atMs),
          ),
        ),
      ),
    async measureStorageUsage() {
      const [projectFiles, exportFiles, freeBytes] = await Promise.all([
        files.listFiles(PROJECTS_DIRECTORY),
        files.listFiles(EXPORTS_DIRECTORY),
        platform.deviceInfo.getFreeBytes(),
      ]);
      const projectBytes = sumBy(projectFiles, file => file.sizeBytes);
      const videoBytes = sumBy(
        projectFiles.filter(file => file.name.endsWith('.mp4')),
        file => file.sizeBytes,
      );
      const exportBytes = sumBy(exportFiles, file => file.sizeBytes);
      return {
        videoBytes,
        exportBytes,
        imageBytes: projectBytes - videoBytes,
        totalBytes: projectBytes + exportBytes,
        freeBytes,
      };
    },
  };
}
