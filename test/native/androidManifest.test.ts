import {existsSync} from 'node:fs';
import path from 'node:path';
import {difference, uniq} from 'es-toolkit';
import {dependencies} from '../../package.json';
import {
  findXmlElements,
  KOTLIN_DIRECTORY,
  MAIN_DIRECTORY,
  PROJECT_DIRECTORY,
  readProjectFile,
} from './androidSources';

const MAIN_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const DEBUG_MANIFEST = 'android/app/src/debug/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

/** `mergeRule` is the value of `tools:node`. */
function listPermissions(manifestPath: string, mergeRule?: 'remove') {
  return findXmlElements(manifestPath, 'manifest/uses-permission')
    .filter(({node}) => node === mergeRule)
    .map(({name}) => name.replace('android.permission.', ''));
}

function findService(name: string) {
  return findXmlElements(MAIN_MANIFEST, 'manifest/application/service').find(
    service => service.name.endsWith(name),
  );
}

describe('permissions', () => {
  it('removes INTERNET from the release build', () => {
    expect(listPermissions(RELEASE_MANIFEST, 'remove')).toEqual(['INTERNET']);
  });

  it('keeps INTERNET in the debug build', () => {
    expect(listPermissions(DEBUG_MANIFEST)).toEqual(['INTERNET']);
  });

  it('requests only what the app uses', () => {
    expect(listPermissions(MAIN_MANIFEST).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_MEDIA_PROCESSING',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('requests or removes each permission of an autolinked library', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(manifest => existsSync(path.join(PROJECT_DIRECTORY, manifest)))
      .flatMap(manifest => listPermissions(manifest));
    const unusedPermissions = difference(
      uniq(libraryPermissions),
      listPermissions(MAIN_MANIFEST),
    );

    expect(listPermissions(MAIN_MANIFEST, 'remove')).toEqual(
      expect.arrayContaining(unusedPermissions),
    );
  });

  it.each([
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
  ])('removes %s, which the Notifee archive merges', permission => {
    expect(listPermissions(MAIN_MANIFEST, 'remove')).toContain(permission);
  });
});

describe('backups', () => {
  it('disables backup and names the extraction rules', () => {
    expect(
      findXmlElements(MAIN_MANIFEST, 'manifest/application'),
    ).toMatchObject([
      {allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'},
    ]);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all app data from %s',
    section => {
      const exclusions = findXmlElements(
        `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
        `data-extraction-rules/${section}/exclude`,
      );

      expect(exclusions).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({domain, path: '.'}),
          ),
        ),
      );
    },
  );
});

describe('telemetry', () => {
  it('removes the transport backend of ML Kit', () => {
    expect(findService('TransportBackendDiscovery')?.node).toBe('remove');
  });

  it('excludes the install referrer library', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      'exclude group: "com.android.installreferrer"',
    );
  });

  it('opts out of WebView metrics', () => {
    expect(
      findXmlElements(MAIN_MANIFEST, 'manifest/application/meta-data'),
    ).toContainEqual({
      name: 'android.webkit.WebView.MetricsOptOut',
      value: 'true',
    });
  });
});

describe('file providers', () => {
  it('shares only the exports directory', () => {
    const [{resource}] = findXmlElements(
      'node_modules/react-native-share/android/src/main/AndroidManifest.xml',
      'manifest/application/provider/meta-data',
    );
    const dataDirectoryName = /DATA_DIRECTORY_NAME = "(\w+)"/.exec(
      readProjectFile(`${KOTLIN_DIRECTORY}/host/AppDirectories.kt`),
    )?.[1];

    expect(
      findXmlElements(
        `${MAIN_DIRECTORY}/res/${resource.slice(1)}.xml`,
        'paths',
      ),
    ).toEqual([
      {
        'files-path': [
          {name: 'exports', path: `${dataDirectoryName}/exports/`},
        ],
      },
    ]);
  });

  it('removes the provider of the web view', () => {
    expect(
      findXmlElements(MAIN_MANIFEST, 'manifest/application/provider'),
    ).toContainEqual(
      expect.objectContaining({
        name: 'com.reactnativecommunity.webview.RNCWebViewFileProvider',
        node: 'remove',
      }),
    );
  });
});

describe('services', () => {
  it.each([
    ['.capture.CaptureService', 'mediaProjection|microphone'],
    ['.host.WorkService', 'dataSync|mediaProcessing'],
  ])(
    'declares %s as private, with the types %s',
    (name, foregroundServiceType) => {
      expect(findService(name)).toEqual({
        name,
        exported: 'false',
        foregroundServiceType,
      });
    },
  );
});
