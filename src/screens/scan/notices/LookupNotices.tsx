import {RateLimitHint} from '../../../components/product/RateLimitHint';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {Notice} from '../../../components/ui/feedback/Notice';
import {listScanAsins, type Scan} from '../../../models/scans/scan';
import {hasErrorCode} from '../../../services/api/apiError';
import {getErrorMessage} from '../../../services/api/errorMessage';
import {useAppSelector} from '../../../store/hooks';
import {selectProductState} from '../../../store/products/products.selectors';
import {selectSellerLink} from '../../../store/profile.slice';
import {selectLookupError} from '../../../store/scans/scans.selectors';
import type {RootState} from '../../../store/store';

interface LookupNoticesProps {
  cardScan: Scan | undefined;
  onRetry: () => void;
  onLinkSeller: () => void;
}

/** Shows what keeps lookups from completing: no network, a failure, or an expired link. */
export function LookupNotices({
  cardScan,
  onRetry,
  onLinkSeller,
}: LookupNoticesProps) {
  const {status: linkStatus} = useAppSelector(selectSellerLink);
  const error = useAppSelector(selectLookupError);
  const partError = useAppSelector(
    state => cardScan && selectPartError(state, cardScan),
  );

  return (
    <>
      <OfflineNotice detail="Scans are saved for later." />
      {error !== null && !hasErrorCode(error, 'offline') && (
        <Notice
          tone="warning"
          text={getErrorMessage(error)}
          action={{label: 'Retry', onPress: onRetry}}
        />
      )}
      {linkStatus === 'expired' ? (
        <Notice
          tone="warning"
          icon="link-outline"
          text="Your Amazon link expired, so restrictions aren't checked."
          action={{label: 'Relink Amazon', onPress: onLinkSeller}}
        />
      ) : (
        <RateLimitHint error={error ?? partError} onLink={onLinkSeller} />
      )}
    </>
  );
}

/** Returns the error of a failed request for a part of the scan's listings, such as a price. */
function selectPartError(state: RootState, scan: Scan) {
  return listScanAsins(scan)
    .flatMap(asin => Object.values(selectProductState(state, asin).requests))
    .find(request => request?.status === 'failed')?.error;
}
