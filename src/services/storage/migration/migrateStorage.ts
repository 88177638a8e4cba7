import {attempt, chunk} from 'es-toolkit';

import type {KeyValueStorage} from '../../../platform/platform';
import {getUserKeyPrefix} from '../storageKeys';
import {MAX_KEYS_PER_READ, serializeValues} from '../userStorage';
import type {SettingsV1} from './migrationStep';
import {MIGRATION_STEPS} from './steps';

/**
 * Converts a user's version 1 values to version 2. It can be repeated after a
 * crash at any point: no version 1 key is removed until a marker records that
 * every version 2 key is written.
 */
export async function migrateStorage(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const sourcePrefix = getUserKeyPrefix(userId, 1);
  const targetPrefix = getUserKeyPrefix(userId, 2);
  const markerKey = `${targetPrefix}migration:completed`;
  const allKeys = await storage.getAllKeys();
  const sourceKeys = allKeys.filter(key => key.startsWith(sourcePrefix));
  if (sourceKeys.length === 0) {
    return;
  }

  if (!allKeys.includes(markerKey)) {
    const settings = await readSettings(storage, sourcePrefix);
    for (const keys of chunk(sourceKeys, MAX_KEYS_PER_READ)) {
      const targetEntries: Record<string, string> = {};
      for (const [key, json] of Object.entries(await storage.getMany(keys))) {
        const name = key.slice(sourcePrefix.length);
        Object.assign(
          targetEntries,
          convertValue(targetPrefix, name, json ?? '', settings),
        );
      }
      await storage.setMany(targetEntries);
    }
    await storage.setMany({[markerKey]: 'true'});
  }
  await storage.removeMany(sourceKeys);
}

/**
 * Returns the version 2 entries for the value stored as `name`, which is
 * `<collection>:<id>`. Invalid JSON is copied unchanged, for the reader to skip.
 */
function convertValue(
  targetPrefix: string,
  name: string,
  json: string,
  settings: SettingsV1,
): Record<string, string> {
  const [collection = '', ...idParts] = name.split(':');
  const migrateValue = MIGRATION_STEPS[collection];
  if (!migrateValue || parseJson(json) === null) {
    return {[targetPrefix + name]: json};
  }
  const values = migrateValue({id: idParts.join(':'), json, settings});
  return serializeValues(targetPrefix, values);
}

async function readSettings(
  storage: KeyValueStorage,
  sourcePrefix: string,
): Promise<SettingsV1> {
  const keys = ['account', 'parameters', 'preferences'].map(
    collection => `${sourcePrefix}${collection}:current`,
  );
  const jsonByKey = await storage.getMany(keys);
  const [account, parameters, preferences] = keys.map(key =>
    parseJson(jsonByKey[key] ?? ''),
  );
  return {
    marketplaceId: account?.sellerLink.marketplaceId ?? 'ATVPDKIKX0DER',
    salesTaxPercent: parameters?.salesTaxPercent ?? '0',
    bookCondition: preferences?.bookCondition ?? 'new',
  };
}

/** Returns null if `json` is invalid. */
function parseJson(json: string) {
  const [, value] = attempt(() => JSON.parse(json));
  return value;
}
