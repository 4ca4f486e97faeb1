import type {AppPage} from '../../browser';
import type {Scene} from '../scene';

async function openRecord({page, t, openTab}: AppPage): Promise<void> {
  await openTab('record');
  await page.getByText(t('record.checksHeading')).waitFor();
}

async function startRecording(app: AppPage): Promise<void> {
  await openRecord(app);
  await app.pressButton(app.t('record.recordInApp'));
  await app.page.getByRole('timer').waitFor();
}

const enableNarration: Scene['prepareData'] = ({services}) =>
  services.storage.settings.updateSettings({isMicrophoneEnabled: true});

export const scenes: Scene[] = [
  {name: 'record-ready', showState: openRecord},
  {
    name: 'record-warnings',
    state: {
      freeBytes: 1.2e9,
      permissions: {microphone: 'requestable', photos: 'blocked'},
    },
    prepareData: enableNarration,
    showState: openRecord,
  },
  {
    name: 'record-failures',
    state: {
      freeBytes: 300e6,
      canCaptureScreen: false,
      captureAvailability: 'restricted',
    },
    showState: openRecord,
  },
  {
    name: 'record-screen-busy',
    state: {captureAvailability: 'busy'},
    showState: openRecord,
  },
  {
    name: 'record-language',
    async showState(app) {
      await openRecord(app);
      await app.page.getByText(app.t('record.transcriptionLanguage')).click();
    },
  },
  {
    name: 'record-declined',
    state: {behaviors: {captureService: 'refusing'}},
    async showState(app) {
      await openRecord(app);
      await app.pressButton(app.t('record.recordInApp'));
      await app.page
        .getByText(app.t('errors.capture/declined.title'))
        .waitFor();
    },
  },
  {
    name: 'record-recording',
    prepareData: enableNarration,
    showState: startRecording,
  },
  {
    name: 'record-stop-control',
    async showState(app) {
      await startRecording(app);
      await app.openTab('settings');
    },
  },
  {
    name: 'record-interrupted',
    state: {behaviors: {frameReader: 'slow'}, slowDelayMs: 600000},
    async showState(app) {
      await startRecording(app);
      await app.page.evaluate(() =>
        window.preview.interruptRecording('lowStorage'),
      );
      await app.pressButton(app.t('common.back'));
      await app.page.getByText(app.t('record.interrupted.title')).waitFor();
    },
  },
  {
    name: 'record-broadcasting',
    state: {captureAvailability: 'broadcasting'},
    async showState({page, t, openTab}) {
      await openTab('record');
      await page.getByText(t('record.broadcast.comeBack')).waitFor();
    },
  },
];
