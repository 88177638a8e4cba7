import {mapValues} from 'es-toolkit';

import {ACTION_LABELS} from '../../../components/product/fixedReasonText';
import {ProductImage} from '../../../components/product/ProductImage';
import {useScanNavigation} from '../../../components/product/useScanNavigation';
import {VerdictBanner} from '../../../components/product/VerdictBanner';
import type {VerdictActionHandlers} from '../../../components/product/VerdictReasons';
import {
  describeMaxPriceBasis,
  formatVerdictAmount,
  getVerdictAppearance,
} from '../../../components/product/verdictText';
import {OwnershipCaption} from '../../../components/sales/OwnershipCaption';
import {AppText} from '../../../components/ui/AppText';
import {ListRow} from '../../../components/ui/ListRow';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useShowError} from '../../../hooks/useShowError';
import {getScanAsin, type Scan} from '../../../models/scans/scan';
import {
  getRecommendedMaxPrice,
  type Verdict,
} from '../../../models/verdict/verdict';
import {useAppDispatch} from '../../../store/hooks';
import {checkScansAgain} from '../../../store/scans/scans.thunks';
import {formatTimestamp} from '../../../utils/calendarDate';
import {joinDetails} from '../../../utils/text';
import {useIsLookupPaused} from '../useIsLookupPaused';
import {ListingMetrics} from './ListingMetrics';

export const IMAGE_SIZE = 48;

interface ListingSummaryProps {
  scan: Scan;
  verdict: Verdict;
  onLinkSeller: () => void;
}

/**
 * The top of the card for a code with a verdict: the verdict, the product and its
 * figures. While the keyboard is open it collapses, so that the profit stays
 * visible and changing reasons do not move the fields.
 */
export function ListingSummary({
  scan,
  verdict,
  onLinkSeller,
}: ListingSummaryProps) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const {openScan} = useScanNavigation();
  const isCollapsed = useIsKeyboardVisible();
  const {product, price} = verdict.listing;
  const actionHandlers: VerdictActionHandlers = {
    ...mapValues(
      ACTION_LABELS,
      (_label, action) => () => openScan(scan, action),
    ),
    // No Retry for a code with several listings: the check queue skips it until
    // the user chooses one.
    retry:
      getScanAsin(scan) === null
        ? undefined
        : () => dispatch(checkScansAgain([scan.id])).catch(showError),
    link: onLinkSeller,
    relink: onLinkSeller,
  };
  useAnnouncement(
    verdict.isFinal
      ? `${getVerdictAppearance(verdict).label}. ${product.title}`
      : undefined,
  );

  return (
    <>
      <VerdictBanner
        verdict={verdict}
        actionHandlers={actionHandlers}
        isCollapsed={isCollapsed}
      />
      <ListRow
        leading={<ProductImage url={product.imageUrl} size={IMAGE_SIZE} />}
        title={product.title}
        maxTitleLines={isCollapsed ? 1 : 2}
        detail={
          <>
            <MaxPrice verdict={verdict} />
            {!isCollapsed && <OwnershipCaption asin={product.asin} />}
            {!isCollapsed && price.status === 'known' && (
              <PriceAge fetchedAt={price.fetchedAt} />
            )}
          </>
        }
        onPress={() => openScan(scan)}
      />
      {!isCollapsed && <ListingMetrics listing={verdict.listing} />}
    </>
  );
}

/** Shows "Pay up to" once there is a cost, since the banner then shows the profit. */
function MaxPrice({verdict}: {verdict: Verdict}) {
  const {profit} = verdict.evaluation;
  const maxPrice = getRecommendedMaxPrice(verdict);
  if (profit === null || maxPrice === null) {
    return null;
  }
  return (
    <AppText variant="caption" color="textMuted" isFitted>
      {joinDetails([
        `Pay up to ${formatVerdictAmount(maxPrice, verdict)}`,
        describeMaxPriceBasis(verdict),
      ])}
    </AppText>
  );
}

/** Says when the saved figures were fetched, while they cannot be refreshed. */
function PriceAge({fetchedAt}: {fetchedAt: string}) {
  const isOnline = useIsOnline();
  if (!useIsLookupPaused()) {
    return null;
  }
  return (
    <AppText variant="footnoteStrong" color="warning">
      {`${isOnline ? 'Saved figures' : 'Shown offline'}, from ${formatTimestamp(fetchedAt)}`}
    </AppText>
  );
}
