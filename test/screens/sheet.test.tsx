import {act, screen} from '@testing-library/react-native';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {openTab, pressButton, renderApp} from '../support/renderApp';

async function renderSettings() {
  await renderApp();
  await openTab('Settings');
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind a sheet from screen readers', async () => {
  await renderSettings();

  await pressButton(/Guide language/);

  expect(screen.queryByRole('button', {name: 'Delete all data'})).toBeNull();
});

it('dismisses the keyboard, which would cover it', async () => {
  await renderSettings();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/Guide language/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes on a tap on the backdrop', async () => {
  await renderSettings();
  await pressButton(/Guide language/);

  await pressButton('Close sheet');

  expect(screen.queryByRole('radio', {name: 'Deutsch'})).toBeNull();
});

it('closes on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderSettings();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton(/Guide language/);
  const [[, handleBackPress]] = addEventListener.mock.calls;

  act(() => handleBackPress());

  expect(screen.queryByRole('radio', {name: 'Deutsch'})).toBeNull();
});
