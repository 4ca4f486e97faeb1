import type {FileEntry, FileSystem} from '../interfaces';
import {createId} from './createId';
import {getParentDirectory, TEMPORARY_DIRECTORY} from './paths';

/** Access to the data directory through stored, relative paths. */
export type DataFiles = {
  resolvePath(relativePath: string): string;
  getUri(relativePath: string): string;
  deletePath(relativePath: string): Promise<void>;
  /** Lists the files below a directory, at any depth. */
  listFiles(relativeDirectory: string): Promise<FileEntry[]>;
  /** Passes the absolute path of a new directory to `task`, and deletes it afterwards. */
  withTemporaryDirectory<Result>(
    task: (directory: string) => Promise<Result>,
  ): Promise<Result>;
  /** Moves a finished file or directory to `relativePath`, so that no reader sees a partial one. */
  commitPath(temporaryPath: string, relativePath: string): Promise<void>;
};

export function createDataFiles(fileSystem: FileSystem): DataFiles {
  const resolvePath = (relativePath: string): string =>
    `${fileSystem.dataDirectory}/${relativePath}`;

  async function listFilesRecursively(directory: string): Promise<FileEntry[]> {
    const entries = await fileSystem.listDirectory(directory);
    const fileLists = await Promise.all(
      entries.map(entry =>
        entry.isDirectory ? listFilesRecursively(entry.path) : [entry],
      ),
    );
    return fileLists.flat();
  }

  return {
    resolvePath,
    getUri: relativePath => fileSystem.getUri(resolvePath(relativePath)),
    deletePath: relativePath =>
      fileSystem.deletePath(resolvePath(relativePath)),
    listFiles: relativeDirectory =>
      listFilesRecursively(resolvePath(relativeDirectory)),
    async withTemporaryDirectory(task) {
      const directory = resolvePath(`${TEMPORARY_DIRECTORY}/${createId()}`);
      await fileSystem.createDirectory(directory);
      try {
        return await task(directory);
      } finally {
        await fileSystem.deletePath(directory);
      }
    },
    async commitPath(temporaryPath, relativePath) {
      const destinationPath = resolvePath(relativePath);
      await fileSystem.createDirectory(getParentDirectory(destinationPath));
      await fileSystem.deletePath(destinationPath);
      await fileSystem.movePath(temporaryPath, destinationPath);
    },
  };
}
