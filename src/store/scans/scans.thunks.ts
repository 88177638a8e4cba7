import {keyBy, pick} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import {listUnrequestedParts} from '../../models/product/listingParts';
import {
  getScanAsin,
  isCurrentScan,
  type PendingPurchase,
  type Scan,
  type ScanInputs,
} from '../../models/scans/scan';
import {
  selectDefaultInputs,
  selectProduct,
  selectProductState,
} from '../products/products.selectors';
import {selectSellerLink} from '../profile.slice';
import type {AppThunk, RootState} from '../store';
import {
  selectPendingPurchasesByScan,
  selectScans,
  selectTodaysScan,
} from './scans.selectors';
import {
  pendingPurchasesRemoved,
  pendingPurchasesSaved,
  scansRemoved,
} from './scans.slice';
import {updateScans, writeScans} from './scanStorage.thunks';

const ISBN_PATTERN = /^097[89]/;

/** The trip's values, which a new scan copies. */
export interface ScanContext {
  tripId: string | null;
  inputs: Partial<ScanInputs>;
  /** When the trip's values last changed. */
  updatedAt?: string;
}

export const NO_SCAN_CONTEXT: ScanContext = {tripId: null, inputs: {}};

interface RemovedScan {
  scan: Scan;
  purchases: PendingPurchase[];
}

/**
 * Returns the scan to store for `gtins`. A rescan on the same day and
 * trip keeps its record, and its inputs are reset only if the trip's values have
 * changed since. A code seen before starts with its saved listings.
 */
export function prepareScan(
  state: RootState,
  gtins: string[],
  context = NO_SCAN_CONTEXT,
): Scan {
  const earlierScans = selectScans(state).filter(
    scan => scan.gtins[0] === gtins[0],
  );
  const asins = earlierScans.find(scan => scan.asins?.length)?.asins ?? null;
  const newScan = createScan(state, {gtins, asins}, context);
  const currentScan =
    earlierScans.find(scan => isCurrentScan(scan, context.tripId)) ?? newScan;
  const hasTripChanged =
    context.updatedAt !== undefined &&
    context.updatedAt > currentScan.scannedAt;
  const now = new Date().toISOString();
  return {
    ...currentScan,
    ...(hasTripChanged && pick(newScan, ['inputs', 'isConditionChosen'])),
    stage: 'lookup',
    scannedAt: now,
    checkedAt: now,
  };
}

/** Stores the scan that `prepareScan` returns, which queues its lookup. */
export function recordScan(
  gtins: string[],
  context?: ScanContext,
): AppThunk<Promise<Scan>> {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const scan = prepareScan(getState(), gtins, context);
      await dispatch(writeScans([scan]));
      return scan;
    });
}

/** Returns today's scan of `asin`, and stores one if the product was opened without scanning. */
export function recordProductScan(
  asin: string,
  context: ScanContext,
): AppThunk<Promise<Scan>> {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const scan =
        selectTodaysScan(getState(), asin, context.tripId) ??
        createScan(getState(), {gtins: [], asins: [asin]}, context);
      await dispatch(writeScans([scan]));
      return scan;
    });
}

/** Changes a scan's inputs, and queues its checks if they may now need a part that was never requested. */
export function updateScanInputs(
  scanId: string,
  changes: Partial<ScanInputs>,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateScans([scanId], scan => {
        const inputs = {...scan.inputs, ...changes};
        const asin = getScanAsin(scan);
        const needsChecks =
          scan.stage === 'done' &&
          asin !== null &&
          listUnrequestedParts(selectProductState(getState(), asin), inputs)
            .length > 0;
        return {
          inputs,
          isConditionChosen:
            scan.isConditionChosen ||
            inputs.condition !== scan.inputs.condition,
          stage: needsChecks ? 'checks' : scan.stage,
        };
      }),
    );
}

/** Records which listing the user scanned. Its product must already be in the store. */
export function chooseListing(scanId: string, asin: string): AppThunk {
  return updateScans([scanId], scan => ({
    chosenAsin: asin,
    asins: scan.asins ?? [],
    stage: 'checks',
  }));
}

/** Queues a new lookup of the scans `scanIds`. Their inputs and order stay as they are. */
export function checkScansAgain(scanIds: string[]): AppThunk {
  return updateScans(scanIds, () => ({
    stage: 'lookup',
    checkedAt: new Date().toISOString(),
  }));
}

/** Removes `scan` and its pending purchases, and returns what `restoreScan` needs. */
export function removeScan(scan: Scan): AppThunk<Promise<RemovedScan>> {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const purchases = selectPendingPurchasesByScan(getState())[scan.id] ?? [];
      const purchaseIds = purchases.map(purchase => purchase.id);
      // Purchases go first, so that a crash leaves none without its scan.
      await storage.removeValues('pendingPurchases', purchaseIds);
      dispatch(pendingPurchasesRemoved(purchaseIds));
      await storage.removeValues('scans', [scan.id]);
      dispatch(scansRemoved([scan.id]));
      return {scan, purchases};
    });
}

/** Undoes `removeScan`. */
export function restoreScan({scan, purchases}: RemovedScan): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(async () => {
      await dispatch(writeScans([scan]));
      await storage.writeValues(
        'pendingPurchases',
        keyBy(purchases, purchase => purchase.id),
      );
      dispatch(pendingPurchasesSaved(purchases));
    });
}

function createScan(
  state: RootState,
  {gtins, asins}: Pick<Scan, 'gtins' | 'asins'>,
  {tripId, inputs}: ScanContext,
): Scan {
  const isBook = asins
    ? asins.some(asin => selectProduct(state, asin)?.isBook)
    : gtins.some(gtin => ISBN_PATTERN.test(gtin));
  const usedNumbers = selectScans(state)
    .filter(scan => isCurrentScan(scan, tripId))
    .map(scan => scan.sequenceNumber ?? 0);
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    marketplaceId: selectSellerLink(state).marketplaceId,
    tripId,
    sequenceNumber: Math.max(0, ...usedNumbers) + 1,
    gtins,
    asins,
    chosenAsin: null,
    inputs: {...selectDefaultInputs(state, isBook), ...inputs},
    isConditionChosen: inputs.condition !== undefined,
    stage: 'done',
    createdAt: now,
    scannedAt: now,
    checkedAt: now,
  };
}
