// The layout of the data directory. Every path here is relative to it, because
// the iOS container path changes when the app is updated.

export const PROJECTS_DIRECTORY = 'projects';

/** The only directory that Android's file provider exposes. */
export const EXPORTS_DIRECTORY = 'exports';

/** Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getVideoPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/recording.mp4`;
}

export function getRemuxedVideoPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/remuxed.mp4`;
}

export function getImagesDirectory(projectId: string): string {
  return `${getProjectDirectory(projectId)}/images`;
}

export function getTextSamplesPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/text.jsonl`;
}

export function getProjectExportsDirectory(projectId: string): string {
  return `${EXPORTS_DIRECTORY}/${projectId}`;
}

export function getExportDirectory(
  projectId: string,
  exportId: string,
): string {
  return `${getProjectExportsDirectory(projectId)}/${exportId}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
