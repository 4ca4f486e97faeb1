import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import type {FakeState} from '../../dev/fakes/fakeState';
import {pressButton, renderApp} from '../support/renderApp';

function renderWithBroadcasts(
  broadcastCount: number,
  state?: Partial<FakeState>,
) {
  return renderApp({
    state: {slowDelayMs: 60000, ...state},
    seedData: (_services, fakes) =>
      Promise.all(
        range(broadcastCount).map(index =>
          fakes.addBroadcast({hasMic: true, durationMs: (index + 1) * 68000}),
        ),
      ),
  });
}

it('describes a broadcast by its duration and narration', async () => {
  await renderWithBroadcasts(1);

  expect(await screen.findByText(/ · 1:08 · with narration$/)).toBeVisible();
});

it('imports several broadcasts at once', async () => {
  const {waitUntilIdle} = await renderWithBroadcasts(2);

  await pressButton('Import all');
  await screen.findByText('2 projects');
  await waitUntilIdle();

  expect(screen.getAllByText('Ready')).toHaveLength(2);
});

it('imports one of several broadcasts', async () => {
  await renderWithBroadcasts(2);

  await pressButton(/^Import: .* · 2:16/);

  expect(
    await screen.findByText('A recording is ready to import'),
  ).toBeVisible();
  expect(screen.getByText(/ · 1:08 · /)).toBeVisible();
});

it('creates one project when Import is tapped twice', async () => {
  const {services} = await renderWithBroadcasts(1);
  const button = await screen.findByRole('button', {name: 'Import'});

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Ready');

  expect(services.storage.projects.listProjects()).toHaveLength(1);
});

it('disables Discard during an import', async () => {
  await renderWithBroadcasts(1, {behaviors: {broadcastInbox: 'slow'}});

  await pressButton('Import');

  expect(screen.getByText('Importing…')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Discard'})).toBeDisabled();
});

it('shows the progress of the imported project', async () => {
  await renderWithBroadcasts(1, {behaviors: {textRecognizer: 'slow'}});

  await pressButton('Import');

  await waitFor(() =>
    expect(
      screen.getByRole('progressbar').props.accessibilityValue.now,
    ).toBeGreaterThan(0),
  );
});

it('repeats a failed import', async () => {
  const {fakes} = await renderWithBroadcasts(1);
  fakes.state.isStorageFull = true;
  await pressButton('Import');
  await screen.findByText(/^Your device is out of storage/);
  fakes.state.isStorageFull = false;

  await pressButton('Retry');

  expect(await screen.findByText('Ready')).toBeVisible();
});

it('discards a broadcast after the prompt', async () => {
  const {services} = await renderWithBroadcasts(1);

  await pressButton('Discard');
  await screen.findByText('Discard this recording?');
  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByText('A recording is ready to import')).toBeNull(),
  );
  expect((await services.imports.listInbox()).broadcasts).toEqual([]);
});

it('offers a broadcast that ends while the app stays in the foreground', async () => {
  const {fakes} = await renderApp({
    state: {captureAvailability: 'broadcasting'},
  });
  await screen.findByText('Your screen is being recorded');

  fakes.state.captureAvailability = 'available';
  await fakes.addBroadcast();

  expect(
    await screen.findByText('A recording is ready to import'),
  ).toBeVisible();
});

it('reads an unavailable inbox again on Retry', async () => {
  const {fakes} = await renderWithBroadcasts(1, {
    behaviors: {broadcastInbox: 'unavailable'},
  });
  await screen.findByText('Recordings of other apps can’t be read');
  fakes.state.behaviors.broadcastInbox = 'normal';

  await pressButton('Retry');

  expect(
    await screen.findByText('A recording is ready to import'),
  ).toBeVisible();
});

it('does not offer a video without a sidecar', async () => {
  await renderApp({
    seedData: (_services, fakes) => fakes.addBroadcast({hasSidecar: false}),
  });

  await screen.findByText('A recording was interrupted');

  expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
});
