import {useQuery} from '@tanstack/react-query';

import type {PriceDetail} from '../../../components/product/ProductMetrics';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useCatalog} from '../../../hooks/useCatalog';
import {formatMoney} from '../../../models/pricing/money';
import type {ListingData} from '../../../models/product/listingData';
import {getKnownValue, hasFailed} from '../../../models/product/remoteData';
import {calculatePriceSpikePercent} from '../../../models/verdict/marketSignals';
import type {Product} from '../../../types/api';
import {formatPercent} from '../../../utils/number';

export function EligibilityAlert({
  listing,
  onRetry,
}: {
  listing: ListingData;
  onRetry?: () => void;
}) {
  const eligibility = getKnownValue(listing.eligibility);

  if (eligibility?.isEligible === false) {
    return (
      <Notice
        tone="danger"
        icon="ban"
        text={["FBA won't accept this item.", ...eligibility.reasons].join(' ')}
      />
    );
  }
  if (onRetry && hasFailed(listing.eligibility)) {
    return (
      <Notice
        tone="neutral"
        text="Couldn't check that FBA accepts it."
        action={{label: 'Retry', onPress: onRetry}}
      />
    );
  }
  return null;
}

interface MarketAlertsProps {
  product: Product;
  detail: PriceDetail | undefined;
}

export function MarketAlerts({product, detail}: MarketAlertsProps) {
  const queries = useCatalog();
  const {data: history} = useQuery(queries.getRankHistoryQuery(product.asin));
  // The history holds New prices, which say nothing of a used one.
  const newPrice = detail?.condition === 'new' ? detail.price : null;
  const spikePercent =
    newPrice !== null &&
    history &&
    calculatePriceSpikePercent(newPrice, history);

  return (
    <>
      {spikePercent && (
        <Notice
          tone="warning"
          icon="trending-up"
          text={`The price is ${formatPercent(spikePercent)} above its ${formatMoney(history.averagePrice, product.currency)} average and may fall back.`}
        />
      )}
      {product.isRankShared && (
        <Notice
          tone="warning"
          icon="git-branch-outline"
          text="The rank and sales are shared by all variations. This one may sell less."
        />
      )}
    </>
  );
}
