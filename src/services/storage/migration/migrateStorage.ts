import {attempt, chunk} from 'es-toolkit';

import {
  mergeProductRecord,
  type ProductRecord,
} from '../../../models/product/productRecord';
import type {KeyValueStorage} from '../../../platform/platform';
import {getUserKeyPrefix} from '../storageKeys';
import {
  MAX_KEYS_PER_READ,
  serializeValues,
  type StoredValues,
} from '../userStorage';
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
  const writtenMarkerKey = `${targetPrefix}migration:completed`;
  const removedMarkerKey = `${targetPrefix}migration:sourceRemoved`;
  const markers = await storage.getMany([writtenMarkerKey, removedMarkerKey]);
  // Listing the keys of a large account would delay every launch.
  if (markers[removedMarkerKey]) {
    return;
  }

  const allKeys = await storage.getAllKeys();
  const sourceKeys = allKeys.filter(key => key.startsWith(sourcePrefix));
  if (sourceKeys.length > 0 && !markers[writtenMarkerKey]) {
    await writeConvertedValues(storage, sourceKeys, sourcePrefix, targetPrefix);
    await storage.setMany({[writtenMarkerKey]: 'true'});
  }
  await storage.removeMany(sourceKeys);
  // A full disk must not keep the app from opening.
  await storage.setMany({[removedMarkerKey]: 'true'}).catch(() => {});
}

async function writeConvertedValues(
  storage: KeyValueStorage,
  sourceKeys: string[],
  sourcePrefix: string,
  targetPrefix: string,
): Promise<void> {
  const settings = await readSettings(storage, sourcePrefix);
  // Several version 1 values hold parts of the same product.
  const products: Record<string, ProductRecord> = {};

  for (const keys of chunk([...sourceKeys].sort(), MAX_KEYS_PER_READ)) {
    const jsonByKey = await storage.getMany(keys);
    const targetEntries: Record<string, string> = {};
    for (const key of keys) {
      const json = jsonByKey[key] ?? '';
      const name = key.slice(sourcePrefix.length);
      const values = convertValue(name, json, settings);
      if (values === null) {
        targetEntries[targetPrefix + name] = json;
        continue;
      }
      const {products: productParts = {}, ...otherValues} = values;
      Object.assign(targetEntries, serializeValues(targetPrefix, otherValues));
      for (const [id, answers] of Object.entries(productParts)) {
        products[id] = mergeProductRecord(products[id] ?? {}, answers);
      }
    }
    await storage.setMany(targetEntries);
  }
  await storage.setMany(serializeValues(targetPrefix, {products}));
}

/**
 * Converts the value that is stored as `name`, which is `<collection>:<id>`.
 * Returns null if its collection has no step or the value is corrupt, which
 * must not keep the other values from opening.
 */
function convertValue(
  name: string,
  json: string,
  settings: SettingsV1,
): StoredValues | null {
  const [collection = '', ...idParts] = name.split(':');
  const migrateValue = MIGRATION_STEPS[collection];
  const [, values] = attempt(() =>
    migrateValue?.({id: idParts.join(':'), json, settings}),
  );
  return values ?? null;
}

async function readSettings(
  storage: KeyValueStorage,
  sourcePrefix: string,
): Promise<SettingsV1> {
  const keys = ['account', 'parameters'].map(
    collection => `${sourcePrefix}${collection}:current`,
  );
  const jsonByKey = await storage.getMany(keys);
  const [account, parameters] = keys.map(key =>
    parseJson(jsonByKey[key] ?? ''),
  );
  return {
    marketplaceId: account?.sellerLink.marketplaceId ?? 'ATVPDKIKX0DER',
    salesTaxPercent: parameters?.salesTaxPercent ?? '0',
  };
}

/** Returns null if `json` is invalid. */
function parseJson(json: string) {
  const [, value] = attempt(() => JSON.parse(json));
  return value;
}
