import {createApiClient} from '../services/api/apiClient';
import {createAuthClient} from '../services/api/httpClient';
import {createQueryClient} from '../services/api/queryClient';
import {createSessionStore} from '../services/auth/sessionStore';
import {createUserStorage} from '../services/storage/userStorage';
import {loadStore} from '../sync/loadStore';
import {createSyncEngine} from '../sync/syncEngine';
import {createFakePlatform} from './fakePlatform';
import {buildTokens, installFakeServer, type ServerData} from './fakeServer';

const API_URL = 'https://api.test';

/** Signs in to a fake server, with no screens. */
export async function startTestSession(serverData: Partial<ServerData> = {}) {
  const server = installFakeServer(serverData);
  const platform = createFakePlatform();
  const userId = server.data.account.id;
  const sessionStore = createSessionStore(platform, createAuthClient(API_URL));
  await sessionStore.startSession(buildTokens(userId));
  const apiClient = createApiClient(API_URL, sessionStore, userId);

  /** Loads the store from storage, as each launch of the app does. */
  async function launchStore() {
    const storage = createUserStorage(platform.storage, userId);
    const store = await loadStore({
      apiClient,
      queryClient: createQueryClient(),
      storage,
    });
    return {
      store,
      engine: createSyncEngine(store, platform.crashReporter.reportError),
    };
  }

  return {server, platform, sessionStore, apiClient, launchStore};
}

/** Like `startTestSession`, with a store that has finished its first sync. */
export async function startSyncedStore(serverData: Partial<ServerData> = {}) {
  const session = await startTestSession(serverData);
  const {store, engine} = await session.launchStore();

  async function syncAndSettle(): Promise<void> {
    await Promise.all([engine.syncAll(), jest.advanceTimersByTimeAsync(5000)]);
  }

  await syncAndSettle();
  return {...session, store, engine, syncAndSettle};
}
