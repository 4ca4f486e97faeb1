import {fireEvent, screen} from '@testing-library/react-native';
import {getPlayer, performAccessibilityAction} from '../support/player';
import {createStep, createTranscriptSegment} from '../support/records';
import {pressButton} from '../support/renderApp';
import {renderStoredProject} from '../support/renderStoredProject';

it('displays the time of the playing video', async () => {
  await renderStoredProject();

  await pressButton('Play');
  fireEvent(getPlayer(), 'timeChange', 7200);

  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

it('restarts from the beginning after the end', async () => {
  await renderStoredProject();
  await pressButton('Play');
  fireEvent(getPlayer(), 'end');

  await pressButton('Play');

  expect(getPlayer().props).toMatchObject({seekTimeMs: 0, isPlaying: true});
});

it('pauses when another screen opens', async () => {
  await renderStoredProject();
  await pressButton('Play');

  await pressButton(/Privacy review/);
  await pressButton('Done');

  expect(getPlayer()).toHaveProp('isPlaying', false);
});

it('seeks to the frame of a step', async () => {
  await renderStoredProject({steps: [createStep({atMs: 4000})]});

  await pressButton('Step 1: Tap “Billing”');

  expect(getPlayer()).toHaveProp('seekTimeMs', 4000);
});

it('seeks to a transcript sentence', async () => {
  await renderStoredProject({
    transcriptSegments: [createTranscriptSegment({startMs: 3800, endMs: 5000})],
  });

  await pressButton(/Transcript/);
  await pressButton(/Open the billing page/);

  expect(getPlayer()).toHaveProp('seekTimeMs', 3800);
});

it('keeps the position in full screen', async () => {
  await renderStoredProject();
  await performAccessibilityAction('Playback position', 'increment');

  await pressButton('Full screen');

  expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
  expect(getPlayer()).toHaveProp('seekTimeMs', 500);
});

it('reloads a video that failed to play', async () => {
  await renderStoredProject();
  fireEvent(getPlayer(), 'error');

  await pressButton('Reload video');

  expect(screen.getByRole('button', {name: 'Play'})).toBeEnabled();
});
