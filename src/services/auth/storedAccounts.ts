/**
 * Reads and erases the accounts whose data is on this phone. That data stays
 * after a sign-in expires, so that its unsent edits are not lost.
 */
import {attempt, uniq} from 'es-toolkit';

import type {KeyValueStorage} from '../../platform/platform';
import type {Account, IdentityProvider} from '../../types/api';
import type {ApiClient} from '../api/apiClient';
import {getUserKeyPrefix, parseUserKey} from '../storage/storageKeys';
import {SINGLETON_ID} from '../storage/userStorage';

interface StoredAccount {
  /** Null for an account that was last stored by version 1 of the app. */
  identityProvider: IdentityProvider | null;
}

/** Returns an account whose data is on the phone, or null if there is none. */
export async function findStoredAccount(
  storage: KeyValueStorage,
): Promise<StoredAccount | null> {
  const keys = await storage.getAllKeys();
  const accountKey = keys.find(
    key => parseUserKey(key)?.collection === 'account',
  );
  return accountKey === undefined ? null : readAccount(storage, accountKey);
}

/** Returns the stored account of `userId`. */
export function readStoredAccount(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredAccount> {
  return readAccount(
    storage,
    `${getUserKeyPrefix(userId)}account:${SINGLETON_ID}`,
  );
}

async function readAccount(
  storage: KeyValueStorage,
  key: string,
): Promise<StoredAccount> {
  const {[key]: json} = await storage.getMany([key]);
  const [, account] = attempt((): Partial<Account> => JSON.parse(json ?? ''));
  return {identityProvider: account?.identityProvider ?? null};
}

/**
 * Erases the data of each user who, by the server's explicit answer, deleted
 * their account. Returns whether there was one.
 */
export async function eraseDeletedAccounts(
  storage: KeyValueStorage,
  authClient: ApiClient,
  signedInUserId: string | undefined,
): Promise<boolean> {
  const keys = await storage.getAllKeys();
  const userIds = uniq(keys.flatMap(key => parseUserKey(key)?.userId ?? []));
  let hasErasedAccount = false;
  for (const userId of userIds.filter(id => id !== signedInUserId)) {
    const {isDeleted} = await authClient.post('/account/deletion-status', {
      body: {userId},
    });
    if (isDeleted) {
      await eraseUserData(storage, userId);
      hasErasedAccount = true;
    }
  }
  return hasErasedAccount;
}

async function eraseUserData(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => parseUserKey(key)?.userId === userId),
  );
}
