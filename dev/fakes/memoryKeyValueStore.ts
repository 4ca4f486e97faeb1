import {noop} from 'es-toolkit';
import {AppError} from '../../models';
import type {KeyValueStore} from '../../services/interfaces';
import type {FakeState} from './fakeState';

export function createMemoryKeyValueStore(
  state: Pick<FakeState, 'isStorageFull'>,
  values: Map<string, string> = new Map(),
  onChange: () => void = noop,
): KeyValueStore {
  return {
    listKeys: async () => [...values.keys()],
    getString: key => values.get(key),
    setString(key, value) {
      if (state.isStorageFull) {
        throw new AppError('storage/full', `no space left for key ${key}`);
      }
      values.set(key, value);
      onChange();
    },
    deleteKey(key) {
      values.delete(key);
      onChange();
    },
    deleteAllKeys() {
      values.clear();
      onChange();
    },
  };
}
