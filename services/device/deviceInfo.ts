import {Platform} from 'react-native';
import {
  getFreeDiskStorage,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
  isEmulator,
} from 'react-native-device-info';
import {getCountry, getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../interfaces';

export const deviceInfo: DeviceInfo = {
  getDescription: () => ({
    appVersion: getVersion(),
    model: getModel(),
    osName: getSystemName(),
    osVersion: getSystemVersion(),
  }),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegionCode: getCountry,
  // `important` includes the space that iOS would free for a user's request.
  getFreeBytes: () => getFreeDiskStorage('important'),
  canCaptureScreen: async () =>
    Platform.OS === 'android' || !(await isEmulator()),
};
