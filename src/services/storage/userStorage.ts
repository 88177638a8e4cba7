import type {QueryKey} from '@tanstack/react-query';
import {chunk} from 'es-toolkit';

import type {Preferences} from '../../models/preferences';
import type {
  ProductInputs,
  ProductRecord,
} from '../../models/product/productRecord';
import type {SalesOverview} from '../../models/sales/salesOverview';
import type {PendingPurchase, Scan} from '../../models/scans/scan';
import type {Trip} from '../../models/scans/trip';
import type {OutboxEntry} from '../../models/sync/outbox';
import type {KeyValueStorage} from '../../platform/platform';
import type {
  Account,
  BuyItem,
  BuyList,
  ProductSales,
  UserParameters,
} from '../../types/api';
import {getUserKeyPrefix} from './storageKeys';

/** The id of the one value in a collection such as `account`. */
export const SINGLETON_ID = 'current';

/** Limits how long parsing one read's values blocks the JavaScript thread. */
export const MAX_KEYS_PER_READ = 500;

export interface Cursor {
  /** The highest revision pulled so far. */
  revision: number;
  /** False until a pull has reached the last page once. */
  hasReachedEnd: boolean;
}

/** What the phone last learned from `GET /sync/state`. */
export interface ServerState {
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  /** The latest database restore after which this phone uploaded its records. */
  restoreId: number;
}

/** The value type of each collection. Every value has a storage key of its own. */
interface Collections {
  account: Account;
  parameters: UserParameters;
  preferences: Preferences;
  lists: BuyList;
  items: BuyItem;
  cursors: Cursor;
  serverState: ServerState;
  outbox: OutboxEntry;
  scans: Scan;
  trips: Trip;
  pendingPurchases: PendingPurchase;
  products: ProductRecord;
  productInputs: Partial<ProductInputs>;
  salesOverview: SalesOverview | null;
  productSales: ProductSales;
  queryCache: {queryKey: QueryKey; data: unknown; updatedAtMs: number};
}

type CollectionName = keyof Collections;
type ValuesById<Name extends CollectionName> = Record<
  string,
  Collections[Name]
>;

/** Values by collection and id. */
export type StoredValues = {[Name in CollectionName]?: ValuesById<Name>};

export class StorageWriteError extends Error {}

export type UserStorage = ReturnType<typeof createUserStorage>;

/** Returns the JSON of each of `values` by its storage key. */
export function serializeValues(
  userPrefix: string,
  values: StoredValues,
): Record<string, string> {
  const entries = Object.entries(values).flatMap(([collection, valuesById]) =>
    Object.entries(valuesById).map(([id, value]) => [
      `${userPrefix}${collection}:${id}`,
      JSON.stringify(value),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Gives typed access to the part of `storage` that belongs to `userId`. */
export function createUserStorage(storage: KeyValueStorage, userId: string) {
  const userPrefix = getUserKeyPrefix(userId);
  let lastTask: Promise<unknown> = Promise.resolve();
  let isCleared = false;

  function buildKey(collection: CollectionName, id: string): string {
    return `${userPrefix}${collection}:${id}`;
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  /**
   * Lists the stored keys once, and returns a function that reads a collection.
   * It skips a value that is invalid JSON and passes its id to `onInvalidValue`.
   */
  async function openReader() {
    const userKeys = await listKeys(userPrefix);
    return async function readCollection<Name extends CollectionName>(
      collection: Name,
      onInvalidValue?: (id: string) => void,
    ): Promise<ValuesById<Name>> {
      const prefix = buildKey(collection, '');
      const keys = userKeys.filter(key => key.startsWith(prefix));
      const values: ValuesById<Name> = {};
      for (const keysToRead of chunk(keys, MAX_KEYS_PER_READ)) {
        const jsonByKey = await storage.getMany(keysToRead);
        for (const [key, json] of Object.entries(jsonByKey)) {
          const id = key.slice(prefix.length);
          try {
            if (json !== null) {
              values[id] = JSON.parse(json);
            }
          } catch {
            onInvalidValue?.(id);
          }
        }
      }
      return values;
    };
  }

  function writeValues<Name extends CollectionName>(
    collection: Name,
    values: ValuesById<Name>,
  ): Promise<void> {
    return writeCollections({[collection]: values});
  }

  /** Writes values of several collections in one storage call. */
  async function writeCollections(values: StoredValues): Promise<void> {
    const jsonByKey = serializeValues(userPrefix, values);
    // A response that arrives after sign-out must leave nothing on the phone.
    if (isCleared || Object.keys(jsonByKey).length === 0) {
      return;
    }
    try {
      await storage.setMany(jsonByKey).catch(() => evictAndRetry(jsonByKey));
    } catch {
      throw new StorageWriteError(
        `Write failed: collections=${Object.keys(values).join()}`,
      );
    }
  }

  /** Repeats a failed write after removing the query cache, in case the storage is full. */
  async function evictAndRetry(jsonByKey: Record<string, string>) {
    await storage.removeMany(await listKeys(buildKey('queryCache', '')));
    await storage.setMany(jsonByKey);
  }

  async function removeValues(
    collection: CollectionName,
    ids: string[],
  ): Promise<void> {
    if (ids.length > 0) {
      await storage.removeMany(ids.map(id => buildKey(collection, id)));
    }
  }

  /** Runs `task` after all earlier tasks, so that its read and write are atomic. */
  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  function clearAll(): Promise<void> {
    return runExclusive(async () => {
      await storage.removeMany(await listKeys(userPrefix));
      isCleared = true;
    });
  }

  return {
    openReader,
    writeValues,
    writeCollections,
    removeValues,
    runExclusive,
    clearAll,
  };
}
