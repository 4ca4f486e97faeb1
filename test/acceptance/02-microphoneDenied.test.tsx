import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';

async function enableNarrationWithoutPermission() {
  const app = await renderApp({
    state: {permissions: {microphone: 'blocked', photos: 'granted'}},
  });
  await openTab('Record');
  await pressByRole('switch', 'Microphone narration');
  return app;
}

it('warns when narration is on and the microphone is denied', async () => {
  await enableNarrationWithoutPermission();

  expect(
    await screen.findByLabelText(
      'Microphone: Warning. Not allowed. Records without narration.',
    ),
  ).toBeVisible();
});

it('records without narration when the microphone is denied', async () => {
  const {fakes} = await enableNarrationWithoutPermission();

  await pressButton('Record in app');

  expect(
    await screen.findByRole('button', {name: 'Stop recording'}),
  ).toBeVisible();
  expect(screen.getByText('Without narration')).toBeVisible();
  expect(fakes.calls.captureSettings).toMatchObject([
    {isMicrophoneEnabled: false},
  ]);
});
