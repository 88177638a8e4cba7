import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {chunk} from 'es-toolkit';

import type {KeyValueStorage} from '../platform';

/**
 * Each read, write and removal binds one SQL variable per key, and the SQLite
 * of Android 11 and older allows 999.
 */
const MAX_KEYS_PER_CALL = 999;

// The package's default export is its legacy store.
const database = createAsyncStorage('aisleworth');

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const valuesByKey: Record<string, string | null> = {};
    for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
      Object.assign(valuesByKey, await database.getMany(batch));
    }
    return valuesByKey;
  },

  async setMany(entries) {
    for (const batch of chunk(Object.entries(entries), MAX_KEYS_PER_CALL)) {
      await database.setMany(Object.fromEntries(batch));
    }
  },

  async removeMany(keys) {
    for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
      await database.removeMany(batch);
    }
  },
};
