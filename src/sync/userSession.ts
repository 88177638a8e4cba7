import type {Platform} from '../platform/platform';
import {createApiClient} from '../services/api/apiClient';
import {
  createQueryClient,
  PRICE_SHEETS_QUERY_ROOT,
} from '../services/api/queryClient';
import type {SessionStore, SignOutReason} from '../services/auth/sessionStore';
import {migrateStorage} from '../services/storage/migration/migrateStorage';
import {createQueryPersister} from '../services/storage/queryPersister';
import {createUserStorage} from '../services/storage/userStorage';
import {loadStore} from './loadStore';
import {createSerialTask} from './serialTask';
import {createSyncScheduler} from './syncScheduler';

interface UserSessionOptions {
  platform: Pick<Platform, 'storage' | 'crashReporter' | 'removeSharedFiles'>;
  apiUrl: string;
  sessionStore: SessionStore;
  userId: string;
}

export type UserSession = Awaited<ReturnType<typeof openUserSession>>;

/**
 * Builds everything that belongs to one signed-in user. Nothing is shared
 * between users, so a second user on the phone sees nothing of the first.
 */
export async function openUserSession({
  platform,
  apiUrl,
  sessionStore,
  userId,
}: UserSessionOptions) {
  const {reportError} = platform.crashReporter;
  const apiClient = createApiClient(apiUrl, sessionStore, userId);
  await migrateStorage(platform.storage, userId);
  const storage = createUserStorage(platform.storage, userId);
  const queryClient = createQueryClient();
  const persister = createQueryPersister(queryClient, storage);
  const store = await loadStore({apiClient, queryClient, storage});
  const scheduler = createSyncScheduler({
    store,
    apiUrl,
    getAccessToken: () => sessionStore.getAccessToken(userId),
    refreshPriceSheets: createSerialTask(() =>
      queryClient.invalidateQueries({queryKey: [PRICE_SHEETS_QUERY_ROOT]}),
    ),
    reportError,
  });

  /** Starts syncing and storing queries, and returns the function that stops both. */
  function startBackgroundTasks(): () => void {
    persister.restoreQueries().catch(reportError);
    const stopPersisting = persister.subscribeToResults(reportError);
    const stopSync = scheduler.startSync();
    return function stopBackgroundTasks() {
      stopSync();
      stopPersisting();
      queryClient.clear();
    };
  }

  /** Erases the user's data from the phone, unsynced edits included. */
  async function closeSession(reason: SignOutReason | null): Promise<void> {
    await platform.removeSharedFiles().catch(reportError);
    await storage.clearAll();
    await sessionStore.endSession(reason);
  }

  async function deleteAccount(): Promise<void> {
    await apiClient.delete('/account');
    await closeSession({type: 'accountDeleted'});
  }

  return {
    apiClient,
    queryClient,
    store,
    startBackgroundTasks,
    syncNow: scheduler.syncNow,
    syncSales: scheduler.syncSales,
    signOut: () => closeSession(null),
    deleteAccount,
  };
}
