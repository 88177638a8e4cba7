import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppSelector} from '../../store/hooks';
import {selectLookupError} from '../../store/scans/scans.selectors';

/** Returns whether lookups have to wait, because the phone is offline or the last one failed. */
export function useIsLookupPaused(): boolean {
  const hasFailed = useAppSelector(selectLookupError) !== null;
  return !useIsOnline() || hasFailed;
}
