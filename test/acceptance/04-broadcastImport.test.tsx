import {act, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../support/renderApp';

it('imports a broadcast that ended while the app was in the background', async () => {
  const {fakes, waitUntilIdle} = await renderApp();
  act(() => fakes.setForeground(false));
  await act(() => fakes.addBroadcast());

  act(() => fakes.setForeground(true));
  await screen.findByText('A recording is ready to import');
  await pressButton('Import');
  await waitUntilIdle();

  expect(await screen.findByRole('button', {name: /, Ready, /})).toBeVisible();
  expect(screen.queryByText('A recording is ready to import')).toBeNull();
});
