import {screen} from '@testing-library/react-native';
import {openTab, renderApp} from '../support/renderApp';

it('fails the storage check and disables both record buttons with 300 MB free', async () => {
  await renderApp({state: {freeBytes: 300e6}});

  await openTab('Record');

  expect(
    await screen.findByLabelText(
      'Storage: Failed. Only 300 MB free. Recording needs 500 MB.',
    ),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Record in app'})).toBeDisabled();
  expect(
    screen.getByRole('button', {name: 'Record another app'}),
  ).toBeDisabled();
});
