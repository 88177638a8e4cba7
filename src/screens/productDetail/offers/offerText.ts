import type {Offer, OfferSummary} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';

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

/** For example "97% (5,720)". Returns null for a seller with no ratings. */
export function formatFeedback({
  feedbackCount,
  positiveFeedbackPercent,
}: Offer): string | null {
  if (!feedbackCount || positiveFeedbackPercent === null) {
    return null;
  }
  return `${positiveFeedbackPercent}% (${formatNumber(feedbackCount)})`;
}
