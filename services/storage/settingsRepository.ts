import {resolveLanguageTag, settingsSchema, type Settings} from '../../models';
import type {PlatformServices} from '../interfaces';
import {decodeRecord, validateRecord} from './recordCodec';

const SETTINGS_KEY = 'settings';

export type SettingsRepository = {
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): void;
  resetSettings(): void;
};

export function createSettingsRepository(
  {keyValueStore, deviceInfo}: PlatformServices,
  onChange: () => void,
): SettingsRepository {
  const defaultSettings: Settings = {
    defaultLanguage: resolveLanguageTag(deviceInfo.getLanguageTags()),
    defaultVideoFormat: 'mp4Portrait',
    isModelRefinementEnabled: true,
    isMicrophoneEnabled: false,
    projectSortOrder: 'newest',
  };
  let settings =
    decodeRecord(settingsSchema, keyValueStore.getString(SETTINGS_KEY) ?? '') ??
    defaultSettings;

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      const newSettings = validateRecord(settingsSchema, {
        ...settings,
        ...changes,
      });
      keyValueStore.setString(SETTINGS_KEY, JSON.stringify(newSettings));
      settings = newSettings;
      onChange();
    },
    resetSettings() {
      keyValueStore.deleteKey(SETTINGS_KEY);
      settings = defaultSettings;
      onChange();
    },
  };
}
