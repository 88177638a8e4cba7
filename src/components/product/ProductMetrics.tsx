import {formatMoney} from '../../models/pricing/money';
import {isOverMaxRank} from '../../models/pricing/thresholds';
import {CONDITION_LABELS} from '../../models/product/condition';
import {useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import type {Product, ProductDetail} from '../../types/api';
import {formatNumber, formatRank} from '../../utils/number';
import {Metric, MetricRow} from '../ui/Metric';

export type PriceDetail = Pick<
  ProductDetail,
  | 'condition'
  | 'price'
  | 'priceSource'
  | 'offerSummary'
  | 'fetchedAt'
  | 'salesEstimate'
>;

interface ProductMetricsProps {
  product: Product;
  /** Undefined until the offers are known. */
  detail: PriceDetail | undefined;
  isLoadingDetail?: boolean;
  rankCaption?: string;
}

/** A listing's rank, sales estimate and price. */
export function ProductMetrics({
  product,
  detail,
  isLoadingDetail,
  rankCaption,
}: ProductMetricsProps) {
  const parameters = useAppSelector(selectParameters);
  const {currentRank, salesEstimate, currency} = product;
  const isFlagged = isOverMaxRank(product, parameters);
  const defaultRankCaption = currentRank === null ? 'No rank' : 'Current';
  const isPriceAwaited = isLoadingDetail && !detail;

  return (
    <MetricRow>
      <Metric
        label="Rank"
        value={currentRank === null ? '—' : formatRank(currentRank)}
        icon={isFlagged ? 'flag' : undefined}
        color={isFlagged ? 'danger' : undefined}
        caption={
          isFlagged ? 'Over your max' : (rankCaption ?? defaultRankCaption)
        }
        note={isFlagged ? rankCaption : undefined}
      />
      <Metric
        label="30-day sales"
        value={salesEstimate === null ? '—' : formatNumber(salesEstimate)}
        caption={salesEstimate === null ? 'No estimate' : 'approx.'}
      />
      <Metric
        label={detail?.priceSource === 'lowest' ? 'Lowest' : 'Buy box'}
        value={
          isPriceAwaited
            ? undefined
            : formatMoney(detail?.price ?? null, currency)
        }
        caption={isLoadingDetail ? 'Checking…' : getPriceCaption(detail)}
        captionColor={
          detail?.offerSummary?.isSoldByAmazon ? 'warning' : undefined
        }
      />
    </MetricRow>
  );
}

function getPriceCaption(detail: PriceDetail | undefined): string {
  if (!detail) {
    return 'Not loaded';
  }
  if (detail.price === null) {
    return detail.condition === 'new' ? 'No new offers' : 'No used offers';
  }
  if (detail.offerSummary?.isSoldByAmazon) {
    return 'Amazon sells';
  }
  if (detail.condition === 'new' && detail.priceSource === 'lowest') {
    return 'No buy box';
  }
  return CONDITION_LABELS[detail.condition];
}
