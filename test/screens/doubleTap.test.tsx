import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
  renderAppWithProject,
} from '../support/renderApp';
import {doubleTapElement, tapElement} from '../support/touches';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

function findNarrationSwitch() {
  return screen.findByRole('switch', {name: 'Microphone narration'});
}

/** Both presses arrive before the screen renders again, as they do during a transition. */
async function pressButtonTwice(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('two taps on the same button', () => {
  it.each([/^Guide/, /^Privacy review/, /^Export$/])(
    'open one screen for %s',
    async name => {
      await renderAppWithProject();

      await pressButtonTwice(name);
      await pressButton('Back');

      expect(await findButton(/^Transcript/)).toBeOnTheScreen();
    },
  );

  it.each(['Back', 'Done'])('close one screen for %s', async name => {
    await renderAppWithProject();
    await pressButton(/^Privacy review/);

    await pressButtonTwice(name);

    expect(await findButton(/^Transcript/)).toBeOnTheScreen();
  });
});

describe('the second tap of a double tap', () => {
  it('does not reach the screen that the first one opened', async () => {
    await renderApp();

    await doubleTapElement(await findButton('Record'), findNarrationSwitch);

    expect(await findNarrationSwitch()).not.toBeChecked();
  });

  it('does not confirm the prompt that the first one opened', async () => {
    await renderApp();
    await openTab('Settings');

    await doubleTapElement(await findButton('Delete all data'), () =>
      findButton('Delete everything'),
    );

    expect(screen.getByRole('button', {name: 'Cancel'})).toBeOnTheScreen();
  });

  it('does not close the sheet that the first one opened', async () => {
    await renderApp();
    await openTab('Settings');

    await doubleTapElement(await findButton(/Guide language/), () =>
      findButton('Close sheet'),
    );

    expect(screen.getByRole('radio', {name: 'Deutsch'})).toBeOnTheScreen();
  });

  it('does not leave the project after the first one closed its transcript', async () => {
    await renderAppWithProject();
    await pressButton(/^Transcript/);

    await doubleTapElement(await findButton('Back'), () => findButton('Back'));

    expect(await findButton(/^Transcript/)).toBeOnTheScreen();
  });
});

it('accepts a separate tap on the screen that a tap opened', async () => {
  await renderApp();
  await tapElement(await findButton('Record'));

  await tapElement(await findNarrationSwitch());

  expect(await findNarrationSwitch()).toBeChecked();
});
