import assert from 'node:assert';

import type {Keychain, KeyValueStorage} from '../../src/platform/platform';
import {createApiClient} from '../../src/services/api/apiClient';
import {createAuthClient} from '../../src/services/api/httpClient';
import {createQueryClient} from '../../src/services/api/queryClient';
import {createSessionStore} from '../../src/services/auth/sessionStore';
import {createUserStorage} from '../../src/services/storage/userStorage';
import type {SessionTokens} from '../../src/types/api';
import {API_URL} from './addresses';

/**
 * Creates the services of the app's store in Node. It signs in with `newTokens`,
 * or else restores the session from `storage`.
 */
export async function createAppServices(
  storage: KeyValueStorage & Keychain,
  newTokens?: SessionTokens,
) {
  const authClient = createAuthClient(API_URL);
  const sessionStore = createSessionStore(
    {keychain: storage, storage, removeSharedFiles: async () => {}},
    authClient,
  );
  await (newTokens
    ? sessionStore.startSession(newTokens)
    : sessionStore.restoreSession());
  const session = sessionStore.getState();
  assert(session.status === 'signedIn');

  const apiClient = createApiClient(API_URL, sessionStore, session.userId);
  apiClient.axiosInstance.defaults.proxy =
    authClient.axiosInstance.defaults.proxy = false;
  const services = {
    apiClient,
    queryClient: createQueryClient(),
    storage: createUserStorage(storage, session.userId),
  };
  return {authClient, services};
}
