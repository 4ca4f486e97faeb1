import type {z} from 'zod';
import {AppError} from '../../models';
import type {KeyValueStore} from '../interfaces';
import {decodeRecord, validateRecord} from './recordCodec';

/** The records of one type, per project. Records are immutable: replace them, never mutate. */
export type ListRepository<Item> = {
  /** Returns the same array until the list changes. */
  listRecords(projectId: string): Item[];
  /** Replaces the list atomically. Throws, and changes nothing, when a record is invalid or the write fails. */
  saveRecords(projectId: string, records: Item[]): void;
  updateRecord(projectId: string, id: string, changes: Partial<Item>): void;
  countCorruptRecords(projectId: string): number;
  /** Deletes corrupt records too. */
  deleteRecords(projectId: string): void;
};

type ListOptions<Item> = {
  store: KeyValueStore;
  keyPrefix: string;
  schema: z.ZodType<Item>;
  beforeSave(projectId: string): void;
  afterSave(projectId: string, records: Item[]): void;
};

type StoredList<Item> = {records: Item[]; corruptLines: string[]};

/**
 * Stores each list as JSON Lines under one key. A corrupt line hides no other
 * record, and every write carries it over unchanged.
 */
export function createListRepository<Item extends {id: string}>({
  store,
  keyPrefix,
  schema,
  beforeSave,
  afterSave,
}: ListOptions<Item>): ListRepository<Item> {
  const listsByProjectId = new Map<string, StoredList<Item>>();
  // Editing one record validates and serializes that record alone.
  const linesByRecord = new WeakMap<Item, string>();
  const getKey = (projectId: string): string => `${keyPrefix}/${projectId}`;

  function readList(projectId: string): StoredList<Item> {
    const list: StoredList<Item> = {records: [], corruptLines: []};
    const lines = (store.getString(getKey(projectId)) ?? '')
      .split('\n')
      .filter(Boolean);
    for (const line of lines) {
      const record = decodeRecord(schema, line);
      if (record) {
        linesByRecord.set(record, line);
        list.records.push(record);
      } else {
        list.corruptLines.push(line);
      }
    }
    return list;
  }

  function getList(projectId: string): StoredList<Item> {
    const list = listsByProjectId.get(projectId) ?? readList(projectId);
    listsByProjectId.set(projectId, list);
    return list;
  }

  function prepareRecord(record: Item): Item {
    if (linesByRecord.has(record)) {
      return record;
    }
    const validRecord = validateRecord(schema, record);
    linesByRecord.set(validRecord, JSON.stringify(validRecord));
    return validRecord;
  }

  function saveRecords(projectId: string, newRecords: Item[]): void {
    beforeSave(projectId);
    const {corruptLines} = getList(projectId);
    const records = newRecords.map(prepareRecord);
    const lines = records.map(record => linesByRecord.get(record));
    store.setString(getKey(projectId), [...lines, ...corruptLines].join('\n'));
    listsByProjectId.set(projectId, {records, corruptLines});
    afterSave(projectId, records);
  }

  return {
    listRecords: projectId => getList(projectId).records,
    saveRecords,
    updateRecord(projectId, id, changes) {
      const {records} = getList(projectId);
      if (!records.some(record => record.id === id)) {
        throw new AppError(
          'storage/not-found',
          `${getKey(projectId)} has no record with id ${id}`,
        );
      }
      saveRecords(
        projectId,
        records.map(record =>
          record.id === id ? {...record, ...changes} : record,
        ),
      );
    },
    countCorruptRecords: projectId => getList(projectId).corruptLines.length,
    deleteRecords(projectId) {
      store.deleteKey(getKey(projectId));
      listsByProjectId.delete(projectId);
    },
  };
}
