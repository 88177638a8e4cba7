import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {storage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('aisleworth');
const getMany = jest.spyOn(database, 'getMany');
const setMany = jest.spyOn(database, 'setMany');
const removeMany = jest.spyOn(database, 'removeMany');

const KEYS = Array.from({length: 2000}, (_, index) => `item:${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

describe('storage', () => {
  beforeEach(() => database.clear());

  it('reads back 2,000 entries', async () => {
    await storage.setMany(ENTRIES);

    await expect(storage.getMany(KEYS)).resolves.toEqual(ENTRIES);
  });

  it('removes only the given keys', async () => {
    await storage.setMany({...ENTRIES, theme: 'dark'});

    await storage.removeMany(KEYS);

    await expect(storage.getAllKeys()).resolves.toEqual(['theme']);
  });

  it('reads at most 999 keys per statement', async () => {
    await storage.getMany(KEYS);

    const keyCounts = getMany.mock.calls.map(([keys]) => keys.length);
    expect(keyCounts).toEqual([999, 999, 2]);
  });

  it('writes at most 999 keys per statement', async () => {
    await storage.setMany(ENTRIES);

    const keyCounts = setMany.mock.calls.map(
      ([entries]) => Object.keys(entries).length,
    );
    expect(keyCounts).toEqual([999, 999, 2]);
  });

  it('removes at most 999 keys per statement', async () => {
    await storage.removeMany(KEYS);

    const keyCounts = removeMany.mock.calls.map(([keys]) => keys.length);
    expect(keyCounts).toEqual([999, 999, 2]);
  });

  it('stops writing at the first failed batch', async () => {
    setMany.mockRejectedValueOnce(new Error('disk full'));

    await expect(storage.setMany(ENTRIES)).rejects.toThrow('disk full');

    await expect(storage.getAllKeys()).resolves.toEqual([]);
  });
});
