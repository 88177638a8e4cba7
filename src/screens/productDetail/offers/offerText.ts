import {CONDITION_LABELS} from '../../../components/product/conditionText';
import type {Offer, OfferSummary} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

/** For example "9 offers · 5 FBA". */
export function formatOfferCounts({
  offerCount,
  fbaOfferCount,
}: OfferSummary): string {
  return `${formatCount(offerCount, 'offer')} · ${formatNumber(fbaOfferCount)} FBA`;
}

/** Says what Amazon's list of offers includes and leaves out. */
export function describeOfferCoverage({
  offers,
  offerCount,
}: OfferSummary): string {
  const note =
    "Prices include shipping. Amazon's own offer isn't always listed.";
  return offers.length < offerCount
    ? `Amazon shows ${offers.length} of the ${offerCount} offers. ${note}`
    : note;
}

/** For example "Used, good · 97% positive (5,720)". It is empty for a new item from a seller with no ratings. */
export function describeOffer(offer: Offer): string {
  return joinDetails([
    offer.condition !== 'new' && CONDITION_LABELS[offer.condition],
    formatFeedback(offer),
  ]);
}

function formatFeedback({
  feedbackCount,
  positiveFeedbackPercent,
}: Offer): string | null {
  if (!feedbackCount || positiveFeedbackPercent === null) {
    return null;
  }
  return `${positiveFeedbackPercent}% positive (${formatNumber(feedbackCount)})`;
}
