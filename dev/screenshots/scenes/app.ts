import {writeSchemaVersion} from '../../../services/storage/migrations';
import type {BridgeMessage} from '../../preview/bridgeProtocol';
import {interceptBridgeMethod} from '../interceptBridgeMethod';
import type {Scene} from '../scene';

const STORAGE_FULL_MESSAGE: BridgeMessage = {
  type: 'error',
  code: 'storage/full',
  message: 'the volume is full',
};

export const scenes: Scene[] = [
  {
    name: 'app-starting',
    preparePage: page =>
      interceptBridgeMethod(page, 'clearCaches', () => undefined),
    showState: ({page}) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'app-start-failed',
    preparePage: page =>
      interceptBridgeMethod(page, 'listDirectory', route =>
        route.fulfill({body: `${JSON.stringify(STORAGE_FULL_MESSAGE)}\n`}),
      ),
    showState: ({page, t}) => page.getByText(t('common.startFailed')).waitFor(),
  },
  {
    name: 'app-newer-data',
    prepareData: ({services}) =>
      writeSchemaVersion(services.platform.keyValueStore, 999),
    showState: ({page, t}) =>
      page.getByText(t('errors.storage/newer-version.title')).waitFor(),
  },
  {
    name: 'app-error-boundary',
    isConsoleErrorExpected: true,
    async showState({page, t, openTab}) {
      await page.evaluate(
        'delete window.preview.platform.deviceInfo.getDescription',
      );
      await openTab('settings');
      await page.getByText(t('common.crash.title')).waitFor();
    },
  },
  {
    name: 'app-deleted-project',
    async showState({page, t}) {
      await page.getByText(t('projects.empty.title')).waitFor();
      await page.evaluate(() =>
        window.preview.pressNotification({
          screen: 'projectDetail',
          projectId: 'deleted',
        }),
      );
      await page.getByText(t('common.projectDeleted.title')).waitFor();
    },
  },
];
