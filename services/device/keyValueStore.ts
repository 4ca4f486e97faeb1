import {MMKVLoader} from 'react-native-mmkv-storage';
import {AppError} from '../../models';
import type {KeyValueStore} from '../interfaces';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = new MMKVLoader()
    .withInstanceID('stepveil')
    .disableIndexing()
    .initialize();

  return {
    listKeys: async () => (await mmkv.indexer.getKeys()) ?? [],
    getString: key => mmkv.getString(key) ?? undefined,
    setString(key, value) {
      mmkv.setString(key, value);
      // The library reports success even when its file could not grow.
      if ((mmkv.getString(key) ?? '') !== value) {
        throw new AppError('storage/full', `MMKV did not store key ${key}`);
      }
    },
    deleteKey: key => mmkv.removeItem(key),
    deleteAllKeys: () => mmkv.clearStore(),
  };
}
