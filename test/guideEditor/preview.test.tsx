import {screen} from '@testing-library/react-native';
import {createMask} from '../support/records';
import {pressButton, TABLET_WINDOW} from '../support/renderApp';
import {createSteps, renderGuide} from './renderGuide';

async function openPreview() {
  await pressButton('Preview guide');
  return screen.findByLabelText('HTML guide');
}

it('shows the guide with its text redacted', async () => {
  await renderGuide({
    steps: createSteps({instruction: 'Write to maya@example.com today.'}),
  });

  expect(await openPreview()).toHaveTextContent(
    /Write to .*\[redacted\].* today/,
  );
});

it('shows an edit that was made since the last preview', async () => {
  const {user} = await renderGuide({window: TABLET_WINDOW});
  await openPreview();
  await pressButton('Close');

  await user.paste(screen.getByLabelText('Title'), 'Start here');

  expect(await openPreview()).toHaveTextContent(/Start here/);
});

it('warns that unreviewed suggestions are not masked', async () => {
  await renderGuide({masks: [createMask()]});

  await openPreview();

  expect(screen.getByText(/^1 suggestion isn’t reviewed/)).toBeVisible();
});

it('explains that the trim range holds no step', async () => {
  await renderGuide({project: {trimRange: {startMs: 9000, endMs: 12000}}});

  await pressButton('Preview guide');

  expect(await screen.findByText('Nothing to preview')).toBeVisible();
});

it('shows the guide on Retry after a failure', async () => {
  const {fakes} = await renderGuide();
  fakes.state.isStorageFull = true;
  await pressButton('Preview guide');
  await screen.findByText('Your device is out of storage');
  fakes.state.isStorageFull = false;

  await pressButton('Retry');

  expect(await screen.findByLabelText('HTML guide')).toBeVisible();
});
