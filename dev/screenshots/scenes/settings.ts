import {getInboxDirectory} from '../../fakes/broadcasts';
import {createLibrarySetup} from '../sampleLibrary';
import type {Scene} from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-filled',
    ...createLibrarySetup(({services, projectIds}) =>
      services.exports.startExport({
        projectId: projectIds[2],
        formats: ['screenshots'],
        isMaskingEnabled: true,
        isSoundIncluded: false,
        isUnreviewedConfirmed: true,
      }),
    ),
    state: {behaviors: {wordingRefiner: 'normal'}},
    async showState({page, t, openTab}) {
      await openTab('settings');
      await page.getByText(t('settings.refineWordingDetail')).waitFor();
    },
  },
  {name: 'settings-fresh', showState: ({openTab}) => openTab('settings')},
  {
    name: 'settings-interrupted',
    async prepareData({fakes, services: {platform}}) {
      await fakes.addBroadcast({hasSidecar: false});
      const name = await fakes.addBroadcast({hasSidecar: false});
      await platform.fileSystem.writeText(
        `${getInboxDirectory(platform.fileSystem)}/${name}.mp4`,
        'not a video'.repeat(400),
      );
    },
    async showState({page, t, openTab, pressButton}) {
      await openTab('settings');
      await pressButton(t('settings.interrupted.repair'));
      await page.getByText(t('settings.interrupted.unreadable')).waitFor();
    },
  },
  {
    name: 'settings-delete-all-prompt',
    async showState({t, openTab, pressButton}) {
      await openTab('settings');
      await pressButton(t('settings.deleteAll.button'));
    },
  },
  {
    name: 'settings-delete-all-refused',
    state: {captureAvailability: 'broadcasting'},
    async showState({page, t, openTab, pressButton}) {
      await openTab('settings');
      await pressButton(t('settings.deleteAll.button'));
      await pressButton(t('settings.deleteAll.confirm'));
      await page.getByText(t('errors.capture/busy.remedy')).waitFor();
    },
  },
  {
    name: 'settings-privacy',
    async showState({t, openTab, pressButton}) {
      await openTab('settings');
      await pressButton(t('settings.privacy.heading'));
    },
  },
  {
    name: 'settings-licenses',
    async showState({t, openTab, pressButton}) {
      await openTab('settings');
      await pressButton(t('settings.licenses.title'));
    },
  },
  {
    name: 'settings-license-text',
    async showState({t, openTab, pressButton}) {
      await openTab('settings');
      await pressButton(t('settings.licenses.title'));
      await pressButton(/^abort-controller/);
    },
  },
];
