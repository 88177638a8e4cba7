import type {PriceDetail} from '../../../components/product/ProductMetrics';
import {AppText} from '../../../components/ui/AppText';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {IconTile} from '../../../components/ui/IconTile';
import {SummaryCard} from '../../../components/ui/SummaryRow';
import {calculateMonthlyShare} from '../../../models/verdict/marketSignals';
import type {OfferSummary} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';

interface OffersRowProps {
  detail: PriceDetail | undefined;
  isLoading: boolean;
  onPress: () => void;
}

export function OffersRow({detail, isLoading, onPress}: OffersRowProps) {
  if (!detail?.offerSummary) {
    return isLoading ? <PlaceholderRows rowCount={1} imageSize={40} /> : null;
  }
  const {offerSummary, salesEstimate} = detail;
  const {isSoldByAmazon} = offerSummary;

  return (
    <SummaryCard
      leading={
        <IconTile
          icon="people-outline"
          tone={isSoldByAmazon ? 'warning' : 'accent'}
        />
      }
      title={formatOfferCounts(offerSummary)}
      subtitle={
        <>
          {isSoldByAmazon && (
            <AppText variant="caption" color="warning">
              {'Amazon sells this too\n'}
            </AppText>
          )}
          {describeShare(salesEstimate, offerSummary)}
        </>
      }
      onPress={onPress}
    />
  );
}

export function formatOfferCounts({
  offerCount,
  fbaOfferCount,
}: OfferSummary): string {
  if (offerCount === 0) {
    return 'No other sellers';
  }
  return `${formatCount(offerCount, 'offer')} · ${formatNumber(fbaOfferCount)} FBA`;
}

function describeShare(
  salesEstimate: number | null,
  summary: OfferSummary,
): string {
  if (salesEstimate === null) {
    return 'Your share of sales is unknown';
  }
  const share = calculateMonthlyShare(salesEstimate, summary);
  return share === 0
    ? 'Your share: under 1 a month'
    : `Your share: about ${formatNumber(share)} a month`;
}
