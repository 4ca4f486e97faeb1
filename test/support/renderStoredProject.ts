import {screen} from '@testing-library/react-native';
import {CANNED_VIDEO_CONTENT} from '../../dev/fakes/cannedRecording';
import type {Mask, Project, Step, TranscriptSegment} from '../../models';
import {getProjectDirectory} from '../../services/storage/paths';
import {createProject, PROJECT_ID} from './records';
import {renderApp, type RenderAppOptions} from './renderApp';

export type StoredProjectOptions = RenderAppOptions & {
  project?: Partial<Project>;
  steps?: Step[];
  masks?: Mask[];
  transcriptSegments?: TranscriptSegment[];
};

/** Stores the given records with the canned video, without processing, and opens Project Detail. */
export async function renderStoredProject({
  project,
  steps,
  masks,
  transcriptSegments,
  seedData,
  ...options
}: StoredProjectOptions = {}) {
  const projectRecord = createProject(project);
  const app = await renderApp({
    ...options,
    async seedData(services, fakes) {
      const {
        storage,
        platform: {fileSystem},
      } = services;
      await fileSystem.createDirectory(
        storage.files.resolvePath(getProjectDirectory(PROJECT_ID)),
      );
      await fileSystem.writeText(
        storage.files.resolvePath(projectRecord.videoPath),
        CANNED_VIDEO_CONTENT,
      );
      storage.projects.saveProject(projectRecord);
      await seedData?.(services, fakes);
      storage.steps.saveRecords(PROJECT_ID, steps ?? []);
      storage.masks.saveRecords(PROJECT_ID, masks ?? []);
      storage.transcriptSegments.saveRecords(
        PROJECT_ID,
        transcriptSegments ?? [],
      );
    },
  });
  await app.user.press(await screen.findByText(projectRecord.title));
  await screen.findByRole('button', {name: 'Project options'});
  const {storage} = app.services;
  return {
    ...app,
    getProject: () => storage.projects.getProject(PROJECT_ID),
    listMasks: () => storage.masks.listRecords(PROJECT_ID),
  };
}
