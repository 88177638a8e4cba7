import Big from 'big.js';
import {compact} from 'es-toolkit';

import {formatMoney} from '../../models/pricing/money';
import {isCostAdjusted, isDiscounted} from '../../models/pricing/shelfPrice';
import {getKnownValue} from '../../models/product/remoteData';
import {countOwnedUnits} from '../../models/verdict/ownership';
import {
  isUnsellable,
  isWorthBuying,
  type Verdict,
} from '../../models/verdict/verdict';
import type {GradientName} from '../../theme/gradients';
import {formatNumber, formatPercent} from '../../utils/number';
import {joinDetails} from '../../utils/text';
import type {IconName} from '../ui/Icon';
import {CONDITION_LABELS} from './conditionText';
import {CHANNEL_LABELS, getPackLabel, markApproximation} from './costText';
import {FIXED_REASON_TEXT, type ReasonText} from './fixedReasonText';
import {describeReason} from './reasonText';

interface VerdictAppearance {
  label: string;
  icon: IconName;
  gradient: GradientName;
}

const APPEARANCES = {
  buy: {label: 'Buy', icon: 'checkmark-circle', gradient: 'success'},
  check: {label: 'Check', icon: 'alert-circle', gradient: 'warning'},
  checking: {label: 'Checking', icon: 'time', gradient: 'brand'},
  skip: {label: 'Skip', icon: 'close-circle', gradient: 'neutral'},
  unsellable: {label: 'Skip', icon: 'lock-closed', gradient: 'danger'},
} satisfies Record<string, VerdictAppearance>;

const UNLINKED_ONLY_TEXT: ReasonText = {
  ...FIXED_REASON_TEXT.unlinked,
  text: 'Good numbers. Link Amazon to confirm',
  shortText: 'Good numbers. Link Amazon to confirm',
};

export function getVerdictAppearance(verdict: Verdict): VerdictAppearance {
  return APPEARANCES[isUnsellable(verdict) ? 'unsellable' : verdict.status];
}

/** Returns the wording of every reason of `verdict`, most important first. */
export function describeReasons(verdict: Verdict): ReasonText[] {
  if (verdict.status === 'check' && isWorthBuying(verdict)) {
    return [UNLINKED_ONLY_TEXT];
  }
  const {currency} = verdict.listing.product;
  return verdict.reasons.map(reason => describeReason(reason, currency));
}

/** Returns "Room for about N more", or null unless the product is worth buying. */
export function describeSuggestedQuantity(verdict: Verdict): string | null {
  const {suggestedQuantity, ownership} = verdict;
  if (suggestedQuantity === null || !isWorthBuying(verdict)) {
    return null;
  }
  if (suggestedQuantity > 0) {
    return `Room for about ${formatNumber(suggestedQuantity)} more this month`;
  }
  return countOwnedUnits(ownership) > 0
    ? 'You already have enough for this month'
    : 'Expect under 1 sale a month';
}

/**
 * Names the pack size, weight, sell price and channel that the user chose, for
 * example "Whole 2-pack · 1.5 lb". Returns null if the figures use none.
 */
export function describeOverrides({listing, inputs}: Verdict): string | null {
  const {packSize, currency} = listing.product;
  const {unitsPerListing, weightLb, sellPrice} = inputs;
  const overrides = compact([
    unitsPerListing !== null && getPackLabel(packSize, unitsPerListing),
    weightLb !== null && `${Number(weightLb)} lb`,
    sellPrice !== null && `Sell at ${formatMoney(sellPrice, currency)}`,
    inputs.fulfillmentChannel === 'merchant' && CHANNEL_LABELS.merchant,
  ]);
  return overrides.length > 0 ? joinDetails(overrides) : null;
}

/** Says which price "Pay up to" is a limit for. */
export function getMaxPriceLabel({listing, evaluation}: Verdict): string {
  const {costAdjustment} = evaluation;
  if (costAdjustment.unitsPerListing > 1) {
    return `Pay up to, each of ${costAdjustment.unitsPerListing}`;
  }
  if (listing.product.packSize !== null) {
    return 'Pay up to, whole pack';
  }
  return isCostAdjusted(costAdjustment) ? 'Pay up to, on the tag' : 'Pay up to';
}

/**
 * Says what a row's "up to" is a limit for, if a pack size or a discount makes
 * it incomparable with the listing's price. Returns null otherwise.
 */
export function describeMaxPriceBasis({evaluation}: Verdict): string | null {
  const {costAdjustment} = evaluation;
  if (costAdjustment.unitsPerListing > 1) {
    return `each of ${costAdjustment.unitsPerListing}`;
  }
  return isDiscounted(costAdjustment) ? 'on the tag' : null;
}

/** Names the used grade that Amazon's price belongs to, or returns null if it is the chosen one. */
export function describePriceCondition({
  listing,
  inputs,
}: Verdict): string | null {
  const price = getKnownValue(listing.price);
  if (price === null || price.condition === inputs.condition) {
    return null;
  }
  return price.condition === null
    ? 'Used, any grade'
    : CONDITION_LABELS[price.condition];
}

/** Formats a profit or "Pay up to" of `verdict`, marked as approximate if its fees are. */
export function formatVerdictAmount(
  amount: Big,
  {listing, evaluation}: Verdict,
): string {
  return markApproximation(
    formatMoney(amount, listing.product.currency),
    evaluation.fees?.isExact,
  );
}

/** Formats the ROI, with a decimal if rounding would reach the minimum that it misses. */
export function formatRoi({evaluation, parameters}: Verdict): string {
  const roiPercent = evaluation.profit?.roiPercent ?? null;
  const {minRoiPercent} = parameters;
  return roiPercent?.lt(minRoiPercent) && roiPercent.round().gte(minRoiPercent)
    ? formatPercent(roiPercent.round(1, Big.roundDown), 1)
    : formatPercent(roiPercent);
}
