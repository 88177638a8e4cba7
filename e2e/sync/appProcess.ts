import {setImmediate as flushMicrotasks} from 'node:timers/promises';

import {hasErrorCode} from '../../src/services/api/apiError';
import {loadStore} from '../../src/sync/loadStore';
import {createSyncEngine} from '../../src/sync/syncEngine';
import type {SessionTokens} from '../../src/types/api';
import {createAppServices} from '../support/appServices';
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
  const {authClient, services} = await createAppServices(storage, newTokens);
  const {apiClient} = services;
  apiClient.axiosInstance.interceptors.response.use(response => {
    if (response.config.url === '/sync/state') {
      response.data.serverTime = new Date(serverClock.timeMs).toISOString();
    }
    return response;
  });
  const store = await loadStore(services);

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
