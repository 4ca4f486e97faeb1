import {existsSync} from 'node:fs';
import path from 'node:path';
import {uniq} from 'es-toolkit';
import {getLanguageCode, LANGUAGE_TAGS} from '../../../models';
import packageJson from '../../../package.json';
import {
  findCaptures,
  IOS_DIRECTORY,
  listFiles,
  readPlist,
  readText,
} from './iosFiles';
import {
  APP_TARGET,
  expandSettings,
  EXTENSION_TARGET,
  getBuildSettings,
  getObject,
  getTarget,
  listBuildPhases,
  listPhaseFiles,
} from './xcodeProject';

const SOURCE_PATTERN = /\.(swift|mm?)$/;
const PLUG_INS_DESTINATION = 13;
const TARGETS = [APP_TARGET, EXTENSION_TARGET];

const listSources = target => listPhaseFiles(target, 'PBXSourcesBuildPhase');
const listResources = target =>
  listPhaseFiles(target, 'PBXResourcesBuildPhase');

describe('target membership', () => {
  it('compiles every app, shared and core source into the app', () => {
    expect(listSources(APP_TARGET)).toEqual(
      listFiles(['Stepveil', 'Shared', 'Core/Sources'], SOURCE_PATTERN),
    );
  });

  it('compiles only the capture sources into the extension', () => {
    expect(listSources(EXTENSION_TARGET)).toEqual(
      listFiles(
        [
          'StepveilBroadcast',
          'Shared',
          'Core/Sources/Capture',
          'Core/Sources/Common',
        ],
        SOURCE_PATTERN,
      ),
    );
  });

  it.each(TARGETS)(
    'uses each file name once in %s, as swiftc requires',
    target => {
      const fileNames = listSources(target).map(filePath =>
        path.basename(filePath),
      );

      expect(fileNames).toEqual(uniq(fileNames));
    },
  );

  it.each(TARGETS)('references only existing resources in %s', target => {
    const missingPaths = listResources(target).filter(
      filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)),
    );

    expect(missingPaths).toEqual([]);
  });
});

describe('broadcast extension', () => {
  const phases = listBuildPhases(APP_TARGET);
  const embedPhase = phases.find(
    phase => phase.dstSubfolderSpec === PLUG_INS_DESTINATION,
  );

  it('is a dependency of the app', () => {
    const dependencyNames = getTarget(APP_TARGET).dependencies.map(
      id => getObject(getObject(id).target).name,
    );

    expect(dependencyNames).toEqual([EXTENSION_TARGET]);
  });

  it('is embedded in the app', () => {
    expect(embedPhase.files.map(id => getObject(id).fileRef)).toEqual([
      getTarget(EXTENSION_TARGET).productReference,
    ]);
  });

  it('is embedded before the bundle script, which avoids a build cycle', () => {
    expect(phases.indexOf(embedPhase)).toBeLessThan(
      phases.findIndex(
        ({name}) => name === 'Bundle React Native code and images',
      ),
    );
  });

  it('links no library', () => {
    expect(listPhaseFiles(EXTENSION_TARGET, 'PBXFrameworksBuildPhase')).toEqual(
      [],
    );
  });
});

describe.each(['Debug', 'Release'])('%s configuration', configuration => {
  const getSetting = (target, name) =>
    expandSettings(`$(${name})`, getBuildSettings(target, configuration));
  const getInfoValue = (target, key) =>
    expandSettings(
      readPlist(getSetting(target, 'INFOPLIST_FILE'))[key],
      getBuildSettings(target, configuration),
    );
  const appIdentifier = getSetting(APP_TARGET, 'APP_BUNDLE_IDENTIFIER');
  const expectedAppGroup = getSetting(APP_TARGET, 'APP_GROUP_IDENTIFIER');

  it.each(TARGETS)('entitles %s to the App Group', target => {
    const settings = getBuildSettings(target, configuration);
    const entitlements = readPlist(settings.CODE_SIGN_ENTITLEMENTS);

    const appGroups = entitlements['com.apple.security.application-groups'].map(
      value => expandSettings(value, settings),
    );

    expect(appGroups).toEqual([expectedAppGroup]);
  });

  it.each(TARGETS)('passes the App Group to the code of %s', target => {
    const [key] = findCaptures(
      readText('Shared/AppGroup.swift'),
      /forInfoDictionaryKey: "(\w+)"/g,
    );

    expect(getInfoValue(target, key)).toBe(expectedAppGroup);
  });

  it('derives both bundle identifiers from APP_BUNDLE_IDENTIFIER', () => {
    expect(
      TARGETS.map(target => getInfoValue(target, 'CFBundleIdentifier')),
    ).toEqual([appIdentifier, `${appIdentifier}.broadcast`]);
  });

  it('points the system picker at the extension', () => {
    const [key] = findCaptures(
      readText('Stepveil/Capture/BroadcastPicker.swift'),
      /forInfoDictionaryKey: "(\w+)"/g,
    );

    expect(getInfoValue(APP_TARGET, key)).toBe(
      getInfoValue(EXTENSION_TARGET, 'CFBundleIdentifier'),
    );
  });

  it.each(TARGETS)('gives %s the version in package.json', target => {
    expect(getInfoValue(target, 'CFBundleShortVersionString')).toBe(
      packageJson.version,
    );
  });
});

describe('resources', () => {
  const appInfo = readPlist('Stepveil/Info.plist');
  const fontPaths = listFiles(['../assets/fonts'], /\.ttf$/);

  it('bundles every font', () => {
    expect(
      listResources(APP_TARGET).filter(name => name.endsWith('.ttf')),
    ).toEqual(fontPaths);
  });

  it('registers every font', () => {
    expect(appInfo.UIAppFonts).toEqual(
      fontPaths.map(fontPath => path.basename(fontPath)),
    );
  });

  it('excludes the key-value store from backups', () => {
    expect(appInfo.disableMMKVBackup).toBe(true);
  });

  it.each(TARGETS)(
    'bundles a privacy manifest without collected data in %s',
    target => {
      const manifestPath = listResources(target).find(name =>
        name.endsWith('.xcprivacy'),
      );

      expect(readPlist(manifestPath)).toMatchObject({
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyTracking: false,
      });
    },
  );

  describe.each(uniq(LANGUAGE_TAGS.map(getLanguageCode)))(
    'in %s',
    languageCode => {
      const listStringKeys = target => {
        const stringsPath = listResources(target).find(name =>
          name.includes(`/${languageCode}.lproj/`),
        );
        return findCaptures(readText(stringsPath), /^"([\w.]+)" = "[^"]+";$/gm);
      };

      it('translates every usage description', () => {
        expect(listStringKeys(APP_TARGET)).toEqual(
          Object.keys(appInfo).filter(key => key.endsWith('UsageDescription')),
        );
      });

      it('translates every reason for which the extension ends a broadcast', () => {
        expect(listStringKeys(EXTENSION_TARGET)).toEqual([
          'broadcast.failed',
          'broadcast.interruption',
          'broadcast.lengthLimit',
          'broadcast.lowStorage',
        ]);
      });
    },
  );
});
