import {screen} from '@testing-library/react-native';
import {
  pressButton,
  renderAppWithProject,
  TABLET_WINDOW,
} from '../support/renderApp';
import {
  createSteps,
  listVisibleTitles,
  openGuide,
  openStep,
  renderGuide,
} from './renderGuide';

const SPOKEN_INSTRUCTION = 'um so first we open the billing page';

it('says in the Regenerate prompt how many edited steps stay', async () => {
  await renderGuide({steps: createSteps({locked: true}, {locked: true})});

  await pressButton('Regenerate');

  expect(
    screen.getByText(/The 2 steps you edited stay as they are/),
  ).toBeVisible();
});

it('keeps every step when the Regenerate prompt is cancelled', async () => {
  const {listSteps, waitUntilIdle} = await renderGuide();
  const expectedSteps = listSteps();
  await pressButton('Regenerate');

  await pressButton('Cancel');
  await waitUntilIdle();

  expect(listSteps()).toEqual(expectedSteps);
});

it('regenerates an empty guide without a prompt', async () => {
  await renderAppWithProject({
    seedProject: ({storage}, projectId) =>
      storage.steps.saveRecords(projectId, []),
  });
  await openGuide();

  await pressButton('Regenerate');
  await screen.findByText('Guide regenerated');

  expect(listVisibleTitles()).toContain('Tap “Billing”');
});

it('keeps the storyboard at the same position after Regenerate', async () => {
  await renderAppWithProject({window: TABLET_WINDOW});
  await openGuide();
  await openStep(3);
  await pressButton('Regenerate');
  await screen.findByText('Regenerate guide?');

  await pressButton('Regenerate');
  await screen.findByText('Guide regenerated');

  expect(screen.getByRole('heading', {name: 'Step 3'})).toBeVisible();
});

it('replaces typed text in the open field with the refined wording', async () => {
  const {user} = await renderGuide({window: TABLET_WINDOW});
  await user.paste(screen.getByLabelText('Instruction'), SPOKEN_INSTRUCTION);

  await pressButton('Refine wording');

  expect(
    await screen.findByDisplayValue('Open the billing page.'),
  ).toBeVisible();
});

it('restores the wording on Undo', async () => {
  await renderGuide({steps: createSteps({instruction: SPOKEN_INSTRUCTION})});
  await pressButton('Refine wording');
  await screen.findByText('Wording refined in 1 step');

  await pressButton('Undo');

  expect(screen.getByText(SPOKEN_INSTRUCTION)).toBeVisible();
});

it('says so when no wording needs a change', async () => {
  await renderGuide();

  await pressButton('Refine wording');

  expect(await screen.findByText(/^Nothing to change/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

it('changes no step when a refinement in progress is cancelled', async () => {
  const {fakes, waitUntilIdle} = await renderGuide({
    steps: createSteps({instruction: SPOKEN_INSTRUCTION}),
    state: {behaviors: {wordingRefiner: 'slow'}, slowDelayMs: Infinity},
  });
  await pressButton('Refine wording');
  await screen.findByRole('progressbar', {name: 'Refining wording'});

  await pressButton('Cancel');
  fakes.state.behaviors.wordingRefiner = 'normal';
  await waitUntilIdle();

  expect(screen.getByText(SPOKEN_INSTRUCTION)).toBeVisible();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
