import type {Trip} from '../models/scans/trip';
import {useAppSelector} from '../store/hooks';
import type {ScanContext} from '../store/scans/scans.thunks';
import {
  selectCurrentTrip,
  selectScanContext,
} from '../store/trips/trips.selectors';
import {useToday} from './useToday';

/** Returns the trip in progress, and renders again when it ends at midnight. */
export function useCurrentTrip(): Trip | null {
  const today = useToday();
  return useAppSelector(state => selectCurrentTrip(state, today));
}

/** Returns what a new scan copies from the trip. The reference is stable. */
export function useScanContext(): ScanContext {
  const today = useToday();
  return useAppSelector(state => selectScanContext(state, today));
}
