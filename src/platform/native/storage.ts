import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../platform';

/**
 * Each read, write and removal binds one SQL variable per key, and the SQLite
 * of Android 11 and older allows 999.
 */
const MAX_KEYS_PER_CALL = 999;

// The package's default export is its legacy store.
const database = createAsyncStorage('aisleworth');

async function runInBatches<Value>(
  values: Value[],
  runBatch: (batch: Value[]) => Promise<void>,
) {
  for (let start = 0; start < values.length; start += MAX_KEYS_PER_CALL) {
    await runBatch(values.slice(start, start + MAX_KEYS_PER_CALL));
  }
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const valuesByKey: Record<string, string | null> = {};
    await runInBatches(keys, async batch => {
      Object.assign(valuesByKey, await database.getMany(batch));
    });
    return valuesByKey;
  },

  setMany: entries =>
    runInBatches(Object.entries(entries), batch =>
      database.setMany(Object.fromEntries(batch)),
    ),

  removeMany: keys => runInBatches(keys, batch => database.removeMany(batch)),
};
