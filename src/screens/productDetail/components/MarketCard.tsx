import {describePriceCondition} from '../../../components/product/verdictText';
import {Card} from '../../../components/ui/Card';
import {Metric, MetricRow} from '../../../components/ui/Metric';
import {formatMoney} from '../../../models/pricing/money';
import {isOverMaxRank} from '../../../models/pricing/thresholds';
import {MIN_HISTORY_DAYS} from '../../../models/product/history';
import {getKnownValue, isKnownAbsent} from '../../../models/product/remoteData';
import {calculateSalesRange} from '../../../models/product/salesRange';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Product} from '../../../types/api';
import {
  formatCount,
  formatNumber,
  formatRank,
  formatShortRank,
} from '../../../utils/number';
import {formatOfferCounts} from '../offers/offerText';

/** A higher rank gets a smaller font, to fit a third of a small phone's width. */
const MAX_FULL_SIZE_RANK = 99_999;

/** A listing's rank, sales estimate and price. */
export function MarketCard({verdict}: {verdict: Verdict}) {
  return (
    <Card>
      <MetricRow>
        <RankMetric verdict={verdict} />
        <SalesMetric product={verdict.listing.product} />
        <PriceMetric verdict={verdict} />
      </MetricRow>
    </Card>
  );
}

function RankMetric({verdict}: {verdict: Verdict}) {
  const {product, history} = verdict.listing;
  const averageText =
    history && history.rankDayCount >= MIN_HISTORY_DAYS
      ? `${history.rankDayCount}-day ${formatShortRank(history.averageRank)}`
      : undefined;

  if (product.currentRank === null) {
    return (
      <Metric label="Rank" value="—" caption="No rank" note={averageText} />
    );
  }
  const value = formatRank(product.currentRank);
  const isCompact = product.currentRank > MAX_FULL_SIZE_RANK;
  if (isOverMaxRank(product, verdict.parameters)) {
    return (
      <Metric
        label="Rank"
        value={value}
        isCompact={isCompact}
        icon="flag"
        color="danger"
        caption="Over your max"
        note={averageText}
      />
    );
  }
  return (
    <Metric
      label="Rank"
      value={value}
      isCompact={isCompact}
      caption={averageText ?? 'Current'}
    />
  );
}

function SalesMetric({product}: {product: Product}) {
  if (product.salesEstimate === null) {
    return <Metric label="30-day sales" value="—" caption="No estimate" />;
  }
  return (
    <Metric
      label="30-day sales"
      value={formatNumber(product.salesEstimate)}
      caption={describeSalesRange(product)}
      note={product.isRankShared ? 'all variations' : undefined}
    />
  );
}

/** For example "approx. 210–430" or "approx. 0.7k–1.5k". */
function describeSalesRange(product: Product): string {
  const range = calculateSalesRange(product);
  if (range === null || range.low === range.high) {
    return 'approx.';
  }
  const bounds = [range.low, range.high].map(bound =>
    range.high < 1000 ? bound : `${Number((bound / 1000).toFixed(1))}k`,
  );
  return `approx. ${bounds.join('–')}`;
}

function PriceMetric({verdict}: {verdict: Verdict}) {
  const {listing} = verdict;
  if (listing.price.status === 'loading') {
    return <Metric label="Buy box" value={undefined} caption="Checking…" />;
  }
  const price = getKnownValue(listing.price);
  const otherGradeText = describePriceCondition(verdict);
  return (
    <Metric
      label={price?.source === 'lowest' ? 'Lowest' : 'Buy box'}
      value={formatMoney(price?.amount ?? null, listing.product.currency)}
      caption={otherGradeText ?? describeOffers(verdict)}
      captionColor={otherGradeText === null ? undefined : 'warning'}
    />
  );
}

function describeOffers({listing, inputs}: Verdict): string | undefined {
  if (listing.price.status !== 'known') {
    return 'Not loaded';
  }
  if (isKnownAbsent(listing.price)) {
    return inputs.condition === 'new' ? 'No new offers' : 'No used offers';
  }
  if (listing.offers.status === 'known') {
    return formatOfferCounts(listing.offers.value);
  }
  const offerCount = listing.price.value?.offerCount;
  return offerCount ? formatCount(offerCount, 'offer') : undefined;
}
