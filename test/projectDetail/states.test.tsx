import {act, screen} from '@testing-library/react-native';
import {getVideoPath} from '../../services/storage/paths';
import {createMask, createStep, PROJECT_ID} from '../support/records';
import {pressButton} from '../support/renderApp';
import {renderStoredProject} from '../support/renderStoredProject';

const FAILED_PROJECT = {
  status: 'failed',
  errorCode: 'recognition/failed',
  hasMic: true,
} as const;

describe('processing', () => {
  it('reaches the ready state after Retry', async () => {
    const {waitUntilIdle} = await renderStoredProject({
      project: FAILED_PROJECT,
    });

    await pressButton('Retry');
    await waitUntilIdle();

    expect(screen.getByRole('button', {name: 'Export'})).toBeOnTheScreen();
  });

  it.each([
    ['normal', '3 sentences'],
    ['unavailable', 'Skipped: this device can’t transcribe this language'],
  ] as const)(
    'reports the result of the %s transcriber during a later stage',
    async (transcriber, expectedText) => {
      const {fakes, waitUntilIdle} = await renderStoredProject({
        project: FAILED_PROJECT,
        state: {
          behaviors: {transcriber, frameReader: 'slow'},
          slowDelayMs: Infinity,
        },
      });

      await pressButton('Retry');

      await screen.findByLabelText(/Detect interactions.*in progress/);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      fakes.state.behaviors.frameReader = 'normal';
      await waitUntilIdle();
    },
  );

  it('processes a ready project again after confirmation', async () => {
    const {waitUntilIdle} = await renderStoredProject();
    await pressButton('Project options');
    await pressButton(/Process again/);

    await screen.findByText('Process this recording again?');
    await pressButton('Process again');
    await waitUntilIdle();

    expect(await screen.findByText('3 to review')).toBeOnTheScreen();
  });

  it('offers no Retry for a recording over the length limit', async () => {
    await renderStoredProject({
      project: {status: 'failed', errorCode: 'video/too-long'},
    });

    expect(screen.getByText(/longer than 65 minutes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });
});

it('counts values, not appearances, on the privacy link', async () => {
  await renderStoredProject({
    masks: [
      createMask(),
      createMask(),
      createMask({valueKey: 'phone:1', state: 'accepted'}),
    ],
  });

  expect(
    screen.getByRole('button', {name: /Privacy review/}),
  ).toHaveTextContent(/1 hidden.*1 to review/);
});

it.each([
  ['background', /when you left Stepveil/],
  ['interruption', /was interrupted/],
  ['lowStorage', /storage was almost full/],
  ['lengthLimit', /60-minute limit/],
] as const)('explains the stop reason %s', async (stopReason, expectedText) => {
  await renderStoredProject({project: {stopReason}});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the guide accessible when the video is missing', async () => {
  await renderStoredProject({
    steps: [createStep()],
    seedData: ({storage}) => storage.files.deletePath(getVideoPath(PROJECT_ID)),
  });

  expect(await screen.findByText(/video is missing/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Guide/})).toBeEnabled();
});

it('reports a corrupt record', async () => {
  await renderStoredProject({
    seedData: ({platform}) =>
      platform.keyValueStore.setString(`steps/${PROJECT_ID}`, '{"id":'),
  });

  expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
});

it('returns to Projects after deletion', async () => {
  await renderStoredProject();
  await pressButton('Project options');

  await pressButton('Delete project');
  await pressButton('Delete');

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
});

it('reports a project that is deleted while open', async () => {
  const {services} = await renderStoredProject();

  await act(() => services.projects.deleteProject(PROJECT_ID));

  expect(screen.getByText('This project was deleted')).toBeOnTheScreen();
});
