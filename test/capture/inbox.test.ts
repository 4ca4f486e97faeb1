import {createMemoryFileSystem} from '../../dev/fakes/memoryFileSystem';
import {createDirectoryInbox} from '../../services/capture/directoryInbox';

const SIDECAR = JSON.stringify({
  startedAt: '2027-01-07T10:00:00Z',
  endedAt: '2027-01-07T10:01:00Z',
  hasMic: true,
});

async function listInbox(
  files: Record<string, string>,
  laterFiles: Record<string, string> = {},
) {
  const fileSystem = createMemoryFileSystem({isStorageFull: false});
  const writeFiles = async (contents: Record<string, string>) => {
    await Promise.all(
      Object.entries(contents).map(([name, content]) =>
        fileSystem.writeText(`/data/${name}`, content),
      ),
    );
  };
  await writeFiles(files);
  return createDirectoryInbox(
    fileSystem,
    () => '/data',
    () => writeFiles(laterFiles),
  ).listEntries();
}

it.each([
  ['ISO 8601 dates', SIDECAR],
  [
    'epoch milliseconds',
    '{"startedAt":1799316000000,"endedAt":1799316060000,"hasMic":true}',
  ],
  ['an unsupported language', SIDECAR.replace('}', ',"language":"xx"}')],
])('offers a video whose sidecar has %s', async (_, sidecar) => {
  const {broadcasts} = await listInbox({
    'broadcast-1.mp4': 'video',
    'broadcast-1.json': sidecar,
  });

  expect(broadcasts).toMatchObject([
    {
      name: 'broadcast-1',
      sidecar: {startedAt: new Date('2027-01-07T10:00:00Z'), hasMic: true},
    },
  ]);
});

it.each([
  ['no sidecar', {'broadcast-1.mp4': 'video'}],
  [
    'a malformed sidecar',
    {'broadcast-1.mp4': 'video', 'broadcast-1.json': '{"startedAt":'},
  ],
  [
    'an incomplete sidecar',
    {'broadcast-1.mp4': 'video', 'broadcast-1.json': '{}'},
  ],
  ['no content', {'broadcast-1.mp4': '', 'broadcast-1.json': SIDECAR}],
])('lists a video with %s as interrupted', async (_, files) => {
  expect(await listInbox(files)).toMatchObject({
    broadcasts: [],
    interruptedVideos: [{name: 'broadcast-1'}],
  });
});

it.each([
  ['a sidecar alone', {'broadcast-1.json': SIDECAR}],
  ['an unrelated file', {'notes.mp4': 'video', 'notes.json': SIDECAR}],
])('ignores %s', async (_, files) => {
  expect(await listInbox(files)).toEqual({
    broadcasts: [],
    interruptedVideos: [],
  });
});

it('ignores a video that is still growing', async () => {
  const listing = await listInbox(
    {'broadcast-1.mp4': 'video', 'broadcast-1.json': SIDECAR},
    {'broadcast-1.mp4': 'longer video'},
  );

  expect(listing).toEqual({broadcasts: [], interruptedVideos: []});
});
