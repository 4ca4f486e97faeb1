import {AppError, type Project} from '../../models';
import type {ProcessingService} from '../processing/processingService';
import type {ServiceContext} from '../serviceContext';
import {
  getRemuxedVideoPath,
  getVideoPath,
  PROJECTS_DIRECTORY,
} from '../storage/paths';
import {createProjectRecord} from './createProjectRecord';
import {deleteProject, TOMBSTONE_SUFFIX} from './deleteProject';
import {hasVideoData} from './hasVideoData';

/** Separates an app that the user closed from a recording that crashes every launch. */
const MAX_RESTART_COUNT = 3;

/** Recreates the record of a directory that holds a recording, and deletes any other. */
async function recoverOrphanDirectory(
  context: ServiceContext,
  projectId: string,
): Promise<void> {
  for (const videoPath of [
    getVideoPath(projectId),
    getRemuxedVideoPath(projectId),
  ]) {
    if (await hasVideoData(context, videoPath)) {
      const language = context.storage.settings.getSettings().defaultLanguage;
      context.storage.projects.saveProject(
        createProjectRecord({
          id: projectId,
          videoPath,
          source: 'inApp',
          status: 'processing',
          language,
          hasMic: true,
        }),
      );
      return;
    }
  }
  await deleteProject(context, projectId);
}

async function recoverDirectory(
  context: ServiceContext,
  name: string,
): Promise<void> {
  const {projects} = context.storage;
  if (name.endsWith(TOMBSTONE_SUFFIX)) {
    await deleteProject(context, name.slice(0, -TOMBSTONE_SUFFIX.length));
  } else if (
    !projects.findProject(name) &&
    !projects.listCorruptProjectIds().includes(name)
  ) {
    await recoverOrphanDirectory(context, name);
  }
}

async function resumeProject(
  context: ServiceContext,
  processing: ProcessingService,
  project: Project,
): Promise<void> {
  const {id, status, restartCount} = project;
  if (status === 'processing' && restartCount >= MAX_RESTART_COUNT) {
    context.storage.projects.markProjectFailed(
      id,
      new AppError('job/interrupted', `restartCount reached ${restartCount}`),
    );
  } else if (status === 'processing') {
    processing.startProcessing(id, {restartCount: restartCount + 1});
  } else if (await hasVideoData(context, project.videoPath)) {
    processing.startProcessing(
      id,
      status === 'recording' ? {stopReason: 'interruption'} : {},
    );
  } else {
    // No frame was captured, or the broadcast is still in the inbox.
    await deleteProject(context, id);
  }
}

/**
 * Finishes the recordings, imports, processing and deletions that a kill interrupted.
 * A project that cannot be recovered now blocks no other, and the next launch retries it.
 */
export async function recoverProjects(
  context: ServiceContext,
  processing: ProcessingService,
): Promise<void> {
  const {platform, storage} = context;
  const entries = await platform.fileSystem.listDirectory(
    storage.files.resolvePath(PROJECTS_DIRECTORY),
  );
  await Promise.allSettled(
    entries.map(entry => recoverDirectory(context, entry.name)),
  );
  const unfinishedProjects = storage.projects
    .listProjects()
    .filter(({status}) => status !== 'ready' && status !== 'failed');
  await Promise.allSettled(
    unfinishedProjects.map(project =>
      resumeProject(context, processing, project),
    ),
  );
}
