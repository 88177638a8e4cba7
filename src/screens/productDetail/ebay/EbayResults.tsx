import {StyleSheet, View} from 'react-native';

import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Metric, MetricRow} from '../../../components/ui/Metric';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {formatMoney} from '../../../models/pricing/money';
import {spacing} from '../../../theme/layout';
import type {EbaySummary} from '../../../types/api';
import {EbayListingPlaceholder, EbayListingRow} from './EbayListingRow';
import {describeCoverage, formatCheapestTitle} from './ebayText';

const PLACEHOLDER_ROW_COUNT = 5;

interface EbayResultsProps {
  summary: EbaySummary;
  onOpenLink: (url: string) => void;
}

export function EbayResults({summary, onOpenLink}: EbayResultsProps) {
  const {cheapestListings, currency, matchType} = summary;
  if (cheapestListings.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No listings on eBay"
        text="We found none in this condition. Sold listings show what it went for before."
      />
    );
  }
  return (
    <>
      <OfflineNotice detail="Prices may have changed." />
      {matchType === 'title' && (
        <Notice
          tone="warning"
          text="Matched by title, so check each listing."
        />
      )}
      <PriceRange summary={summary} />
      <SectionTitle title={formatCheapestTitle(cheapestListings.length)} />
      {cheapestListings.map(listing => (
        <EbayListingRow
          key={listing.id}
          listing={listing}
          currency={currency}
          onPress={() => onOpenLink(listing.url)}
        />
      ))}
    </>
  );
}

export function EbayResultsPlaceholder() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Searching eBay"
      style={styles.placeholder}>
      <PriceRange summary={undefined} />
      <SectionTitle title={formatCheapestTitle(PLACEHOLDER_ROW_COUNT)} />
      {Array.from({length: PLACEHOLDER_ROW_COUNT}, (_, index) => (
        <EbayListingPlaceholder key={index} />
      ))}
    </View>
  );
}

/** `summary` is undefined while loading. */
function PriceRange({summary}: {summary: EbaySummary | undefined}) {
  function formatPrice(field: 'lowPrice' | 'medianPrice' | 'highPrice') {
    return summary && formatMoney(summary[field], summary.currency);
  }

  return (
    <Card isInset style={styles.priceRange}>
      <MetricRow>
        <Metric label="Low" value={formatPrice('lowPrice')} />
        <Metric label="Median" value={formatPrice('medianPrice')} />
        <Metric label="High" value={formatPrice('highPrice')} />
      </MetricRow>
      <AppText variant="footnote" color="textMuted">
        {summary ? describeCoverage(summary) : 'Searching eBay…'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: {gap: spacing.gap},
  priceRange: {gap: spacing.tiny},
});
