import {omit} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import {AppError, type ExportRecord} from '../../../models';
import type {Unsubscribe} from '../../interfaces';
import type {ServiceContext} from '../../serviceContext';

/** A key with this prefix marks a project that has unfinished exports, so that launch reads no other list. */
const UNFINISHED_KEY_PREFIX = 'unfinishedExports/';

/** The stored export records, plus changes that full storage kept from being written. */
export type ExportRecords = {
  /** Oldest first. Returns the same array until the list changes. */
  listRecords(projectId: string): ExportRecord[];
  /** Throws `storage/not-found`. */
  getRecord(projectId: string, exportId: string): ExportRecord;
  /** Adds `records`, or replaces those with the same id. Throws, and changes nothing, when the write fails. */
  putRecords(projectId: string, records: ExportRecord[]): void;
  /** Takes effect in memory even when the write fails, so that no status is stuck. */
  markFailed(projectId: string, exportIds: string[], error: AppError): void;
  /** Takes effect in memory even when the write fails. */
  removeRecords(projectId: string, exportIds: string[]): void;
  listUnfinishedProjectIds(): Promise<string[]>;
  /** Reports the changes that storage does not: those that were not written. */
  subscribe(listener: () => void): Unsubscribe;
};

export function isUnfinished({status}: ExportRecord): boolean {
  return status === 'queued' || status === 'running';
}

export function createExportRecords({
  platform: {keyValueStore},
  storage,
}: ServiceContext): ExportRecords {
  const unsavedLists = createStore<Record<string, ExportRecord[] | undefined>>(
    () => ({}),
  );

  function listRecords(projectId: string): ExportRecord[] {
    const unsavedList =
      storage.projects.findProject(projectId) &&
      unsavedLists.getState()[projectId];
    return unsavedList ?? storage.exports.listRecords(projectId);
  }

  /** The marker is written before the list and deleted after it, so that a kill cannot lose it. */
  function saveList(projectId: string, records: ExportRecord[]): void {
    const markerKey = UNFINISHED_KEY_PREFIX + projectId;
    const hasUnfinishedRecord = records.some(isUnfinished);
    if (hasUnfinishedRecord) {
      keyValueStore.setString(markerKey, 'true');
    }
    storage.exports.saveRecords(projectId, records);
    if (!hasUnfinishedRecord) {
      keyValueStore.deleteKey(markerKey);
    }
    unsavedLists.setState(omit(unsavedLists.getState(), [projectId]), true);
  }

  function saveListOrKeepInMemory(
    projectId: string,
    records: ExportRecord[],
  ): void {
    if (!storage.projects.findProject(projectId)) {
      keyValueStore.deleteKey(UNFINISHED_KEY_PREFIX + projectId);
      return;
    }
    try {
      saveList(projectId, records);
    } catch {
      unsavedLists.setState({[projectId]: records});
    }
  }

  return {
    listRecords,
    getRecord(projectId, exportId) {
      const record = listRecords(projectId).find(({id}) => id === exportId);
      if (!record) {
        throw new AppError(
          'storage/not-found',
          `project ${projectId} has no export with id ${exportId}`,
        );
      }
      return record;
    },
    putRecords(projectId, records) {
      const recordsById = new Map(
        [...listRecords(projectId), ...records].map(record => [
          record.id,
          record,
        ]),
      );
      saveList(projectId, [...recordsById.values()]);
    },
    markFailed: (projectId, exportIds, {code, message}) =>
      saveListOrKeepInMemory(
        projectId,
        listRecords(projectId).map(record =>
          exportIds.includes(record.id)
            ? {
                ...record,
                status: 'failed',
                errorCode: code,
                errorMessage: message,
                path: '',
                sizeBytes: 0,
              }
            : record,
        ),
      ),
    removeRecords: (projectId, exportIds) =>
      saveListOrKeepInMemory(
        projectId,
        listRecords(projectId).filter(({id}) => !exportIds.includes(id)),
      ),
    listUnfinishedProjectIds: async () =>
      (await keyValueStore.listKeys())
        .filter(key => key.startsWith(UNFINISHED_KEY_PREFIX))
        .map(key => key.slice(UNFINISHED_KEY_PREFIX.length)),
    subscribe: unsavedLists.subscribe,
  };
}
