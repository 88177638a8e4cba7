import {createSelector} from '@reduxjs/toolkit';
import {groupBy, orderBy, sortBy} from 'es-toolkit';

import {buildProductId} from '../../models/product/productRecord';
import {
  getScanAsin,
  isCurrentScan,
  listProductIds,
  type PendingPurchase,
  type Scan,
} from '../../models/scans/scan';
import type {Currency, Product} from '../../types/api';
import {selectCurrency, selectSellerLink} from '../profile.slice';
import {selectListRecord} from '../records.selectors';
import type {RootState} from '../store';

/** The scans of every marketplace, newest first. */
export const selectAllScans = createSelector(
  (state: RootState) => state.scans.history,
  history => orderBy(Object.values(history), ['scannedAt'], ['desc']),
);

/** The scans of the current marketplace and all codes not yet looked up, newest first. */
export const selectScans = createSelector(
  [selectAllScans, (state: RootState) => selectSellerLink(state).marketplaceId],
  (scans, marketplaceId) =>
    scans.filter(
      scan => scan.marketplaceId === marketplaceId || scan.asins === null,
    ),
);

export function selectScan(state: RootState, scanId: string): Scan | undefined {
  return state.scans.history[scanId];
}

/** Returns today's newest scan of `asin` on the trip `tripId`. */
export function selectTodaysScan(
  state: RootState,
  asin: string,
  tripId: string | null,
): Scan | undefined {
  return selectScans(state).find(
    scan => getScanAsin(scan) === asin && isCurrentScan(scan, tripId),
  );
}

/** Returns the catalog data of the chosen or only listing of `scan`. */
export function selectScanProduct(
  state: RootState,
  scan: Scan,
): Product | undefined {
  const asin = getScanAsin(scan);
  return asin === null
    ? undefined
    : state.products.records[buildProductId(scan.marketplaceId, asin)]?.catalog
        ?.value;
}

/** Returns the failure that has paused the lookup queue, or null while it runs. */
export function selectLookupError(state: RootState): unknown {
  return state.scans.lookupError;
}

/** The purchases that are not items yet, least recently edited first. */
export const selectPendingPurchases = createSelector(
  (state: RootState) => state.scans.pendingPurchases,
  purchases =>
    sortBy(Object.values(purchases), [purchase => purchase.stamp.updatedAt]),
);

export const selectPendingPurchasesByScan = createSelector(
  selectPendingPurchases,
  (purchases): Partial<Record<string, PendingPurchase[]>> =>
    groupBy(purchases, purchase => purchase.scanId),
);

/** The scans that are not looked up yet or hold a pending purchase, newest first. */
export const selectPendingScans = createSelector(
  [selectAllScans, selectPendingPurchasesByScan],
  (scans, purchasesByScan) =>
    scans.filter(scan => scan.asins === null || scan.id in purchasesByScan),
);

/** The ids of the products that a scan, and so any pending purchase, refers to. */
export function selectScannedProductIds(state: RootState): string[] {
  return selectAllScans(state).flatMap(listProductIds);
}

/** Returns the currency of the list of `purchase`, which a change of marketplace does not alter. */
export function selectPurchaseCurrency(
  state: RootState,
  purchase: PendingPurchase | undefined,
): Currency {
  const list = purchase && selectListRecord(state, purchase.listId);
  return list?.currency ?? selectCurrency(state);
}
