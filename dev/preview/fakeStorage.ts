import {delMany, getMany, keys, setMany} from 'idb-keyval';

import type {Keychain, KeyValueStorage} from '../../src/platform/platform';

const SECRET_KEY = 'keychainSecret';

export const fakeKeychain: Keychain = {
  getSecret: async () => localStorage.getItem(SECRET_KEY),
  setSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
  removeSecret: async () => localStorage.removeItem(SECRET_KEY),
};

/** Uses IndexedDB, because localStorage has no transactions and holds 5 MB. */
export const fakeStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(storageKeys) {
    const values = await getMany<string | undefined>(storageKeys);
    return Object.fromEntries(
      storageKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: storageKeys => delMany(storageKeys),
};
