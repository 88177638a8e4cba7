import {focusManager, onlineManager} from '@tanstack/react-query';

import {ApiError} from '../services/api/apiError';
import type {AppStore} from '../store/store';
import {createBackoff} from './backoff';
import {type LiveTopic, openLiveConnection} from './liveConnection';
import {createSyncEngine} from './syncEngine';

const MIN_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 120_000;

interface SyncSchedulerOptions {
  store: AppStore;
  apiUrl: string;
  getAccessToken: () => Promise<string>;
  refreshPriceSheets: () => Promise<void>;
  reportError: (error: unknown) => void;
}

/**
 * Decides when to sync: at launch, on a live update, on returning to the
 * foreground, on reconnect, and with exponential backoff after a failure.
 */
export function createSyncScheduler({
  store,
  apiUrl,
  getAccessToken,
  refreshPriceSheets,
  reportError,
}: SyncSchedulerOptions) {
  const backoff = createBackoff(MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  let isRunning = false;
  let errorCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Until this time, coming online starts no sync. A successful sync resets it. */
  let reconnectCooldownEndMs = 0;

  const engine = createSyncEngine(store, error => {
    errorCount += 1;
    scheduleRetry();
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
    sales: engine.syncSales,
  };

  async function syncNow(): Promise<void> {
    const initialErrorCount = errorCount;
    await Promise.all([engine.syncAll(), refreshPriceSheets()]);
    void resetBackoffOnSuccess(initialErrorCount);
  }

  /** Waits for the profit backfill, which continues after `syncAll` resolves. */
  async function resetBackoffOnSuccess(initialErrorCount: number) {
    await engine.syncProfits();
    if (errorCount === initialErrorCount) {
      backoff.resetDelay();
      reconnectCooldownEndMs = 0;
    }
  }

  function scheduleRetry(): void {
    if (isRunning && retryTimer === undefined) {
      retryTimer = setTimeout(() => {
        retryTimer = undefined;
        backoff.increaseDelay();
        void syncNow();
      }, backoff.getDelayMs());
    }
  }

  function connectAndSync(): () => void {
    void syncNow();
    return openLiveConnection({
      apiUrl,
      getAccessToken,
      onTopic: topic => {
        void tasksByTopic[topic]?.();
      },
      // Any HTTP request will do: it refreshes the token, or ends the session.
      onUnauthorized: () => {
        void engine.syncAccount();
      },
    });
  }

  /** Starts syncing, and returns the function that stops it. */
  function startSync(): () => void {
    isRunning = true;
    let closeConnection = connectAndSync();

    /** Replaces the socket, which can look open long after a network change. */
    function reconnectAndSync(): void {
      closeConnection();
      closeConnection = connectAndSync();
    }

    function handleFocusChange(isFocused: boolean): void {
      if (isFocused) {
        reconnectAndSync();
      }
    }

    /**
     * Each response sets the online state, so a sync in which only some requests
     * fail toggles it. The cooldown keeps that from starting sync after sync.
     */
    function handleOnlineChange(isOnline: boolean): void {
      if (isOnline && Date.now() >= reconnectCooldownEndMs) {
        reconnectCooldownEndMs = Date.now() + backoff.getDelayMs();
        reconnectAndSync();
      } else {
        scheduleRetry();
      }
    }

    const unsubscribers = [
      engine.subscribeToQueues(),
      onlineManager.subscribe(handleOnlineChange),
      focusManager.subscribe(handleFocusChange),
    ];

    return function stopSync() {
      isRunning = false;
      clearTimeout(retryTimer);
      retryTimer = undefined;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      closeConnection();
    };
  }

  return {startSync, syncNow, syncSales: engine.syncSales};
}
