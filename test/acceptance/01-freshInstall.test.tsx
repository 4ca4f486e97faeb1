import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

it('shows the empty state and the Record button on a fresh install', async () => {
  await renderApp();

  expect(
    screen.getByRole('heading', {name: 'No recordings yet'}),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Record'})).toBeEnabled();
});
