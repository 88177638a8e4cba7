import {onlineManager} from '@tanstack/react-query';

import {ApiError, hasErrorCode} from '../../services/api/apiError';
import {convertResolvedPurchases} from '../../store/scans/pendingPurchases.thunks';
import {
  selectLookupError,
  selectScan,
  selectScans,
} from '../../store/scans/scans.selectors';
import {lookupErrorChanged} from '../../store/scans/scans.slice';
import type {AppStore, RootState} from '../../store/store';
import {createBackoff} from '../backoff';
import {createSerialTask} from '../serialTask';
import {createBatchQueue} from './batchQueue';
import {createCheckQueue} from './checkQueue';

const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Takes each stored scan through its lookup and its checks, and converts its
 * pending purchases. A failure pauses the queue, for twice as long each time.
 */
export function createLookupQueue(
  store: AppStore,
  onUnexpectedError: (error: unknown) => void,
) {
  const {dispatch, getState} = store;
  const startBatches = createBatchQueue(store, runTask);
  const startChecks = createCheckQueue(store, runTask);
  const convertPurchases = createSerialTask(() =>
    dispatch(convertResolvedPurchases()),
  );
  const backoff = createBackoff(MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function runTask(task: Promise<unknown>): void {
    task.then(startTasksUnlessPaused, (error: unknown) => {
      dispatch(lookupErrorChanged(error));
      if (!(error instanceof ApiError)) {
        onUnexpectedError(error);
      }
    });
  }

  function startTasksUnlessPaused(): void {
    if (!isStopped && selectLookupError(getState()) === null) {
      startBatches();
      startChecks();
    }
  }

  /** Sends the waiting requests now. It also tries while offline, since that state can be wrong. */
  function resume(): void {
    cancelRetry();
    if (onlineManager.isOnline()) {
      dispatch(lookupErrorChanged(null));
    }
    startBatches();
    startChecks();
    convertPurchases().catch(onUnexpectedError);
  }

  function scheduleRetry(): void {
    if (retryTimer === undefined) {
      retryTimer = setTimeout(resume, backoff.getDelayMs());
      backoff.increaseDelay();
    }
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function handleScansChange(state: RootState, previousState: RootState): void {
    const error = selectLookupError(state);
    if (!selectScans(state).some(scan => scan.stage === 'lookup')) {
      backoff.resetDelay();
    }
    // After an offline error, the sync scheduler resumes the queue on reconnection.
    if (error !== null && !hasErrorCode(error, 'offline')) {
      scheduleRetry();
    }
    if (hasNewLookup(state, previousState)) {
      resume();
    } else {
      startTasksUnlessPaused();
      convertPurchases().catch(onUnexpectedError);
    }
  }

  /** Reacts to each new scan and purchase, and returns the function that stops the queue. */
  function subscribe(): () => void {
    isStopped = false;
    let latestState = getState();
    const unsubscribe = store.subscribe(() => {
      const previousState = latestState;
      latestState = getState();
      if (latestState.scans !== previousState.scans) {
        handleScansChange(latestState, previousState);
      }
    });
    return () => {
      isStopped = true;
      unsubscribe();
      cancelRetry();
    };
  }

  return {resume, subscribe};
}

/** Returns whether the user has scanned a code, or asked to check one again. */
function hasNewLookup(state: RootState, previousState: RootState): boolean {
  return selectScans(state).some(
    ({id, stage, checkedAt}) =>
      stage === 'lookup' &&
      checkedAt !== selectScan(previousState, id)?.checkedAt,
  );
}
