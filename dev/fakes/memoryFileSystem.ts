import {AppError} from '../../models';
import type {FileSystem} from '../../services/interfaces';
import {getFileName, getParentDirectory} from '../../services/storage/paths';
import type {FakeState} from './fakeState';

/** A node without `bytes` is a directory. */
type FileNode = {bytes?: Uint8Array<ArrayBuffer>; modifiedAtMs: number};

export type MemoryFileSystem = FileSystem & {
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void;
};

const DATA_DIRECTORY = '/data';

function encodeBase64(bytes: Uint8Array = new Uint8Array()): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** As strict as the phone: a write needs its directory, and a move replaces nothing. */
export function createMemoryFileSystem(
  state: Pick<FakeState, 'isStorageFull'>,
): MemoryFileSystem {
  const nodes = new Map<string, FileNode>([
    [DATA_DIRECTORY, {modifiedAtMs: Date.now()}],
  ]);
  const listSubtree = (root: string): [string, FileNode][] =>
    [...nodes].filter(([path]) => path === root || path.startsWith(`${root}/`));

  function assertExists(path: string): void {
    if (!nodes.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  function readBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = nodes.get(path)?.bytes;
    if (!bytes) {
      throw new Error(`ENOENT: ${path} is not a file`);
    }
    return bytes;
  }

  function writeNode(path: string, bytes?: Uint8Array<ArrayBuffer>): void {
    if (state.isStorageFull) {
      throw new AppError('storage/full', `ENOSPC: ${path}`);
    }
    assertExists(getParentDirectory(path));
    nodes.set(path, {bytes, modifiedAtMs: Date.now()});
  }

  function createDirectory(path: string): void {
    if (path && !nodes.has(path)) {
      createDirectory(getParentDirectory(path));
      writeNode(path);
    }
  }

  async function deletePath(root: string): Promise<void> {
    listSubtree(root).forEach(([path]) => nodes.delete(path));
  }

  return {
    dataDirectory: DATA_DIRECTORY,
    getUri(path) {
      const mimeType = path.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
      return `data:${mimeType};base64,${encodeBase64(nodes.get(path)?.bytes)}`;
    },
    exists: async path => nodes.has(path),
    getFileSize: async path => readBytes(path).length,
    listDirectory: async directory =>
      [...nodes]
        .filter(([path]) => getParentDirectory(path) === directory)
        .map(([path, {bytes, modifiedAtMs}]) => ({
          name: getFileName(path),
          path,
          isDirectory: !bytes,
          sizeBytes: bytes?.length ?? 0,
          modifiedAtMs,
        })),
    createDirectory: async path => createDirectory(path),
    readText: async path => new TextDecoder().decode(readBytes(path)),
    readBase64: async path => encodeBase64(readBytes(path)),
    writeBytes: writeNode,
    writeText: async (path, text) =>
      writeNode(path, new TextEncoder().encode(text)),
    copyFile: async (sourcePath, destinationPath) =>
      writeNode(destinationPath, readBytes(sourcePath)),
    async movePath(sourcePath, destinationPath) {
      assertExists(sourcePath);
      assertExists(getParentDirectory(destinationPath));
      if (nodes.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
      }
      for (const [path, node] of listSubtree(sourcePath)) {
        nodes.delete(path);
        nodes.set(destinationPath + path.slice(sourcePath.length), node);
      }
    },
    deletePath,
    async computeSha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', readBytes(path));
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    clearCaches: () => deletePath(`${DATA_DIRECTORY}/cache`),
  };
}
