import {partition} from 'es-toolkit';

import type {PendingLookup} from '../models/scans/scan';
import {hasErrorCode} from '../services/api/apiError';
import {getErrorMessage} from '../services/api/errorMessage';
import {
  type Catalog,
  fetchBatchIntoCache,
  getCachedMatches,
  hasFreshLookup,
  MAX_BATCH_CODES,
} from '../services/lookup.service';
import {selectPreferences} from '../store/profile.slice';
import {getCatalog} from '../store/profile.thunks';
import {selectPendingLookups} from '../store/scans.selectors';
import {lookupErrorChanged} from '../store/scans.slice';
import type {AppStore, AppThunk} from '../store/store';
import {resolveLookup} from './lookupResolution';

const MAX_CONCURRENT_BATCHES = 3;

/**
 * Returns a function that sends the waiting lookups in batches. A backlog keeps
 * three batches in flight. Codes that arrive one by one keep one, and collect
 * behind it, because Amazon limits requests and not codes.
 */
export function createLookupQueue(
  {dispatch, getState}: AppStore,
  onError: (error: unknown) => void,
): () => void {
  const batchesInFlight = new Set<PendingLookup[]>();

  function listWaitingLookups(): PendingLookup[] {
    const idsInFlight = [...batchesInFlight].flat().map(lookup => lookup.id);
    return selectPendingLookups(getState())
      .filter(({id, matches}) => matches === null && !idsInFlight.includes(id))
      .reverse();
  }

  function canStartBatch(): boolean {
    return (
      batchesInFlight.size < MAX_CONCURRENT_BATCHES &&
      [...batchesInFlight].every(isFullBatch)
    );
  }

  function startBatches(): void {
    const batch = takeBatch(listWaitingLookups());
    if (batch.length === 0 || !canStartBatch()) {
      return;
    }
    batchesInFlight.add(batch);
    dispatch(runBatch(batch))
      .finally(() => batchesInFlight.delete(batch))
      .then(startBatches, onError);
    startBatches();
  }

  return startBatches;
}

function listGtins(lookups: PendingLookup[]): string[] {
  return lookups.flatMap(lookup => lookup.gtins);
}

function isFullBatch(lookups: PendingLookup[]): boolean {
  return listGtins(lookups).length === MAX_BATCH_CODES;
}

function takeBatch(lookups: PendingLookup[]): PendingLookup[] {
  const batch = lookups.slice(0, MAX_BATCH_CODES);
  while (listGtins(batch).length > MAX_BATCH_CODES) {
    batch.pop();
  }
  return batch;
}

function runBatch(lookups: PendingLookup[]): AppThunk {
  return async (dispatch, getState) => {
    const catalog = dispatch(getCatalog());
    const {bookCondition} = selectPreferences(getState());
    const [cachedLookups, uncachedLookups] = partition(lookups, ({gtins}) =>
      hasFreshLookup(catalog, gtins, bookCondition),
    );

    dispatch(lookupErrorChanged(null));
    try {
      await dispatch(resolveFromCache(catalog, cachedLookups));
      if (uncachedLookups.length > 0) {
        await fetchBatchIntoCache(
          catalog,
          listGtins(uncachedLookups),
          bookCondition,
        );
        await dispatch(resolveFromCache(catalog, uncachedLookups));
      }
    } catch (error) {
      if (!hasErrorCode(error, 'offline')) {
        dispatch(lookupErrorChanged(getErrorMessage(error)));
      }
      throw error;
    }
  };
}

function resolveFromCache(
  catalog: Catalog,
  lookups: PendingLookup[],
): AppThunk {
  return async dispatch => {
    for (const lookup of lookups) {
      const products = getCachedMatches(catalog, lookup.gtins);
      if (products === null) {
        throw new Error('Batch response has no result for a requested code');
      }
      await dispatch(resolveLookup(lookup, products));
    }
  };
}
