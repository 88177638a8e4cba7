import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import {AppText} from '../../../components/ui/AppText';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {CardRow, GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import {TextButton} from '../../../components/ui/TextButton';
import {isLoading} from '../../../models/product/remoteData';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Offer, OfferSummary} from '../../../types/api';
import {OfferRow} from './OfferRow';
import {describeOfferCoverage, formatOfferCounts} from './offerText';

const COLLAPSED_OFFER_COUNT = 3;

const FILTER_OPTIONS = [
  {value: false, label: 'All'},
  {value: true, label: 'FBA'},
];

interface OffersCardProps {
  verdict: Verdict;
  onSelect: (offer: Offer) => void;
}

/** Other sellers' offers, each with the user's profit at its price. */
export function OffersCard({
  verdict,
  onSelect,
  onRetry,
}: OffersCardProps & {onRetry: () => void}) {
  const {offers} = verdict.listing;
  if (offers.status === 'known') {
    return (
      <OffersTable
        summary={offers.value}
        verdict={verdict}
        onSelect={onSelect}
      />
    );
  }
  if (isLoading(offers)) {
    return <PlaceholderRows rowCount={COLLAPSED_OFFER_COUNT} imageSize={32} />;
  }
  return (
    <GroupedCard>
      <ListRow
        icon="people-outline"
        tone="neutral"
        title="Offers"
        subtitle="Not loaded">
        <TextButton label="Load offers" onPress={onRetry} />
      </ListRow>
    </GroupedCard>
  );
}

function OffersTable({
  summary,
  verdict,
  onSelect,
}: OffersCardProps & {summary: OfferSummary}) {
  const [isFbaOnly, setIsFbaOnly] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  if (summary.offers.length === 0) {
    return (
      <GroupedCard>
        <ListRow
          icon="people-outline"
          tone="neutral"
          title="No offers to show"
          subtitle="Enter your own sell price, or choose another condition."
        />
      </GroupedCard>
    );
  }
  const offers = summary.offers.filter(offer => offer.isFba || !isFbaOnly);
  const visibleOffers = isExpanded
    ? offers
    : offers.slice(0, COLLAPSED_OFFER_COUNT);

  return (
    <GroupedCard testID="offers">
      <ListRow
        title={formatOfferCounts(summary)}
        subtitle="Tap one to use its price">
        <SegmentedControl
          label="Offers to show"
          options={FILTER_OPTIONS}
          value={isFbaOnly}
          isCompact
          onChange={setIsFbaOnly}
        />
      </ListRow>
      {visibleOffers.map((offer, index) => (
        <OfferRow
          key={index}
          offer={offer}
          verdict={verdict}
          onPress={() => onSelect(offer)}
        />
      ))}
      <CardRow style={styles.footer}>
        {visibleOffers.length < offers.length ? (
          <TextButton
            label="See all offers"
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          <AppText variant="footnote" color="textMuted" align="center">
            {offers.length === 0
              ? 'None of the listed offers is FBA.'
              : describeOfferCoverage(summary)}
          </AppText>
        )}
      </CardRow>
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center'},
});
