import {createSelector} from '@reduxjs/toolkit';
import {orderBy} from 'es-toolkit';

import {
  buildScanId,
  type PendingPurchase,
  type ScanRecord,
} from '../models/scans/scan';
import type {Currency} from '../types/api';
import {selectCurrency, selectSellerLink} from './profile.slice';
import {selectListRecord} from './records.selectors';
import type {RootState} from './store';

/** The scans of every marketplace, newest first. */
export const selectAllScans = createSelector(
  (state: RootState) => state.scans.history,
  history => sortByScanTime(history),
);

/** The scans of the current marketplace, newest first. */
export const selectScanHistory = createSelector(
  [selectAllScans, (state: RootState) => selectSellerLink(state).marketplaceId],
  (scans, marketplaceId) =>
    scans.filter(scan => scan.marketplaceId === marketplaceId),
);

export function selectProductScan(
  state: RootState,
  asin: string,
): ScanRecord | undefined {
  const {marketplaceId} = selectSellerLink(state);
  return state.scans.history[buildScanId(marketplaceId, asin)];
}

/** Newest first. */
export const selectPendingLookups = createSelector(
  (state: RootState) => state.scans.pendingLookups,
  lookups => sortByScanTime(lookups),
);

/** A recorded purchase keeps its list's currency when the marketplace changes. */
export function selectPurchaseCurrency(
  state: RootState,
  purchase: PendingPurchase | null,
): Currency {
  const list = purchase && selectListRecord(state, purchase.listId);
  return list?.currency ?? selectCurrency(state);
}

function sortByScanTime<Scan extends {scannedAt: string}>(
  scansById: Record<string, Scan>,
): Scan[] {
  return orderBy(Object.values(scansById), ['scannedAt'], ['desc']);
}
