import {chunk, isEqual, partition} from 'es-toolkit';

import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {calculatePostage} from '../models/pricing/unitCosts';
import {ApiError} from '../services/api/apiError';
import {selectCurrency} from '../store/profile.slice';
import {
  selectIsItemSynced,
  selectItemRecord,
  selectItems,
  selectListRecord,
  selectParameters,
  selectRestoreId,
} from '../store/records.selectors';
import {saveServerRecords} from '../store/records.thunks';
import type {AppThunk, RootState} from '../store/store';
import type {BuyItem} from '../types/api';
import {createBackoff} from './backoff';
import {buildItemEstimate, fetchProfitInputs} from './itemEstimate';

const MAX_ESTIMATES_PER_REQUEST = 100;
const MIN_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 24 * 60 * 60 * 1000;

interface FailedAttempt {
  retryAtMs: number;
  backoff: ReturnType<typeof createBackoff>;
  /** Null when Amazon answered, but has no listing, price, weight or fees. */
  error: ApiError | null;
}

/**
 * Creates a thunk that stores the profit of each synced item that has none on the
 * server, and fetches the inputs that it lacks. Each item has its own backoff.
 * The thunk rejects while an item waits for a retry after an error.
 */
export function createProfitBackfill(): AppThunk {
  const failedAttempts = new Map<string, FailedAttempt>();

  function recordFailure(key: string, error: ApiError | null): void {
    const backoff =
      failedAttempts.get(key)?.backoff ??
      createBackoff(MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    const delayMs = error ? backoff.getDelayMs() : MAX_RETRY_DELAY_MS;
    backoff.increaseDelay();
    failedAttempts.set(key, {retryAtMs: Date.now() + delayMs, backoff, error});
  }

  return async (dispatch, getState) => {
    const [incompleteItems, completeItems] = partition(
      selectItemsWithoutProfit(getState()),
      item => calculateItemProfit(item) === null,
    );
    await dispatch(saveEstimates(completeItems));

    for (const item of incompleteItems) {
      const key = getAttemptKey(getState(), item);
      if (Date.now() < (failedAttempts.get(key)?.retryAtMs ?? 0)) {
        continue;
      }
      try {
        if (!(await dispatch(completeItem(item)))) {
          recordFailure(key, null);
        }
      } catch (error) {
        if (!(error instanceof ApiError) || affectsEveryItem(error)) {
          throw error;
        }
        recordFailure(key, error.code === 'not_found' ? null : error);
      }
    }

    for (const item of selectItemsWithoutProfit(getState())) {
      const error = failedAttempts.get(getAttemptKey(getState(), item))?.error;
      if (error) {
        throw error;
      }
    }
  };
}

/** Returns a key that changes when the user edits an input of the item's profit. */
function getAttemptKey(state: RootState, item: BuyItem): string {
  const postage = calculatePostage(item.weightLb, selectParameters(state));
  return `${item.id} ${item.pricingUpdatedAt} ${postage}`;
}

function affectsEveryItem({code, status}: ApiError): boolean {
  return status === null || code === 'rate_limited' || code === 'unauthorized';
}

function selectItemsWithoutProfit(state: RootState): BuyItem[] {
  return selectItems(state).filter(
    item =>
      (item.profitPerUnit === null || item.feeEstimate === null) &&
      !isListPriceCleared(item) &&
      selectIsItemSynced(state, item.id) &&
      selectListRecord(state, item.listId)?.currency === selectCurrency(state),
  );
}

/** Returns whether the user removed the list price: fees are only stored with one. */
function isListPriceCleared({listPrice, feeEstimate}: BuyItem): boolean {
  return listPrice === null && feeEstimate !== null;
}

/** Fetches and stores an item's missing inputs. Resolves to false if that cannot give a profit. */
function completeItem(item: BuyItem): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {apiClient}) => {
    const completedItem = await fetchProfitInputs(
      apiClient,
      item,
      selectCurrency(getState()),
      selectParameters(getState()),
    );
    if (!isEqual(completedItem, item)) {
      await dispatch(saveEstimates([completedItem]));
    }
    // The server ignores a list price for an item whose price the user cleared.
    const wasIgnored =
      selectItemRecord(getState(), item.id)?.revision === item.revision;
    return !wasIgnored && calculateItemProfit(completedItem) !== null;
  };
}

/** Stores the profits of `items`. The server ignores any item that has changed since. */
function saveEstimates(items: BuyItem[]): AppThunk {
  return async (dispatch, getState, {apiClient}) => {
    for (const batch of chunk(items, MAX_ESTIMATES_PER_REQUEST)) {
      const records = await apiClient.post('/items/estimates', {
        query: {restoreId: selectRestoreId(getState())},
        body: {estimates: batch.map(buildItemEstimate)},
      });
      await dispatch(saveServerRecords(records));
    }
  };
}
