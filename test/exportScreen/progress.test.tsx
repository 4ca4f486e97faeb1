import {once} from 'node:events';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {PROJECT_ID} from '../support/records';
import {pressButton, pressByRole} from '../support/renderApp';
import {EXPORT_BUTTON_NAME, renderExport} from './renderExport';

describe('while exporting', () => {
  it('shows which file is being written', async () => {
    const {startSlowExport} = await renderExport();
    await pressByRole('checkbox', 'PDF manual');

    await startSlowExport();

    expect(await screen.findByText('Exporting 1 of 2')).toBeVisible();
    expect(screen.getByLabelText('Export progress')).toBeVisible();
  });

  it('locks the options, which no longer affect the export', async () => {
    const {startSlowExport} = await renderExport();

    await startSlowExport();

    expect(
      await screen.findByRole('switch', {name: 'Apply masks', disabled: true}),
    ).toBeVisible();
  });

  it('leaves no row and shares nothing after Cancel', async () => {
    const {fakes, startSlowExport, pressAndWait} = await renderExport();
    await startSlowExport();

    await pressAndWait('Cancel');

    expect(
      await screen.findByRole('button', {name: EXPORT_BUTTON_NAME}),
    ).toBeEnabled();
    expect(screen.queryByText('Past exports')).toBeNull();
    expect(fakes.calls.sharedPaths).toEqual([]);
  });

  it('exports once for a double tap', async () => {
    const {listExports, waitUntilIdle} = await renderExport();
    const button = screen.getByRole('button', {name: EXPORT_BUTTON_NAME});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitUntilIdle();

    expect(listExports()).toHaveLength(1);
  });
});

describe('the share sheet', () => {
  it('opens once with every exported file', async () => {
    const {fakes, pressAndWait} = await renderExport();
    await pressByRole('checkbox', 'PDF manual');

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(fakes.calls.sharedPaths).toEqual([
      [expect.stringMatching(/\.mp4$/), expect.stringMatching(/\.pdf$/)],
    ]);
  });

  it('opens without a second warning after an export with masks off', async () => {
    const {fakes, pressAndWait} = await renderExport();
    await pressByRole('switch', 'Apply masks');

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(fakes.calls.sharedPaths).toHaveLength(1);
  });

  it('is replaced by a notification when the user has left the screen', async () => {
    const {fakes, startSlowExport} = await renderExport();
    const finishExport = await startSlowExport();

    await pressButton('Back');
    await finishExport();

    expect(fakes.calls.sharedPaths).toEqual([]);
    expect(fakes.calls.notifications).toMatchObject([
      {target: {screen: 'export'}},
    ]);
  });

  it('stays closed while the app is in the background', async () => {
    const {fakes, startSlowExport} = await renderExport();
    const finishExport = await startSlowExport();

    act(() => fakes.setForeground(false));
    await finishExport();

    expect(fakes.calls.sharedPaths).toEqual([]);
  });

  it('opens when the user has left and come back', async () => {
    const {fakes, startSlowExport} = await renderExport();
    const finishExport = await startSlowExport();

    await pressButton('Back');
    await pressButton('Export');
    await finishExport();

    expect(fakes.calls.sharedPaths).toHaveLength(1);
  });

  it('stays closed when one of the formats fails', async () => {
    const {fakes, pressAndWait} = await renderExport({
      state: {behaviors: {pdfWriter: 'refusing'}},
    });
    await pressByRole('checkbox', 'PDF manual');

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(screen.getByText('1 export didn’t finish')).toBeOnTheScreen();
    expect(fakes.calls.sharedPaths).toEqual([]);
  });
});

describe('faults', () => {
  it('keeps a row with the remedy when free storage is too low', async () => {
    const {pressAndWait} = await renderExport({state: {freeBytes: 10e6}});

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(screen.getByText('Not enough free storage')).toBeVisible();
    expect(screen.getByText(/Delete old exports or projects/)).toBeVisible();
  });

  it('reports storage that is too full for the row itself', async () => {
    const {fakes, pressAndWait} = await renderExport();
    fakes.state.isStorageFull = true;

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(screen.getByText(/^Not enough free storage\. /)).toBeOnTheScreen();
  });

  it.each(['processing', 'failed'] as const)(
    'offers no export for a project with status %s',
    async status => {
      const {services} = await renderExport();

      await act(async () =>
        services.storage.projects.updateProject(PROJECT_ID, {status}),
      );

      expect(
        screen.getByText('This project isn’t ready to export'),
      ).toBeVisible();
      expect(
        screen.queryByRole('button', {name: EXPORT_BUTTON_NAME}),
      ).toBeNull();
    },
  );

  it('restores the selection when a scan has ended', async () => {
    const {services} = await renderExport();
    await pressByRole('checkbox', 'PDF manual');
    await act(async () => {
      services.jobs.runJob(PROJECT_ID, 'scan', ({signal}) =>
        once(signal, 'abort'),
      );
    });
    await screen.findByText('This project isn’t ready to export');

    await act(() => services.jobs.cancelJobs(PROJECT_ID));

    expect(
      await screen.findByRole('button', {name: 'Export 2 files'}),
    ).toBeEnabled();
  });

  it('offers only past exports when the video is missing', async () => {
    const {services, getProject, addPastExport} = await renderExport();
    await addPastExport();
    await pressButton('Back');
    await services.storage.files.deletePath(getProject().videoPath);

    await pressButton('Export');

    expect(
      await screen.findByText('The recording’s video is missing'),
    ).toBeVisible();
    expect(screen.queryByRole('button', {name: EXPORT_BUTTON_NAME})).toBeNull();
    expect(
      screen.getByRole('button', {name: 'Share Square video'}),
    ).toBeEnabled();
  });
});
