import type {Scan} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {
  type ScanResult,
  selectScanResult,
} from '../../store/products/verdicts.selectors';
import {useCurrentTime} from '../useCurrentTime';

/** Evaluates `scan` with the age of its figures judged as of now. It makes no request. */
export function useCurrentScanResult(scan: Scan): ScanResult {
  const asOf = useCurrentTime();
  return useAppSelector(state => selectScanResult(state, scan, asOf));
}
