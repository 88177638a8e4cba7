import {StyleSheet} from 'react-native';

import {ColumnMetric} from '../../../components/ui/Metric';
import {Row} from '../../../components/ui/Row';
import {formatMoney} from '../../../models/pricing/money';
import type {ListingData} from '../../../models/product/listingData';
import {getKnownValue} from '../../../models/product/remoteData';
import {spacing} from '../../../theme/layout';
import {formatNumber, formatShortRank} from '../../../utils/number';

/** A longer figure makes all four smaller, to fit a small phone's width. */
const MAX_FULL_SIZE_LENGTH = 7;

const LOADING_METRICS = ['Rank', 'Approx. sales', 'Buy box', 'Offers'].map(
  label => ({
    label,
    value: undefined,
  }),
);

/** The rank, monthly sales, price and offer count. A null `listing` shows placeholders. */
export function ListingMetrics({listing}: {listing: ListingData | null}) {
  const metrics = listing ? listMetrics(listing) : LOADING_METRICS;
  const isCompact = metrics.some(
    ({value = ''}) => value.length > MAX_FULL_SIZE_LENGTH,
  );
  return (
    <Row align="flex-start" style={styles.row}>
      {metrics.map(metric => (
        <ColumnMetric key={metric.label} isCompact={isCompact} {...metric} />
      ))}
    </Row>
  );
}

function listMetrics(listing: ListingData) {
  const {currentRank, salesEstimate, isRankShared, currency} = listing.product;
  const price = getKnownValue(listing.price);
  const offerCount = price?.offerCount ?? null;
  return [
    {
      label: 'Rank',
      value: currentRank === null ? '—' : formatShortRank(currentRank),
    },
    {
      label: 'Approx. sales',
      value: salesEstimate === null ? '—' : formatNumber(salesEstimate),
      caption: isRankShared ? 'all variations' : undefined,
    },
    {
      label: price?.source === 'lowest' ? 'Lowest' : 'Buy box',
      value:
        listing.price.status === 'loading'
          ? undefined
          : formatMoney(price?.amount ?? null, currency),
    },
    {
      label: 'Offers',
      value: offerCount === null ? '—' : formatNumber(offerCount),
    },
  ];
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.card},
});
