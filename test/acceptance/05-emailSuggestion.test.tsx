import {screen, within} from '@testing-library/react-native';
import {pressButton} from '../support/renderApp';
import {recordWithDesktopApp} from '../support/renderDesktopApp';

it('lists an e-mail that is on screen for the first 3 s, with 250 ms of padding', async () => {
  const {services, project} = await recordWithDesktopApp();

  await pressButton(/Privacy review/);

  const row = await screen.findByRole('button', {name: 'ma•••@•••.com'});
  const emailMasks = services.storage.masks
    .listRecords(project.id)
    .filter(mask => mask.patternType === 'email');
  expect(within(row).getByText('E-mail · 0:00.0–0:03.2')).toBeVisible();
  expect(emailMasks).toMatchObject([
    {
      matchedText: 'maya@example.com',
      state: 'suggested',
      startMs: 0,
      endMs: 3250,
    },
  ]);
});
