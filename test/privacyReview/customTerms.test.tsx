import {screen} from '@testing-library/react-native';
import {pressButton, renderAppWithProject} from '../support/renderApp';

async function enterTerm(term: string) {
  const app = await renderAppWithProject();
  await pressButton(/Privacy review/);
  await pressButton('Find and hide text');
  await app.user.paste(await screen.findByLabelText('Name or word'), term);
  const listTermMasks = () =>
    app.services.storage.masks
      .listRecords(app.projectId)
      .filter(mask => mask.patternType === 'customText');
  return {...app, listTermMasks};
}

async function addTerm(term: string) {
  const app = await enterTerm(term);
  await pressButton('Find and hide');
  await app.waitUntilIdle();
  return app;
}

it('masks a term regardless of case and accents', async () => {
  const {listTermMasks} = await addTerm('WÄLLET');

  expect(await screen.findByText(/was found once/)).toBeOnTheScreen();
  expect(listTermMasks()).toMatchObject([{state: 'accepted'}]);
});

it('reports a term without a match', async () => {
  await addTerm('Zanzibar');

  expect(
    await screen.findByText('“Zanzibar” wasn’t found on screen'),
  ).toBeOnTheScreen();
});

it('rejects a term without a letter or a digit', async () => {
  await addTerm(' - ');

  expect(screen.getByText(/Enter a word or number/)).toBeOnTheScreen();
});

it('stores nothing when the search is cancelled', async () => {
  const {fakes, listTermMasks, waitUntilIdle} = await enterTerm('Wallet');
  fakes.state.slowDelayMs = Infinity;
  fakes.state.behaviors.frameReader = 'slow';
  await pressButton('Find and hide');

  await pressButton('Cancel');
  fakes.state.behaviors.frameReader = 'normal';
  await waitUntilIdle();

  expect(listTermMasks()).toEqual([]);
});

it('removes the masks of a removed term', async () => {
  const {listTermMasks} = await addTerm('Wallet');

  await pressButton('Stop hiding “Wallet”');

  expect(listTermMasks()).toEqual([]);
});

it('restores a removed term on Undo', async () => {
  const {listTermMasks, waitUntilIdle} = await addTerm('Wallet');
  await pressButton('Stop hiding “Wallet”');

  await pressButton('Undo');
  await waitUntilIdle();

  expect(
    await screen.findByLabelText('Stop hiding “Wallet”'),
  ).toBeOnTheScreen();
  expect(listTermMasks()).toHaveLength(1);
});
