import {AppError} from '../../models';
import type {KeyValueStore, PlatformServices} from '../interfaces';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const FIRST_SCHEMA_VERSION = 1;

/** Must be idempotent: it runs again when the app is killed before the version is saved. */
export type Migration = (platform: PlatformServices) => Promise<void>;

/** The entry at index n upgrades version n + 1 to version n + 2. Append only. */
const MIGRATIONS: Migration[] = [];

export function writeSchemaVersion(
  store: KeyValueStore,
  version: number = FIRST_SCHEMA_VERSION + MIGRATIONS.length,
): void {
  store.setString(SCHEMA_VERSION_KEY, String(version));
}

/** Upgrades stored data. Throws `storage/newer-version`, before any write, for an unknown version. */
export async function migrateStorage(
  platform: PlatformServices,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const store = platform.keyValueStore;
  const currentVersion = FIRST_SCHEMA_VERSION + migrations.length;
  const storedValue = store.getString(SCHEMA_VERSION_KEY);
  if (storedValue === undefined) {
    writeSchemaVersion(store, currentVersion);
    return;
  }
  const storedVersion = Number(storedValue);
  if (
    !Number.isInteger(storedVersion) ||
    storedVersion < FIRST_SCHEMA_VERSION ||
    storedVersion > currentVersion
  ) {
    throw new AppError(
      'storage/newer-version',
      `schemaVersion must be ${FIRST_SCHEMA_VERSION} to ${currentVersion}, received ${storedValue}`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version++) {
    await migrations[version - FIRST_SCHEMA_VERSION](platform);
    writeSchemaVersion(store, version + 1);
  }
}
