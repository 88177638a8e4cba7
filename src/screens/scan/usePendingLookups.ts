import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppSelector} from '../../store/hooks';
import {selectPendingLookups} from '../../store/scans.selectors';

/** The queue counts as stalled once its oldest lookup has waited this long. */
const STALL_TIMEOUT_MS = 8000;

/**
 * During a continuous scan, lookups that are about to finish are only counted,
 * so that rows do not appear and vanish under the result card.
 */
export function usePendingLookups(isContinuousScanEnabled: boolean) {
  const lookups = useAppSelector(selectPendingLookups);
  const hasFailed = useAppSelector(
    state => state.scans.lookupErrorMessage !== null,
  );
  const oldestLookup = lookups.filter(({matches}) => matches === null).at(-1);
  const isStalled =
    useDebouncedValue(oldestLookup, STALL_TIMEOUT_MS) === oldestLookup;
  const isQueueRunning = useIsOnline() && !hasFailed && !isStalled;
  const listedLookups =
    isContinuousScanEnabled && isQueueRunning
      ? lookups.filter(lookup => lookup.purchase !== null)
      : lookups;
  return {listedLookups, runningCount: lookups.length - listedLookups.length};
}
