import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {pressButton, PHONE_WINDOW, TABLET_WINDOW} from '../support/renderApp';
import {
  getStepItem,
  LAYOUTS,
  openStep,
  renderGuide,
  selectSteps,
} from './renderGuide';

const LONG_TITLE = 'x'.repeat(83);

const getTitleField = () => screen.getByLabelText('Title');
const getInstructionField = () => screen.getByLabelText('Instruction');

/** Renders the storyboard with an unsaved title in step 1. */
async function renderWithUnsavedTitle() {
  const app = await renderGuide({window: TABLET_WINDOW});
  await app.user.paste(getTitleField(), LONG_TITLE);
  return app;
}

it.each(LAYOUTS)('saves text as it is typed on a $name', async ({window}) => {
  const {user, listSteps} = await renderGuide({window});
  await openStep(2);

  await user.type(getTitleField(), ' now', {skipBlur: true});

  expect(listSteps()[1]).toMatchObject({title: 'Open B now', locked: true});
});

it('counts the characters of each field', async () => {
  await renderGuide();

  await openStep(1);

  expect(screen.getByText('6/80')).toBeVisible();
  expect(screen.getByText('8/1,000')).toBeVisible();
});

it.each([
  {label: 'Title', text: LONG_TITLE, expectedError: /Remove 3 characters/},
  {
    label: 'Instruction',
    text: 'x'.repeat(1001),
    expectedError: /Remove 1 character\./,
  },
  {label: 'Title', text: '   ', expectedError: /Enter a title/},
])(
  'shows $expectedError for an invalid $label and keeps both texts',
  async ({label, text, expectedError}) => {
    const {user, listSteps} = await renderGuide({window: TABLET_WINDOW});
    const expectedSteps = listSteps();

    await user.paste(screen.getByLabelText(label), text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    expect(listSteps()).toEqual(expectedSteps);
  },
);

it('keeps the whole previous title when it is deleted key by key', async () => {
  const {user, listSteps} = await renderGuide({window: TABLET_WINDOW});

  await user.type(getTitleField(), '{Backspace}'.repeat('Open A'.length));

  expect(getTitleField()).toHaveProp('value', '');
  expect(listSteps()[0].title).toBe('Open A');
});

it('saves invalid text once it is corrected', async () => {
  const {user, listSteps} = await renderWithUnsavedTitle();

  await user.type(getTitleField(), '{Backspace}'.repeat(3));

  expect(listSteps()[0].title).toBe('x'.repeat(80));
  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps unsaved text while another step is open', async () => {
  await renderWithUnsavedTitle();

  await openStep(2);
  await openStep(1);

  expect(getTitleField()).toHaveDisplayValue(LONG_TITLE);
});

it('keeps unsaved text when a rotation replaces the storyboard with the list', async () => {
  await renderWithUnsavedTitle();

  act(() => Dimensions.set({window: PHONE_WINDOW}));
  await openStep(1);

  expect(getTitleField()).toHaveDisplayValue(LONG_TITLE);
});

it('marks a step that has unsaved text', async () => {
  await renderWithUnsavedTitle();

  expect(getStepItem(1)).toHaveTextContent(/Not saved/);
});

it('returns to the unsaved text when the user decides against leaving', async () => {
  await renderWithUnsavedTitle();
  await openStep(3);

  await pressButton('Back');
  await screen.findByText('Step 1 has unsaved text');
  await pressButton('Show step');

  expect(await screen.findByDisplayValue(LONG_TITLE)).toBeVisible();
});

it('leaves after the user discards the unsaved text', async () => {
  await renderWithUnsavedTitle();

  await pressButton('Back');
  await pressButton('Discard and leave');

  expect(
    await screen.findByRole('button', {name: 'Project options'}),
  ).toBeVisible();
});

it('merges no step that has unsaved text', async () => {
  const {listSteps} = await renderWithUnsavedTitle();
  await selectSteps(1, 2);

  await pressButton('Merge 2 steps');

  expect(
    await screen.findByText('Step 1 has unsaved text. Fix it first.'),
  ).toBeOnTheScreen();
  expect(listSteps()).toHaveLength(4);
});

it('saves text that full storage refused, on Retry', async () => {
  const {user, fakes, listSteps} = await renderGuide({window: TABLET_WINDOW});
  fakes.state.isStorageFull = true;
  await user.paste(getInstructionField(), 'Wait a moment.');
  await screen.findByText(/Your device is out of storage/);
  fakes.state.isStorageFull = false;

  await pressButton('Retry');

  expect(listSteps()[0].instruction).toBe('Wait a moment.');
});
