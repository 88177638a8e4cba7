import assert from 'node:assert';
import {setImmediate as flushMicrotasks} from 'node:timers/promises';

import {createApiClient} from '../../src/services/api/apiClient';
import {hasErrorCode} from '../../src/services/api/apiError';
import {createAuthClient} from '../../src/services/api/httpClient';
import {createQueryClient} from '../../src/services/api/queryClient';
import {createSessionStore} from '../../src/services/auth/sessionStore';
import {createUserStorage} from '../../src/services/storage/userStorage';
import {loadStore} from '../../src/sync/loadStore';
import {createSyncEngine} from '../../src/sync/syncEngine';
import type {SessionTokens} from '../../src/types/api';
import {API_URL} from '../support/addresses';
import type {CrashingStorage} from './crashingStorage';
import {ManualNetwork} from './manualNetwork';

export type AppProcess = Awaited<ReturnType<typeof startAppProcess>>;

/**
 * Starts the app's session, store and sync engine without its screens. It signs
 * in with `newTokens`, or else restores the session from `storage`. The app
 * reads the server's time from `serverClock`.
 */
export async function startAppProcess(
  storage: CrashingStorage,
  serverClock: {timeMs: number},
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
  apiClient.axiosInstance.interceptors.response.use(response => {
    if (response.config.url === '/sync/state') {
      response.data.serverTime = new Date(serverClock.timeMs).toISOString();
    }
    return response;
  });
  const store = await loadStore({
    apiClient,
    queryClient: createQueryClient(),
    storage: createUserStorage(storage, session.userId),
  });

  const network = new ManualNetwork();
  apiClient.axiosInstance.defaults.adapter =
    authClient.axiosInstance.defaults.adapter = network.adapter;
  const engine = createSyncEngine(store, error => {
    // The resulting unhandled rejection fails the test.
    if (!hasErrorCode(error, 'offline')) {
      throw error;
    }
  });
  engine.subscribeToQueues();
  void engine.syncAll();
  await flushMicrotasks();
  return {storage, store, network, engine};
}
