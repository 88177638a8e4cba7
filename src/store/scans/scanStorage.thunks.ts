import {keyBy, pick} from 'es-toolkit';

import {listProductIds, type Scan} from '../../models/scans/scan';
import {isToday} from '../../utils/calendarDate';
import type {AppThunk, RootState} from '../store';
import {
  selectAllScans,
  selectPendingScans,
  selectScan,
} from './scans.selectors';
import {scansRemoved, scansSaved} from './scans.slice';

export const MAX_SCAN_HISTORY_LENGTH = 500;

/** Changes the scans `scanIds` that still exist. `getChanges` receives each one's latest value. */
export function updateScans(
  scanIds: string[],
  getChanges: (scan: Scan) => Partial<Scan>,
): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(() => {
      const scans = scanIds
        .flatMap(scanId => selectScan(getState(), scanId) ?? [])
        .map(scan => ({...scan, ...getChanges(scan)}));
      return dispatch(writeScans(scans));
    });
}

/**
 * Stores `scans` with their products in one write, so that no stored scan lacks
 * its product, and evicts the oldest scans. Call it inside `runExclusive`.
 */
export function writeScans(scans: Scan[]): AppThunk {
  return async (dispatch, getState, {storage}) => {
    await storage.writeCollections({
      products: pick(
        getState().products.records,
        scans.flatMap(listProductIds),
      ),
      scans: keyBy(scans, scan => scan.id),
    });
    dispatch(scansSaved(scans));

    const evictedIds = listEvictableScans(getState()).map(scan => scan.id);
    await storage.removeValues('scans', evictedIds);
    dispatch(scansRemoved(evictedIds));
  };
}

/** Lists the scans past the history's length, except pending ones and today's results. */
function listEvictableScans(state: RootState): Scan[] {
  const pendingScans = new Set(selectPendingScans(state));
  return selectAllScans(state)
    .slice(MAX_SCAN_HISTORY_LENGTH)
    .filter(scan => !pendingScans.has(scan) && !isToday(scan.checkedAt));
}
