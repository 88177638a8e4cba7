import {difference} from 'es-toolkit';
import {useEffect} from 'react';

import {useSavePreferences} from '../../../hooks/useSavePreferences';
import type {Scan} from '../../../models/scans/scan';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';
import {
  selectPendingPurchasesByScan,
  selectPendingScans,
  selectScans,
} from '../../../store/scans/scans.selectors';
import {useIsLookupPaused} from '../useIsLookupPaused';

const MAX_RECENT_SCANS = 10;

/**
 * Divides the scans between the Scan tab's two sections, and records which ones
 * had to wait. A lookup that is merely in flight counts as a recent scan, so
 * that the pending section does not appear and vanish with each code.
 */
export function useScanSections(cardScan: Scan | undefined) {
  const savePreferences = useSavePreferences();
  const {deferredScanIds} = useAppSelector(selectPreferences);
  const scans = useAppSelector(selectScans);
  const purchasesByScan = useAppSelector(selectPendingPurchasesByScan);
  const waitingScanIds = useIsLookupPaused()
    ? scans.filter(scan => scan.stage === 'lookup').map(scan => scan.id)
    : [];
  const allDeferredIds = new Set([...deferredScanIds, ...waitingScanIds]);

  useEffect(() => {
    if (allDeferredIds.size > deferredScanIds.length) {
      savePreferences({deferredScanIds: [...allDeferredIds]});
    }
  });

  const pendingScans = useAppSelector(selectPendingScans).filter(
    ({id}) => id in purchasesByScan || allDeferredIds.has(id),
  );
  const recentScans = difference(scans, pendingScans)
    .filter(scan => scan !== cardScan)
    .slice(0, MAX_RECENT_SCANS);
  return {pendingScans, recentScans};
}
