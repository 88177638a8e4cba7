import {focusManager, onlineManager} from '@tanstack/react-query';

import {ApiError} from '../services/api/apiError';
import type {AppStore} from '../store/store';
import {type LiveTopic, openLiveConnection} from './liveConnection';
import {createSyncEngine} from './syncEngine';

const RETRY_INTERVAL_MS = 10_000;

interface SyncSchedulerOptions {
  store: AppStore;
  apiUrl: string;
  getAccessToken: () => Promise<string>;
  refreshPriceSheets: () => Promise<void>;
  reportError: (error: unknown) => void;
}

/**
 * Decides when to sync: at launch, on a live update, in the foreground again,
 * on reconnect, and periodically after a failure.
 */
export function createSyncScheduler({
  store,
  apiUrl,
  getAccessToken,
  refreshPriceSheets,
  reportError,
}: SyncSchedulerOptions) {
  let isRetryNeeded = false;

  const engine = createSyncEngine(store, error => {
    isRetryNeeded = true;
    if (!(error instanceof ApiError)) {
      reportError(error);
    }
  });

  const tasksByTopic: Partial<Record<LiveTopic, () => Promise<void>>> = {
    ready: syncNow,
    account: engine.syncAccount,
    buy_lists: engine.syncBuyLists,
    parameters: engine.syncParameters,
    price_sheets: refreshPriceSheets,
  };

  async function syncNow(): Promise<void> {
    isRetryNeeded = false;
    await Promise.all([engine.syncAll(), refreshPriceSheets()]);
  }

  function connectAndSync(): () => void {
    void syncNow();
    return openLiveConnection({
      apiUrl,
      getAccessToken,
      onTopic: topic => {
        void tasksByTopic[topic]?.();
      },
      // An HTTP request refreshes the token, or ends the session.
      onUnauthorized: () => {
        void engine.syncAccount();
      },
    });
  }

  /** Returns the function that stops syncing. */
  function startSync(): () => void {
    let closeConnection = connectAndSync();

    // A socket can look open long after a network change has killed it.
    function reconnectIf(isActive: boolean): void {
      if (isActive) {
        closeConnection();
        closeConnection = connectAndSync();
      }
    }

    const unsubscribers = [
      engine.subscribeToQueues(),
      onlineManager.subscribe(reconnectIf),
      focusManager.subscribe(reconnectIf),
    ];
    const retryTimer = setInterval(() => {
      if (isRetryNeeded || !onlineManager.isOnline()) {
        void syncNow();
      }
    }, RETRY_INTERVAL_MS);

    return function stopSync() {
      clearInterval(retryTimer);
      unsubscribers.forEach(unsubscribe => unsubscribe());
      closeConnection();
    };
  }

  return {startSync, syncNow};
}
