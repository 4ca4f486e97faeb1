import {createFakePlatform} from '../../dev/fakes';
import {migrateStorage} from '../../services/storage/migrations';

function createPlatformAtVersion(version: number) {
  const {platform} = createFakePlatform();
  platform.keyValueStore.setString('schemaVersion', String(version));
  return platform;
}

it('runs the migrations after the stored version, in order', async () => {
  const sourceVersions = [];
  const migrations = [1, 2, 3].map(
    version => async () => sourceVersions.push(version),
  );

  await migrateStorage(createPlatformAtVersion(2), migrations);

  expect(sourceVersions).toEqual([2, 3]);
});

it('keeps the last completed version when a migration fails', async () => {
  const platform = createPlatformAtVersion(1);

  await expect(
    migrateStorage(platform, [
      jest.fn(),
      jest.fn().mockRejectedValue(new Error('migration failed')),
    ]),
  ).rejects.toThrow('migration failed');
  expect(platform.keyValueStore.getString('schemaVersion')).toBe('2');
});

it('runs no migration on a fresh install', async () => {
  const migration = jest.fn();

  await migrateStorage(createFakePlatform().platform, [migration]);

  expect(migration).not.toHaveBeenCalled();
});
