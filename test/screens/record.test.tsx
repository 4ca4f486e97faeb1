import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

async function renderRecord(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Record');
  return app;
}

async function startRecording(options?: RenderAppOptions) {
  const app = await renderRecord(options);
  await pressButton('Record in app');
  await screen.findByRole('button', {name: 'Stop recording'});
  return app;
}

const UNDECIDED_MICROPHONE: RenderAppOptions = {
  seedData({storage}, fakes) {
    storage.settings.updateSettings({isMicrophoneEnabled: true});
    fakes.state.permissions.microphone = 'requestable';
  },
};

describe('checks', () => {
  it('passes all five on a ready device', async () => {
    await renderRecord();

    expect(await screen.findAllByLabelText(/: Passed\./)).toHaveLength(5);
  });

  it('lists a failed check first', async () => {
    await renderRecord({state: {captureAvailability: 'busy'}});

    const [firstCheck] = await screen.findAllByLabelText(/: (Passed|Failed)\./);

    expect(firstCheck).toHaveAccessibleName(/^Screen recording: Failed/);
  });

  it('allows recording after a warning', async () => {
    await renderRecord({state: {freeBytes: 1.2e9}});

    await screen.findByLabelText(/^Storage: Warning/);

    expect(screen.getByRole('button', {name: 'Record in app'})).toBeEnabled();
  });

  it('prompts for no permission on opening', async () => {
    const {fakes} = await renderRecord(UNDECIDED_MICROPHONE);

    await screen.findByLabelText(/^Microphone: Warning/);

    expect(fakes.state.permissions.microphone).toBe('requestable');
  });

  it('requests the microphone from its check', async () => {
    await renderRecord(UNDECIDED_MICROPHONE);

    await pressButton('Microphone: Allow');

    expect(await screen.findByText('Ready for narration')).toBeVisible();
  });

  it('opens the system settings when screen recording is restricted', async () => {
    const {fakes} = await renderRecord({
      state: {captureAvailability: 'restricted'},
    });

    await pressButton('Screen recording: Settings');

    expect(fakes.calls.systemSettingsOpenCount).toBe(1);
  });

  it('opens Settings from the storage check', async () => {
    await renderRecord({state: {freeBytes: 300e6}});

    await pressButton('Storage: Manage');

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });

  it('runs again when the tab regains focus', async () => {
    const {fakes} = await renderRecord();
    await screen.findByLabelText(/^Storage: Passed/);
    await openTab('Projects');
    fakes.state.freeBytes = 300e6;

    await openTab('Record');

    expect(await screen.findByLabelText(/^Storage: Failed/)).toBeVisible();
  });

  it('runs again when the app returns to the foreground', async () => {
    const {fakes} = await renderRecord({state: {freeBytes: 300e6}});
    await screen.findByLabelText(/^Storage: Failed/);
    act(() => fakes.setForeground(false));
    fakes.state.freeBytes = 8e9;

    act(() => fakes.setForeground(true));

    expect(await screen.findByLabelText(/^Storage: Passed/)).toBeVisible();
  });
});

describe('another app', () => {
  it('is recorded with the chosen narration and language', async () => {
    const {fakes} = await renderRecord();
    await pressByRole('switch', 'Microphone narration');
    await pressButton(/Transcription language/);
    await pressByRole('radio', 'Deutsch');

    await pressButton('Record another app');

    expect(fakes.calls.captureSettings).toMatchObject([
      {isMicrophoneEnabled: true, language: 'de-DE'},
    ]);
  });

  it('shows the next steps once the broadcast runs', async () => {
    const {fakes} = await renderRecord();

    fakes.state.captureAvailability = 'broadcasting';

    expect(
      await screen.findByText(
        'Come back to Projects and import the recording.',
      ),
    ).toBeVisible();
  });
});

describe('an in-app recording', () => {
  it.each(['Projects', 'Record', 'Settings'])(
    'has a stop control on the %s tab',
    async tabName => {
      await startRecording();

      await openTab(tabName);

      expect(
        screen.getByRole('button', {name: 'Stop recording'}),
      ).toBeVisible();
    },
  );

  it('counts the elapsed time', async () => {
    await startRecording();

    expect(await screen.findByRole('timer', {name: /^0:(?!00)/})).toBeVisible();
  });

  it('opens the new project when it is stopped', async () => {
    await startRecording();

    await pressButton('Stop recording');

    expect(await screen.findByRole('heading', {name: 'Project'})).toBeVisible();
  });

  it('plays a haptic effect at each end', async () => {
    const {fakes} = await startRecording();

    await pressButton('Stop recording');

    expect(fakes.calls.hapticEffects).toEqual(['recordStart', 'recordStop']);
  });

  it('starts once when its button is tapped twice', async () => {
    const {fakes} = await renderRecord();
    const button = await screen.findByRole('button', {
      name: 'Record in app',
      disabled: false,
    });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Recording in progress');

    expect(fakes.calls.captureSettings).toHaveLength(1);
  });

  it('explains a declined system prompt', async () => {
    await renderRecord({state: {behaviors: {captureService: 'refusing'}}});

    await pressButton('Record in app');

    expect(
      await screen.findByText('Screen recording wasn’t allowed'),
    ).toBeVisible();
  });

  it('explains why the system ended it', async () => {
    const {fakes} = await startRecording();

    await act(async () => fakes.interruptRecording('lowStorage'));
    await pressButton('Back');

    expect(
      await screen.findByText(
        'Storage was almost full. Everything up to then is saved.',
      ),
    ).toBeVisible();
  });

  it('returns to Record when it captured no frame', async () => {
    await startRecording({writeRecording: () => Promise.resolve()});
    await openTab('Settings');

    await pressButton('Stop recording');

    expect(await screen.findByText('Nothing was recorded')).toBeVisible();
  });
});
