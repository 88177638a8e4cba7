import {hasErrorCode} from '../services/api/apiError';
import {selectPendingEntries} from '../store/outbox.slice';
import {selectSellerLink} from '../store/profile.slice';
import {loadStoredItems} from '../store/records.thunks';
import type {AppStore, AppThunk} from '../store/store';
import {createLookupQueue} from './lookups/lookupQueue';
import {createProfitBackfill} from './profitBackfill';
import {pullAccount, pullBuyLists, pullParameters} from './pull';
import {pullSales} from './pullSales';
import {replayOutbox} from './replayOutbox';
import {createSerialTask} from './serialTask';
import {pullServerState} from './serverState';

/**
 * Creates the tasks that keep `store` and the server equal. A task passes its
 * failure to `onError` and never rejects.
 */
export function createSyncEngine(
  store: AppStore,
  onError: (error: unknown) => void,
) {
  const {dispatch, getState} = store;

  const loadItems = createSerialTask(async () => {
    if (getState().records.itemLoadStatus !== 'loaded') {
      await dispatch(loadStoredItems());
    }
  });

  const updateServerState = createSerialTask(async () => {
    await loadItems();
    await dispatch(pullServerState());
  });

  function createTask(thunk: AppThunk, followUp?: () => Promise<void>) {
    const requestRun = createSerialTask(async () => {
      // Revisions can be compared only once the stored items are in memory.
      await loadItems();
      try {
        await dispatch(thunk);
      } catch (error) {
        if (!hasErrorCode(error, 'database_restored')) {
          throw error;
        }
        await updateServerState();
        await dispatch(thunk);
      }
      void followUp?.();
    });
    return () => requestRun().catch(onError);
  }

  const syncProfits = createTask(createProfitBackfill());
  const syncOutbox = createTask(replayOutbox(), syncProfits);
  const syncBuyLists = createTask(pullBuyLists(), syncProfits);
  const syncParameters = createTask(pullParameters());
  const syncSales = createTask(pullSales());
  const syncAccount = createTask(pullAccount());
  const lookupQueue = createLookupQueue(store, onError);

  async function syncAll(): Promise<void> {
    await Promise.all([
      // The state is pulled first, because a new clock offset corrects the stamps
      // of the unsent entries.
      updateServerState().then(syncOutbox, onError),
      syncBuyLists(),
      syncParameters(),
      syncSales(),
      // Another phone may have changed the marketplace that lookups use.
      syncAccount().then(lookupQueue.resume),
    ]);
  }

  /** Syncs after each new edit, scan or seller link, and returns the unsubscribe function. */
  function subscribeToQueues(): () => void {
    let previousState = getState();
    const unsubscribeFromScans = lookupQueue.subscribe();
    const unsubscribeFromStore = store.subscribe(() => {
      const state = getState();
      const hasNewEntry =
        selectPendingEntries(state).length >
        selectPendingEntries(previousState).length;
      const hasLinkChanged =
        selectSellerLink(state).linkedAt !==
        selectSellerLink(previousState).linkedAt;
      previousState = state;

      if (hasNewEntry) {
        void syncOutbox();
      }
      if (hasLinkChanged) {
        void syncSales();
      }
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromScans();
    };
  }

  return {
    syncAll,
    syncAccount,
    syncBuyLists,
    syncParameters,
    syncProfits,
    syncSales,
    subscribeToQueues,
  };
}
