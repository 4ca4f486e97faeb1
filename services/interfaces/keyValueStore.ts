export interface KeyValueStore {
  listKeys(): Promise<string[]>;
  getString(key: string): string | undefined;
  /** Atomic. Throws `storage/full` or `storage/write-failed`. */
  setString(key: string, value: string): void;
  deleteKey(key: string): void;
  /** Deletes every key and truncates the backing file. */
  deleteAllKeys(): void;
}
