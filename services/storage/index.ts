import type {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {
  exportRecordSchema,
  focusKeyframeSchema,
  interactionSchema,
  maskSchema,
  stepSchema,
  transcriptSegmentSchema,
  type ExportRecord,
  type FocusKeyframe,
  type Interaction,
  type Mask,
  type Project,
  type Step,
  type TranscriptSegment,
} from '../../models';
import type {PlatformServices, Unsubscribe} from '../interfaces';
import {createDataFiles, type DataFiles} from './dataFiles';
import {createListRepository, type ListRepository} from './listRepository';
import {migrateStorage} from './migrations';
import {
  openProjectRepository,
  type ProjectRepository,
} from './projectRepository';
import {summarizeMasks, summarizeSteps} from './projectSummary';
import {
  createSettingsRepository,
  type SettingsRepository,
} from './settingsRepository';
import {
  createTextSampleRepository,
  type TextSampleRepository,
} from './textSampleRepository';

type ListRepositories = {
  steps: ListRepository<Step>;
  masks: ListRepository<Mask>;
  transcriptSegments: ListRepository<TranscriptSegment>;
  interactions: ListRepository<Interaction>;
  focusKeyframes: ListRepository<FocusKeyframe>;
  exports: ListRepository<ExportRecord>;
};

export type Storage = ListRepositories & {
  projects: ProjectRepository;
  settings: SettingsRepository;
  textSamples: TextSampleRepository;
  files: DataFiles;
  /** Calls `listener` after any record changes. */
  subscribe(listener: () => void): Unsubscribe;
  /** Deletes the project record and every list of the project. */
  deleteProjectRecords(projectId: string): void;
};

/** Migrates the stored data and reads the project records. Lists are read on first use. */
export async function openStorage(
  platform: PlatformServices,
): Promise<Storage> {
  await migrateStorage(platform);
  const revision = createStore<number>(() => 0);
  const publishChange = (): void => revision.setState(revision.getState() + 1);
  const projects = await openProjectRepository(
    platform.keyValueStore,
    publishChange,
  );
  const files = createDataFiles(platform.fileSystem);

  function createList<Item extends {id: string}>(
    keyPrefix: string,
    schema: z.ZodType<Item>,
    summarizeRecords?: (records: Item[]) => Partial<Project>,
  ): ListRepository<Item> {
    return createListRepository({
      store: platform.keyValueStore,
      keyPrefix,
      schema,
      // Throws for a deleted project, so that a late write leaves no orphan record.
      beforeSave: projects.getProject,
      afterSave(projectId, records) {
        publishChange();
        if (summarizeRecords) {
          projects.updateProject(projectId, summarizeRecords(records));
        }
      },
    });
  }

  const lists: ListRepositories = {
    steps: createList('steps', stepSchema, summarizeSteps),
    masks: createList('masks', maskSchema, summarizeMasks),
    transcriptSegments: createList(
      'transcriptSegments',
      transcriptSegmentSchema,
    ),
    interactions: createList('interactions', interactionSchema),
    focusKeyframes: createList('focusKeyframes', focusKeyframeSchema),
    exports: createList('exports', exportRecordSchema),
  };

  return {
    ...lists,
    projects,
    settings: createSettingsRepository(platform, publishChange),
    textSamples: createTextSampleRepository(platform, files, projects),
    files,
    subscribe: revision.subscribe,
    deleteProjectRecords(projectId) {
      Object.values(lists).forEach(list => list.deleteRecords(projectId));
      projects.deleteProject(projectId);
    },
  };
}
