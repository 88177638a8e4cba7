import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';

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

/**
 * Returns the scans of the "Pending lookups" section, and records which ones
 * had to wait. A lookup that is merely in flight counts as a recent scan, so
 * that the section does not appear and vanish with each code.
 */
export function usePendingScans(): Scan[] {
  const savePreferences = useSavePreferences();
  const {deferredScanIds} = useAppSelector(selectPreferences);
  const purchasesByScan = useAppSelector(selectPendingPurchasesByScan);
  const isLookupPaused = useIsLookupPaused();
  const waitingScanIds = useAppSelector(
    state =>
      selectScans(state)
        .filter(scan => isLookupPaused && scan.stage === 'lookup')
        .map(scan => scan.id),
    shallowEqual,
  );
  const allDeferredIds = new Set([...deferredScanIds, ...waitingScanIds]);

  useEffect(() => {
    if (allDeferredIds.size > deferredScanIds.length) {
      savePreferences({deferredScanIds: [...allDeferredIds]});
    }
  });

  return useAppSelector(
    state =>
      selectPendingScans(state).filter(
        ({id}) => id in purchasesByScan || allDeferredIds.has(id),
      ),
    shallowEqual,
  );
}
