import {createHash} from 'node:crypto';
import {existsSync, statSync} from 'node:fs';
import {
  copyFile,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {FileSystem} from '../../services/interfaces';

export function createDesktopFileSystem(dataDirectory: string): FileSystem {
  const deletePath = (path: string): Promise<void> =>
    rm(path, {recursive: true, force: true});

  return {
    dataDirectory,
    getUri: path => pathToFileURL(path).href,
    exists: async path => existsSync(path),
    getFileSize: async path => (await stat(path)).size,
    async listDirectory(directory) {
      const names = existsSync(directory) ? await readdir(directory) : [];
      return names.flatMap(name => {
        const path = join(directory, name);
        const stats = statSync(path, {throwIfNoEntry: false});
        return stats
          ? {
              name,
              path,
              isDirectory: stats.isDirectory(),
              sizeBytes: stats.size,
              modifiedAtMs: stats.mtimeMs,
            }
          : [];
      });
    },
    async createDirectory(path) {
      await mkdir(path, {recursive: true});
    },
    readText: path => readFile(path, 'utf8'),
    readBase64: path => readFile(path, 'base64'),
    writeText: (path, text) => writeFile(path, text),
    copyFile: (sourcePath, destinationPath) =>
      copyFile(sourcePath, destinationPath),
    movePath: (sourcePath, destinationPath) =>
      rename(sourcePath, destinationPath),
    deletePath,
    computeSha256: async path =>
      createHash('sha256')
        .update(await readFile(path))
        .digest('hex'),
    clearCaches: () => deletePath(join(dataDirectory, 'cache')),
  };
}
