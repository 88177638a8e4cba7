import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {AppText} from '../../../components/ui/AppText';
import {Badge} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {IconTile} from '../../../components/ui/IconTile';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {Touchable} from '../../../components/ui/Touchable';
import {formatMoney} from '../../../models/pricing/money';
import {CONDITION_LABELS} from '../../../models/product/condition';
import type {Currency, Offer, OfferSummary} from '../../../types/api';
import {formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {formatOfferCounts} from './OffersRow';

const SELLER_TYPES = {
  amazon: {label: 'Amazon', icon: 'logo-amazon', tone: 'warning'},
  fba: {label: 'FBA', icon: 'cube-outline', tone: 'accent'},
  merchant: {
    label: 'Seller ships',
    icon: 'storefront-outline',
    tone: 'neutral',
  },
} as const;

interface OffersBottomSheetProps {
  summary: OfferSummary;
  currency: Currency;
  onSelect: (offer: Offer) => void;
}

export function OffersBottomSheet({
  summary,
  currency,
  onSelect,
}: OffersBottomSheetProps) {
  const {offers, offerCount} = summary;
  if (offers.length === 0) {
    return (
      <BottomSheet title="Offers">
        <EmptyState
          icon="people-outline"
          title="No offers to show"
          text="Amazon lists none in this condition. Enter your own sell price."
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title="Offers"
      subtitle={`${formatOfferCounts(summary)} · Tap one to use its price`}>
      {offers.map((offer, index) => (
        <Touchable key={index} onPress={() => onSelect(offer)}>
          <OfferCard offer={offer} currency={currency} />
        </Touchable>
      ))}
      <AppText variant="caption" color="textMuted">
        {offers.length < offerCount &&
          `Amazon shows ${offers.length} of the ${offerCount} offers. `}
        Prices include shipping. Amazon's own offer isn't always listed.
      </AppText>
    </BottomSheet>
  );
}

function OfferCard({offer, currency}: {offer: Offer; currency: Currency}) {
  const {label, icon, tone} = getSellerType(offer);
  return (
    <Card isInset>
      <SummaryRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={`${formatMoney(offer.price, currency)} · ${label}`}
        subtitle={joinDetails([
          CONDITION_LABELS[offer.condition],
          describeFeedback(offer),
        ])}>
        {offer.isBuyBoxWinner && <Badge label="Buy box" tone="success" />}
      </SummaryRow>
    </Card>
  );
}

function getSellerType({isAmazon, isFba}: Offer) {
  if (isAmazon) {
    return SELLER_TYPES.amazon;
  }
  return isFba ? SELLER_TYPES.fba : SELLER_TYPES.merchant;
}

function describeFeedback({
  feedbackCount,
  positiveFeedbackPercent,
}: Offer): string | null {
  if (!feedbackCount || positiveFeedbackPercent === null) {
    return null;
  }
  return `${positiveFeedbackPercent}% (${formatNumber(feedbackCount)})`;
}
