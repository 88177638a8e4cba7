import {usePlatform} from '../../context/platform.context';
import {useChangeEffect} from '../../hooks/useChangeEffect';
import type {Scan} from '../../models/scans/scan';
import {
  isUnsellable,
  isWorthBuying,
  type Verdict,
} from '../../models/verdict/verdict';
import type {HapticType} from '../../platform/platform';
import {useAppSelector} from '../../store/hooks';
import {selectScanResult} from '../../store/products/verdicts.selectors';

/** Plays each new scan's final verdict, so that the user need not look at the screen. */
export function useVerdictHaptic(
  latestScan: Scan | undefined,
  isEnabled: boolean,
): void {
  const {triggerHaptic} = usePlatform();
  const result = useAppSelector(
    state => latestScan && selectScanResult(state, latestScan),
  );

  useChangeEffect(result?.isFinal && result.scan.scannedAt, () => {
    if (result?.isFinal && isEnabled) {
      triggerHaptic(getHaptic(result.verdict));
    }
  });
}

function getHaptic(verdict: Verdict | null): HapticType {
  if (verdict === null || verdict.status === 'skip') {
    return verdict && isUnsellable(verdict) ? 'error' : 'warning';
  }
  return isWorthBuying(verdict) ? 'success' : 'light';
}
