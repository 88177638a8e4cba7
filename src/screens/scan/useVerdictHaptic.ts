import {usePlatform} from '../../context/platform.context';
import {useCatalog} from '../../hooks/useCatalog';
import {useChangeEffect} from '../../hooks/useChangeEffect';
import {getOnlyMatch, type ScanRecord} from '../../models/scans/scan';
import {evaluateScan, type ScanVerdict} from '../../models/verdict/scanVerdict';
import type {HapticType} from '../../platform/platform';
import {useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';

const VERDICT_HAPTICS: Record<ScanVerdict, HapticType> = {
  candidate: 'success',
  skip: 'warning',
  restricted: 'error',
};

/** Plays each new scan's verdict, so that the user need not look at the screen. */
export function useVerdictHaptic(
  latestScan: ScanRecord | undefined,
  isEnabled: boolean,
): void {
  const {triggerHaptic} = usePlatform();
  const {queries, queryClient} = useCatalog();
  const parameters = useAppSelector(selectParameters);

  function getHaptic(scan: ScanRecord): HapticType {
    const product = getOnlyMatch(scan.products);
    if (!product) {
      // Several matches have no verdict, and must not feel like "Skip".
      return scan.products.length === 0 ? 'warning' : 'light';
    }
    const detailKey = queries.getDetailQuery(
      product.asin,
      scan.condition,
    ).queryKey;
    const restrictionKey = queries.getRestrictionQuery(
      product.asin,
      scan.condition,
    ).queryKey;
    const parts = {
      product,
      detail: queryClient.getQueryData(detailKey),
      restriction: queryClient.getQueryData(restrictionKey),
    };
    return VERDICT_HAPTICS[evaluateScan(scan, parts, parameters).verdict];
  }

  useChangeEffect(latestScan?.scannedAt, () => {
    if (latestScan && isEnabled) {
      triggerHaptic(getHaptic(latestScan));
    }
  });
}
