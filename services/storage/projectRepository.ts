import {AppError, projectSchema, type Project} from '../../models';
import type {KeyValueStore} from '../interfaces';
import {decodeRecord, validateRecord} from './recordCodec';

const KEY_PREFIX = 'project/';

export type ProjectRepository = {
  /** Unordered. Returns the same array until a project changes. */
  listProjects(): Project[];
  findProject(projectId: string): Project | undefined;
  /** Throws `storage/not-found`. */
  getProject(projectId: string): Project;
  saveProject(project: Project): void;
  updateProject(projectId: string, changes: Partial<Project>): void;
  /**
   * Takes effect in memory even when the write fails, so that full storage leaves
   * no status stuck. The next launch resumes from the stored status.
   */
  markProjectFailed(projectId: string, error: AppError): void;
  /** Deletes the project record alone. */
  deleteProject(projectId: string): void;
  /** Projects whose record cannot be read. Their records and files are left untouched. */
  listCorruptProjectIds(): string[];
};

export async function openProjectRepository(
  store: KeyValueStore,
  onChange: () => void,
): Promise<ProjectRepository> {
  const projectsById = new Map<string, Project>();
  let corruptProjectIds: string[] = [];
  const projectKeys = (await store.listKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  for (const key of projectKeys) {
    const projectId = key.slice(KEY_PREFIX.length);
    const project = decodeRecord(projectSchema, store.getString(key) ?? '');
    if (project?.id === projectId) {
      projectsById.set(projectId, project);
    } else {
      corruptProjectIds.push(projectId);
    }
  }
  let projects = [...projectsById.values()];

  function publishChange(): void {
    projects = [...projectsById.values()];
    onChange();
  }

  function getProject(projectId: string): Project {
    const project = projectsById.get(projectId);
    if (!project) {
      throw new AppError('storage/not-found', `no project has id ${projectId}`);
    }
    return project;
  }

  function saveProject(project: Project): void {
    const validProject = validateRecord(projectSchema, project);
    store.setString(KEY_PREFIX + project.id, JSON.stringify(validProject));
    projectsById.set(project.id, validProject);
    publishChange();
  }

  return {
    listProjects: () => projects,
    findProject: projectId => projectsById.get(projectId),
    getProject,
    saveProject,
    updateProject: (projectId, changes) =>
      saveProject({...getProject(projectId), ...changes}),
    markProjectFailed(projectId, {code, message}) {
      const project: Project = {
        ...getProject(projectId),
        status: 'failed',
        errorCode: code,
        errorMessage: message,
        restartCount: 0,
      };
      try {
        saveProject(project);
      } catch {
        projectsById.set(projectId, project);
        publishChange();
      }
    },
    deleteProject(projectId) {
      store.deleteKey(KEY_PREFIX + projectId);
      projectsById.delete(projectId);
      corruptProjectIds = corruptProjectIds.filter(id => id !== projectId);
      publishChange();
    },
    listCorruptProjectIds: () => corruptProjectIds,
  };
}
