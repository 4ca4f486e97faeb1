import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createFakePlatform} from '../../dev/fakes';
import type {PlatformServices} from '../../services/interfaces';
import {writeSchemaVersion} from '../../services/storage/migrations';
import {createProject, PROJECT_ID} from '../support/records';
import {openTab, pressButton, renderApp} from '../support/renderApp';
import {testComponents} from '../support/testComponents';

function launchApp(platform: PlatformServices) {
  render(<App platform={platform} components={testComponents} />);
}

afterEach(() => jest.restoreAllMocks());

describe('startup', () => {
  it('shows a skeleton until the services have started', async () => {
    launchApp(createFakePlatform().platform);

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    expect(await screen.findByText('No recordings yet')).toBeVisible();
  });

  it('asks for an update when the data has a newer schema version', async () => {
    const {platform} = createFakePlatform();
    writeSchemaVersion(platform.keyValueStore, 999);

    launchApp(platform);

    expect(
      await screen.findByText('Your projects need a newer Stepveil'),
    ).toBeVisible();
  });

  it('repeats a failed start on Retry', async () => {
    const {platform, state} = createFakePlatform({
      state: {isStorageFull: true},
    });
    launchApp(platform);
    await screen.findByText('Stepveil couldn’t start');
    state.isStorageFull = false;

    await pressButton('Retry');

    expect(await screen.findByText('No recordings yet')).toBeVisible();
  });

  it('keeps a recording running when the system remounts the app', async () => {
    const {services} = await renderApp({
      seedData: ({recording}) => recording.startRecording(),
    });
    screen.unmount();

    launchApp(services.platform);

    expect(
      await screen.findByRole('button', {name: 'Stop recording'}),
    ).toBeVisible();
  });

  it.each([
    ['de-AT', 'Noch keine Aufnahmen'],
    ['es-MX', 'Aún no hay grabaciones'],
    ['fr-FR', 'Aucun enregistrement'],
    ['it-IT', 'Ancora nessuna registrazione'],
    ['nl-BE', 'Nog geen opnamen'],
    ['ja-JP', 'No recordings yet'],
  ])('follows the system language %s', async (languageTag, expectedHeading) => {
    await renderApp({state: {languageTags: [languageTag]}});

    expect(screen.getByRole('heading', {name: expectedHeading})).toBeVisible();
  });
});

it('returns to Projects after a screen throws while rendering', async () => {
  const {fakes} = await renderApp();
  jest.spyOn(console, 'error').mockImplementation();
  fakes.platform.deviceInfo.getDescription = () => {
    throw new Error('getDescription failed');
  };
  await openTab('Settings');
  await screen.findByText('This screen stopped working');

  await pressButton('Back to Projects');

  expect(await screen.findByText('No recordings yet')).toBeVisible();
});

describe('notifications', () => {
  async function stopRecordingWithSlowProcessing() {
    const app = await renderApp({
      state: {behaviors: {frameReader: 'slow'}, slowDelayMs: 60000},
      seedData: ({recording}) => recording.startRecording(),
    });
    await pressButton('Stop recording');
    await screen.findByRole('heading', {name: 'Project'});
    return app;
  }

  it.each([
    ['projectDetail', 'Project'],
    ['export', 'Export'],
  ] as const)('opens the %s screen on a press', async (screenName, heading) => {
    const {fakes} = await renderApp({
      seedData: ({storage}) => storage.projects.saveProject(createProject()),
    });

    act(() =>
      fakes.pressNotification({screen: screenName, projectId: PROJECT_ID}),
    );

    expect(await screen.findByRole('heading', {name: heading})).toBeVisible();
  });

  it('leads back to Projects when the project was deleted', async () => {
    const {fakes} = await renderApp();
    act(() =>
      fakes.pressNotification({screen: 'projectDetail', projectId: PROJECT_ID}),
    );
    await screen.findByText('This project was deleted');

    await pressButton('Back to Projects');

    expect(await screen.findByText('No recordings yet')).toBeVisible();
  });

  it('shows none for the visible project', async () => {
    const {fakes, waitUntilIdle} = await stopRecordingWithSlowProcessing();

    fakes.state.behaviors.frameReader = 'normal';
    await waitUntilIdle();

    expect(fakes.calls.notifications).toEqual([]);
  });

  it('shows one after the user has left the project', async () => {
    const {fakes, waitUntilIdle} = await stopRecordingWithSlowProcessing();
    await pressButton('Back');

    fakes.state.behaviors.frameReader = 'normal';
    await waitUntilIdle();

    expect(fakes.calls.notifications).toMatchObject([
      {title: 'Your guide is ready'},
    ]);
  });
});
