import {createFakePlatform, type FakePlatformOptions} from '../../dev/fakes';
import {CANNED_VIDEO_CONTENT} from '../../dev/fakes/cannedRecording';
import type {Project} from '../../models';
import {createJobRunner} from '../../services/jobs/jobRunner';
import {createProjectJob} from '../../services/jobs/projectJob';
import {openStorage} from '../../services/storage';
import {getParentDirectory} from '../../services/storage/paths';
import {createProject} from './records';

/** A service context and a job for one stored project, without running the pipeline. */
export async function createTestContext(
  projectFields: Partial<Project> = {},
  options?: FakePlatformOptions,
) {
  const fakes = createFakePlatform(options);
  const {platform} = fakes;
  const storage = await openStorage(platform);
  const context = {platform, storage, jobs: createJobRunner(platform, storage)};
  const project = createProject(projectFields);
  storage.projects.saveProject(project);
  const job = createProjectJob(
    context,
    project.id,
    new AbortController().signal,
  );
  await platform.fileSystem.createDirectory(getParentDirectory(job.videoPath));
  await platform.fileSystem.writeText(job.videoPath, CANNED_VIDEO_CONTENT);
  return {fakes, context, storage, project, job};
}
