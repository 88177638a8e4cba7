import {useQuery} from '@tanstack/react-query';

import {Notice} from '../../../components/ui/feedback/Notice';
import {useCatalog} from '../../../hooks/useCatalog';
import {formatMoney} from '../../../models/pricing/money';
import {calculatePriceSpikePercent} from '../../../models/verdict/marketSignals';
import {hasErrorCode} from '../../../services/api/apiError';
import type {Product, ProductDetail} from '../../../types/api';
import {formatPercent} from '../../../utils/number';

interface EligibilityAlertProps {
  asin: string;
  isFailureHidden: boolean;
}

export function EligibilityAlert({
  asin,
  isFailureHidden,
}: EligibilityAlertProps) {
  const {queries} = useCatalog();
  const {
    data: eligibility,
    error,
    refetch,
  } = useQuery(queries.getEligibilityQuery(asin));

  if (eligibility?.isEligible === false) {
    return (
      <Notice
        tone="danger"
        icon="ban"
        text={["FBA won't accept this item.", ...eligibility.reasons].join(' ')}
      />
    );
  }
  if (
    !eligibility &&
    error &&
    !isFailureHidden &&
    !hasErrorCode(error, 'offline')
  ) {
    return (
      <Notice
        tone="neutral"
        text="Couldn't check that FBA accepts it."
        action={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  return null;
}

interface MarketAlertsProps {
  product: Product;
  detail: ProductDetail | undefined;
}

export function MarketAlerts({product, detail}: MarketAlertsProps) {
  const {queries} = useCatalog();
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
