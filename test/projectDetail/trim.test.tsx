import {fireEvent, screen} from '@testing-library/react-native';
import {getPlayer, performAccessibilityAction} from '../support/player';
import {createStep} from '../support/records';
import {pressButton} from '../support/renderApp';
import {renderStoredProject} from '../support/renderStoredProject';

const TRIMMED_PROJECT = {trimRange: {startMs: 2000, endMs: 9000}};

it('stores the position of the start handle', async () => {
  const {getProject} = await renderStoredProject();
  await pressButton('Project options');
  await pressButton(/Trim recording/);

  await performAccessibilityAction('Trim start', 'increment');

  expect(getProject().trimRange).toEqual({startMs: 500, endMs: 15000});
});

it('counts the steps outside the trim', async () => {
  await renderStoredProject({
    project: TRIMMED_PROJECT,
    steps: [createStep({atMs: 1000}), createStep({atMs: 5000, order: 1})],
  });

  await pressButton(/Trimmed for export/);

  expect(screen.getByText('1 step left out')).toBeOnTheScreen();
});

it('removes the trim on Reset', async () => {
  const {getProject} = await renderStoredProject({project: TRIMMED_PROJECT});
  await pressButton(/Trimmed for export/);

  await pressButton('Reset');

  expect(getProject().trimRange).toBeUndefined();
});

it('plays from the start of the trim', async () => {
  await renderStoredProject({project: TRIMMED_PROJECT});

  await pressButton('Play');

  expect(getPlayer()).toHaveProp('seekTimeMs', 2000);
});

it('pauses on the last frame of the trim', async () => {
  await renderStoredProject({project: TRIMMED_PROJECT});
  await pressButton('Play');

  fireEvent(getPlayer(), 'timeChange', 9020);

  expect(getPlayer().props).toMatchObject({isPlaying: false, seekTimeMs: 8966});
});
