import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/renderApp';
import {renderStoredProject} from '../support/renderStoredProject';

async function openTitleEditor() {
  const app = await renderStoredProject({project: {title: 'Original'}});
  await pressButton('Edit title');
  return {...app, field: screen.getByLabelText('Title')};
}

it('saves the title as it is edited', async () => {
  const {user, field, getProject} = await openTitleEditor();

  await user.paste(field, '  Pay an   invoice ');

  expect(getProject().title).toBe('Pay an invoice');
});

it.each([
  ['a blank title', '   ', 'Enter a title.'],
  ['101 characters', 'a'.repeat(101), 'Use at most 100 characters.'],
])('rejects %s', async (_name, title, expectedError) => {
  const {user, field, getProject} = await openTitleEditor();

  await user.paste(field, title);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getProject().title).toBe('Original');
});

it('restores the title on Cancel', async () => {
  const {user, field} = await openTitleEditor();
  await user.paste(field, 'Draft');

  await pressButton('Cancel');

  expect(screen.getByRole('heading', {name: 'Original'})).toBeOnTheScreen();
});

it('keeps the draft when storage is full', async () => {
  const {user, field, fakes} = await openTitleEditor();
  fakes.state.isStorageFull = true;
  await user.paste(field, 'Draft');

  await pressButton('Done');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
});
