import {StyleSheet, View} from 'react-native';

import {Metric} from '../../../components/ui/Metric';
import {Row} from '../../../components/ui/Row';
import {formatMoney} from '../../../models/pricing/money';
import type {ListingData} from '../../../models/product/listingData';
import {getKnownValue} from '../../../models/product/remoteData';
import {spacing} from '../../../theme/layout';
import {formatNumber, formatRank} from '../../../utils/number';

const LOADING_METRICS = ['Rank', 'Approx. sales', 'Buy box'].map(label => ({
  label,
  value: undefined,
}));

/** The rank, monthly sales, price and offer count. A null `listing` shows placeholders. */
export function ListingMetrics({listing}: {listing: ListingData | null}) {
  const metrics = listing ? listMetrics(listing) : LOADING_METRICS;
  return (
    <Row align="flex-start" style={styles.row}>
      {metrics.map(metric => (
        <View key={metric.label}>
          <Metric {...metric} />
        </View>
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
      value: currentRank === null ? '—' : formatRank(currentRank),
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
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.gap,
  },
});
