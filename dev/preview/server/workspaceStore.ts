import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {KeyValueStore} from '../../../services/interfaces';
import {createMemoryKeyValueStore} from '../../fakes/memoryKeyValueStore';

const STORE_FILE_NAME = 'store.json';

export function readStoreEntries(dataDirectory: string): [string, string][] {
  const path = join(dataDirectory, STORE_FILE_NAME);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [];
}

export function writeStoreEntries(
  dataDirectory: string,
  entries: [string, string][],
): void {
  mkdirSync(dataDirectory, {recursive: true});
  writeFileSync(join(dataDirectory, STORE_FILE_NAME), JSON.stringify(entries));
}

/** Opens a workspace's store from Node, to prepare data before the browser loads it. */
export function openWorkspaceStore(dataDirectory: string): KeyValueStore {
  const values = new Map(readStoreEntries(dataDirectory));
  return createMemoryKeyValueStore({isStorageFull: false}, values, () =>
    writeStoreEntries(dataDirectory, [...values]),
  );
}
