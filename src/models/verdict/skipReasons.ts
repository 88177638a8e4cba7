import {compact} from 'es-toolkit';

import {evaluatePurchase, isPackUnconfirmed} from '../pricing/evaluation';
import {getMaxRank, isOverMaxRank} from '../pricing/thresholds';
import {getKnownValue} from '../product/remoteData';
import type {VerdictFacts, VerdictReason} from './reason';

/** Lists why the product cannot be sold. A refusal counts however old it is. */
export function listUnsellableReasons({
  listing,
  inputs,
}: VerdictFacts): VerdictReason[] {
  const restriction = getKnownValue(listing.restriction);
  const eligibility = getKnownValue(listing.eligibility);
  const reasons: VerdictReason[] = [];
  if (restriction?.status === 'restricted') {
    reasons.push({code: 'restricted', explanation: restriction.reasonText});
  }
  if (
    inputs.fulfillmentChannel === 'amazon' &&
    eligibility?.isEligible === false
  ) {
    reasons.push({code: 'fbaIneligible', explanations: eligibility.reasons});
  }
  return reasons;
}

/** Lists the user's rank, profit and ROI targets that the product is known to miss. */
export function listMissedTargetReasons(facts: VerdictFacts): VerdictReason[] {
  return compact([getRankReason(facts), ...listProfitReasons(facts)]);
}

function getRankReason({
  listing: {product},
  parameters,
}: VerdictFacts): VerdictReason | null {
  if (product.currentRank === null) {
    return {code: 'noRank'};
  }
  return isOverMaxRank(product, parameters)
    ? {code: 'rankTooHigh', maxRank: getMaxRank(product, parameters)}
    : null;
}

function listProfitReasons(facts: VerdictFacts): VerdictReason[] {
  const {listing, inputs, parameters} = facts;
  // The tag on an unconfirmed pack could be the price of the whole pack.
  const {fees, maxShelfPrice, failedThresholds} = isPackUnconfirmed(
    listing.product,
    inputs,
  )
    ? evaluatePurchase(listing, {...inputs, unitsPerListing: 1}, facts)
    : facts.evaluation;

  if (!fees?.isExact) {
    return [];
  }
  if (maxShelfPrice?.eq(0)) {
    return [{code: 'noProfitableCost'}];
  }
  const {minProfit, minRoiPercent} = parameters;
  return compact<VerdictReason | false>([
    failedThresholds.includes('minProfit') && {code: 'profitTooLow', minProfit},
    failedThresholds.includes('minRoi') && {code: 'roiTooLow', minRoiPercent},
  ]);
}
