import {isEqual, partition} from 'es-toolkit';

import type {Scan} from '../../models/scans/scan';
import {MAX_BATCH_CODES} from '../../services/lookup.service';
import {selectScans} from '../../store/scans/scans.selectors';
import {updateScans} from '../../store/scans/scanStorage.thunks';
import type {AppStore, AppThunk} from '../../store/store';
import {
  getBatchOptions,
  hasFreshListings,
  listCodes,
  lookUpBatch,
} from './scanLookup';

const MAX_CONCURRENT_BATCHES = 3;

/** Runs `task`, and afterwards either starts the next tasks or pauses the lookup queue. */
export type TaskRunner = (task: Promise<unknown>) => void;

/** Returns a function that starts batches for the scans in the `lookup` stage, newest first. */
export function createBatchQueue(
  {dispatch, getState}: AppStore,
  runTask: TaskRunner,
): () => void {
  const batchesInFlight = new Set<Scan[]>();
  const scanIdsInFlight = new Set<string>();

  function listWaitingScans(): Scan[] {
    const {directLookupGtins} = getState().scans;
    return selectScans(getState()).filter(
      ({id, stage, gtins}) =>
        stage === 'lookup' &&
        !scanIdsInFlight.has(id) &&
        !gtins.some(gtin => directLookupGtins.includes(gtin)),
    );
  }

  /**
   * Returns whether another batch may start. Amazon limits requests and not
   * codes, so concurrent partial batches would waste its rate limit.
   */
  function canStartBatch(): boolean {
    return (
      batchesInFlight.size < MAX_CONCURRENT_BATCHES &&
      [...batchesInFlight].every(batch => countCodes(batch) === MAX_BATCH_CODES)
    );
  }

  function processScans(scans: Scan[], thunk: AppThunk): void {
    scans.forEach(scan => scanIdsInFlight.add(scan.id));
    runTask(
      dispatch(thunk).finally(() => {
        scans.forEach(scan => scanIdsInFlight.delete(scan.id));
        batchesInFlight.delete(scans);
      }),
    );
  }

  return function startBatches() {
    const state = getState();
    const [freshScans, staleScans] = partition(listWaitingScans(), scan =>
      hasFreshListings(state, scan),
    );
    if (freshScans.length > 0) {
      processScans(
        freshScans,
        updateScans(
          freshScans.map(scan => scan.id),
          () => ({stage: 'checks'}),
        ),
      );
    }

    const [newestScan] = staleScans;
    if (newestScan && canStartBatch()) {
      const options = getBatchOptions(state, newestScan);
      const batch = takeBatch(
        staleScans.filter(scan =>
          isEqual(getBatchOptions(state, scan), options),
        ),
      );
      batchesInFlight.add(batch);
      processScans(batch, lookUpBatch(batch, options));
      startBatches();
    }
  };
}

function countCodes(scans: Scan[]): number {
  return scans.flatMap(listCodes).length;
}

/** Returns the first of `scans` that together have at most `MAX_BATCH_CODES` codes. */
function takeBatch(scans: Scan[]): Scan[] {
  const batch = scans.slice(0, MAX_BATCH_CODES);
  while (countCodes(batch) > MAX_BATCH_CODES) {
    batch.pop();
  }
  return batch;
}
