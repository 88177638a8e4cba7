import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppSelector} from '../../store/hooks';
import {
  selectLookupError,
  selectPendingPurchasesByScan,
  selectPendingScans,
} from '../../store/scans/scans.selectors';

/** The queue counts as stalled once its oldest lookup has waited this long. */
const STALL_TIMEOUT_MS = 8000;

/**
 * During a continuous scan, lookups that are about to finish are only counted,
 * so that rows do not appear and vanish under the result card.
 */
export function usePendingLookups(isContinuousScanEnabled: boolean) {
  const lookups = useAppSelector(selectPendingScans);
  const purchasesByScan = useAppSelector(selectPendingPurchasesByScan);
  const hasFailed = useAppSelector(selectLookupError) !== null;
  const oldestId = lookups.filter(({asins}) => asins === null).at(-1)?.id;
  const isStalled = useDebouncedValue(oldestId, STALL_TIMEOUT_MS) === oldestId;
  const isQueueRunning = useIsOnline() && !hasFailed && !isStalled;
  const listedLookups =
    isContinuousScanEnabled && isQueueRunning
      ? lookups.filter(({id}) => id in purchasesByScan)
      : lookups;
  return {listedLookups, runningCount: lookups.length - listedLookups.length};
}
