import {uniq} from 'es-toolkit';
import RNFS from 'react-native-fs';
import {toAppError} from '../../models';
import type {FileEntry, FileSystem} from '../interfaces';
import {toFileUri} from './fileUri';

/** A write that fails with less free storage than this failed for lack of it. */
const FULL_STORAGE_BYTES = 50e6;

/** react-native-fs reports a full volume without an error code on Android. */
async function awaitWrite(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    const {freeSpace} = await RNFS.getFSInfo();
    throw toAppError(
      error,
      freeSpace < FULL_STORAGE_BYTES ? 'storage/full' : 'storage/write-failed',
    );
  }
}

async function listDirectory(directory: string): Promise<FileEntry[]> {
  const items = (await RNFS.exists(directory))
    ? await RNFS.readDir(directory)
    : [];
  return items.map(item => ({
    name: item.name,
    path: item.path,
    isDirectory: item.isDirectory(),
    sizeBytes: item.size,
    modifiedAtMs: item.mtime?.getTime() ?? 0,
  }));
}

async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export function createFileSystem(dataDirectory: string): FileSystem {
  return {
    dataDirectory,
    getUri: toFileUri,
    exists: path => RNFS.exists(path),
    getFileSize: async path => (await RNFS.stat(path)).size,
    listDirectory,
    createDirectory: path => awaitWrite(RNFS.mkdir(path)),
    readText: path => RNFS.readFile(path, 'utf8'),
    readBase64: path => RNFS.readFile(path, 'base64'),
    writeText: (path, text) => awaitWrite(RNFS.writeFile(path, text, 'utf8')),
    copyFile: (sourcePath, destinationPath) =>
      awaitWrite(RNFS.copyFile(sourcePath, destinationPath)),
    movePath: (sourcePath, destinationPath) =>
      awaitWrite(RNFS.moveFile(sourcePath, destinationPath)),
    deletePath,
    computeSha256: path => RNFS.hash(path, 'sha256'),
    async clearCaches() {
      const directories = uniq([
        RNFS.CachesDirectoryPath,
        RNFS.TemporaryDirectoryPath,
      ]);
      const entries = (
        await Promise.all(directories.map(listDirectory))
      ).flat();
      // The system keeps entries of its own there, which the app may not delete.
      await Promise.allSettled(entries.map(entry => deletePath(entry.path)));
    },
  };
}
