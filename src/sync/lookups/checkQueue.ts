import {delay} from 'es-toolkit';

import {listStaleParts} from '../../models/product/listingParts';
import {getScanAsin, type Scan} from '../../models/scans/scan';
import {compareVerdicts} from '../../models/verdict/verdict';
import {
  OFFERS_REQUEST_INTERVAL_MS,
  requestParts,
} from '../../store/products/listingRequests.thunks';
import {
  type CheckCandidate,
  selectCheckCandidate,
} from '../../store/products/verdicts.selectors';
import {selectScans} from '../../store/scans/scans.selectors';
import {updateScans} from '../../store/scans/scanStorage.thunks';
import type {AppStore, AppThunk} from '../../store/store';
import type {TaskRunner} from './batchQueue';

/** A scan this recent goes before a backlog, because the user is still holding the product. */
const RECENT_SCAN_AGE_MS = 15_000;

type ScanCandidate = CheckCandidate & {scan: Scan};

/**
 * Returns a function that processes the scans in the `checks` stage. It requests
 * the offers and eligibility of one product at a time, most promising first.
 */
export function createCheckQueue(
  {dispatch, getState}: AppStore,
  runTask: TaskRunner,
): () => void {
  const scanIdsInFlight = new Set<string>();
  let isWaitingForRateLimit = false;

  function processScans(scanIds: string[], thunk: AppThunk): void {
    scanIds.forEach(scanId => scanIdsInFlight.add(scanId));
    runTask(
      dispatch(thunk).finally(() =>
        scanIds.forEach(scanId => scanIdsInFlight.delete(scanId)),
      ),
    );
  }

  async function waitForRateLimit(): Promise<void> {
    isWaitingForRateLimit = true;
    await delay(OFFERS_REQUEST_INTERVAL_MS);
    isWaitingForRateLimit = false;
  }

  return function startChecks() {
    const state = getState();
    const candidates: ScanCandidate[] = [];
    const completeScanIds: string[] = [];
    for (const scan of selectScans(state)) {
      if (scan.stage === 'checks' && !scanIdsInFlight.has(scan.id)) {
        const asin = getScanAsin(scan);
        const candidate =
          asin !== null && selectCheckCandidate(state, asin, scan.inputs);
        if (candidate) {
          candidates.push({...candidate, scan});
        } else {
          completeScanIds.push(scan.id);
        }
      }
    }

    if (completeScanIds.length > 0) {
      processScans(completeScanIds, finishChecks(completeScanIds));
    }
    // A backlog is checked only after its last batch. Batches need the offers
    // rate limit for products with no buy box, and may find a better product.
    const isBacklogLoading = selectScans(state).some(
      scan => scan.stage === 'lookup' && !isRecent(scan),
    );
    const [nextCandidate] = candidates
      .filter(({scan}) => isRecent(scan) || !isBacklogLoading)
      .sort(compareCandidates);
    if (nextCandidate && !isWaitingForRateLimit) {
      runTask(waitForRateLimit());
      processScans([nextCandidate.scan.id], runChecks(nextCandidate));
    }
  };
}

function compareCandidates(
  first: ScanCandidate,
  second: ScanCandidate,
): number {
  return (
    Number(isRecent(second.scan)) - Number(isRecent(first.scan)) ||
    compareVerdicts(first.verdict, second.verdict)
  );
}

function isRecent({scannedAt}: Scan): boolean {
  return Date.now() - Date.parse(scannedAt) < RECENT_SCAN_AGE_MS;
}

/** Requests a scan's stale parts. It stays queued if the server could not be reached. */
function runChecks({asin, scan}: ScanCandidate): AppThunk {
  return async dispatch => {
    const errors = await dispatch(
      requestParts(asin, scan.inputs, listStaleParts),
    );
    const connectionError = errors.find(
      ({code}) => code === 'offline' || code === 'unauthorized',
    );
    if (connectionError) {
      throw connectionError;
    }
    await dispatch(finishChecks([scan.id]));
  };
}

/** Marks the scans as done, except one that a rescan has sent back to the `lookup` stage. */
function finishChecks(scanIds: string[]): AppThunk {
  return updateScans(scanIds, ({stage}) => ({
    stage: stage === 'checks' ? 'done' : stage,
  }));
}
