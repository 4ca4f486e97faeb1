import {createFakePlatform} from '../../dev/fakes';
import {startServices} from '../../services';
import {getParentDirectory} from '../../services/storage/paths';
import version1 from './fixtures/version1.json';

// A fixture is the data of a released version. Never edit one: add a migration.

async function startWithFixture({values, files}) {
  const {platform} = createFakePlatform();
  const {keyValueStore, fileSystem} = platform;
  Object.entries(values).forEach(([key, value]) =>
    keyValueStore.setString(key, value),
  );
  for (const [relativePath, content] of Object.entries(files)) {
    const path = `${fileSystem.dataDirectory}/${relativePath}`;
    await fileSystem.createDirectory(getParentDirectory(path));
    await fileSystem.writeText(path, content);
  }
  return startServices(platform);
}

describe('data of schema version 1', () => {
  let services, storage, project;

  beforeAll(async () => {
    services = await startWithFixture(version1);
    storage = services.storage;
    [project] = storage.projects.listProjects();
  });

  it('keeps the project', () => {
    expect(project).toMatchObject({
      title: 'Change your payment card',
      status: 'ready',
      trimRange: {startMs: 500, endMs: 14000},
      customTerms: ['Wallet'],
      problemReport: {actualBehavior: 'Save freezes.'},
    });
  });

  it('keeps the video', async () => {
    expect(await services.projects.isVideoAvailable(project.id)).toBe(true);
  });

  it.each([
    'steps',
    'masks',
    'transcriptSegments',
    'interactions',
    'focusKeyframes',
    'exports',
  ])('keeps every field of the %s', listName => {
    const storedRecords = version1.values[`${listName}/${project.id}`]
      .split('\n')
      .map(line => JSON.parse(line));

    expect(storage[listName].listRecords(project.id)).toMatchObject(
      storedRecords,
    );
  });

  it('keeps the recognized text', async () => {
    const samples = await storage.textSamples.readSamples(project.id);

    expect(samples.at(-1).lines[0].text).toBe('Card saved');
  });

  it('keeps the exported file', async () => {
    const [{path}] = services.exports.listExports(project.id);

    expect(
      await services.platform.fileSystem.exists(
        storage.files.resolvePath(path),
      ),
    ).toBe(true);
  });

  it('keeps the settings', () => {
    expect(storage.settings.getSettings()).toMatchObject({
      defaultLanguage: 'de-DE',
      defaultVideoFormat: 'mp4Square',
    });
  });
});
