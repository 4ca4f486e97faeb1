import {screen, waitFor} from '@testing-library/react-native';
import {getInboxDirectory} from '../../dev/fakes/broadcasts';
import {getParentDirectory} from '../../services/storage/paths';
import {createProject} from '../support/records';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

async function renderSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  return {...app, getSettings: app.services.storage.settings.getSettings};
}

describe('defaults', () => {
  it('saves the language', async () => {
    const {getSettings} = await renderSettings();

    await pressButton(/Guide language/);
    await pressByRole('radio', 'Français');

    expect(getSettings().defaultLanguage).toBe('fr-FR');
  });

  it('saves the video shape', async () => {
    const {getSettings} = await renderSettings();

    await pressByRole('radio', 'Square');

    expect(getSettings().defaultVideoFormat).toBe('mp4Square');
  });

  it('saves wording refinement on a device with a language model', async () => {
    const {getSettings} = await renderSettings({
      state: {behaviors: {wordingRefiner: 'normal'}},
    });

    await pressByRole('switch', 'Refine wording');

    expect(getSettings().isModelRefinementEnabled).toBe(false);
  });

  it('hides wording refinement on a device without a language model', async () => {
    await renderSettings();

    await screen.findByText('41.2 GB free');

    expect(screen.queryByRole('switch', {name: 'Refine wording'})).toBeNull();
  });

  it('repeats a failed save on Retry', async () => {
    const {fakes} = await renderSettings();
    fakes.state.isStorageFull = true;
    await pressByRole('radio', 'Square');
    await screen.findByText(/^Your device is out of storage/);
    fakes.state.isStorageFull = false;

    await pressButton('Retry');

    expect(screen.getByRole('radio', {name: 'Square'})).toBeChecked();
  });
});

it('breaks the used storage down by kind', async () => {
  const sizesByPath = {
    'projects/a/recording.mp4': 140000,
    'projects/a/images/thumbnail-0.jpg': 17000,
    'exports/a/b/guide.html': 55000,
  };

  await renderSettings({
    async seedData({storage, platform: {fileSystem}}) {
      for (const [relativePath, sizeBytes] of Object.entries(sizesByPath)) {
        const path = storage.files.resolvePath(relativePath);
        await fileSystem.createDirectory(getParentDirectory(path));
        await fileSystem.writeText(path, 'x'.repeat(sizeBytes));
      }
    },
  });

  for (const text of [
    '212 KB used',
    'Videos 140 KB',
    'Exports 55 KB',
    'Images 17 KB',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

describe('an interrupted recording', () => {
  const INTERRUPTED: RenderAppOptions = {
    seedData: (_services, fakes) => fakes.addBroadcast({hasSidecar: false}),
  };

  it('is offered for import after Repair', async () => {
    await renderSettings(INTERRUPTED);

    await pressButton('Repair');
    await pressButton('Show');

    expect(
      await screen.findByText('A recording is ready to import'),
    ).toBeVisible();
  });

  it('is deleted after the prompt', async () => {
    const {services} = await renderSettings(INTERRUPTED);

    await pressButton('Delete');
    await screen.findByText('Delete this recording?');
    await pressButton('Delete');

    await waitFor(() =>
      expect(screen.queryByText('Interrupted recording')).toBeNull(),
    );
    expect((await services.imports.listInbox()).interruptedVideos).toEqual([]);
  });

  it('is reported as beyond repair when it does not play', async () => {
    await renderSettings({
      async seedData({platform: {fileSystem}}, fakes) {
        const name = await fakes.addBroadcast({hasSidecar: false});
        await fileSystem.writeText(
          `${getInboxDirectory(fileSystem)}/${name}.mp4`,
          'not a video',
        );
      },
    });

    await pressButton('Repair');

    expect(await screen.findByText(/can’t be repaired/)).toBeVisible();
  });
});

describe('Delete all data', () => {
  const ONE_PROJECT: RenderAppOptions = {
    seedData: ({storage}) => storage.projects.saveProject(createProject()),
  };

  it('empties the project list', async () => {
    await renderSettings(ONE_PROJECT);

    await pressButton('Delete all data');
    await pressButton('Delete everything');
    await screen.findByText('All data deleted');
    await openTab('Projects');

    expect(screen.getByText('No recordings yet')).toBeVisible();
  });

  it('deletes nothing when the prompt is cancelled', async () => {
    const {services} = await renderSettings(ONE_PROJECT);

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(services.storage.projects.listProjects()).toHaveLength(1);
  });

  it('is refused during a recording', async () => {
    await renderSettings({
      seedData: ({recording}) => recording.startRecording(),
    });

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(
      await screen.findByText(/^A recording is in progress/),
    ).toBeOnTheScreen();
  });
});

it('opens the privacy page', async () => {
  await renderSettings();

  await pressButton('How your data stays private');

  expect(screen.getByText('Stored only on this device')).toBeVisible();
});

it('opens the licence text of a library', async () => {
  await renderSettings();

  await pressButton('Open-source licences');
  await pressButton(/^AndroidX/);

  expect(screen.getByText(/^Apache License Version 2\.0/)).toBeVisible();
});
