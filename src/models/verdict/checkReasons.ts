import Big from 'big.js';
import {compact} from 'es-toolkit';

import {evaluatePurchase, isPackUnconfirmed} from '../pricing/evaluation';
import {calculatePercent} from '../pricing/profit';
import {listOmittedCosts} from '../pricing/unitCosts';
import {MIN_HISTORY_DAYS} from '../product/history';
import {getKnownValue, isKnownAbsent} from '../product/remoteData';
import {getDataReason} from './dataReasons';
import {calculateCoverageDays} from './ownership';
import type {VerdictFacts, VerdictReason} from './reason';

const PRICE_SPIKE_THRESHOLD_PERCENT = 25;
const OVERSTOCK_THRESHOLD_DAYS = 60;

/** Lists what the user should check before buying. A list row shows only the first. */
export function listCheckReasons(facts: VerdictFacts): VerdictReason[] {
  const {listing, inputs, evaluation, parameters, sellerLinkStatus} = facts;
  const {product} = listing;
  const restriction = getKnownValue(listing.restriction);
  const hasSellPrice = evaluation.sellPrice !== null;
  const isFba = inputs.fulfillmentChannel === 'amazon';

  return compact<VerdictReason | false | null | undefined>([
    restriction?.status === 'approval_available' && {code: 'approvalNeeded'},
    getDataReason(facts, 'failed'),
    !hasSellPrice && isKnownAbsent(listing.price) && {code: 'noOffers'},
    hasSellPrice &&
      isKnownAbsent(listing.feeEstimate) && {code: 'noFeeEstimate'},
    evaluation.totalUnitCosts === null && {
      code: isFba ? 'noWeight' : 'noPostage',
    },
    isPackUnconfirmed(product, inputs) && {
      code: 'unconfirmedPack',
      packSize: evaluation.costAdjustment.unitsPerListing,
    },
    getPriceSpikeReason(facts),
    getKnownValue(listing.offers)?.isSoldByAmazon && {code: 'soldByAmazon'},
    getOverstockReason(facts),
    product.isRankShared && {code: 'sharedRank'},
    isFba &&
      listOmittedCosts(product, parameters).length > 0 && {
        code: 'noPackageSize',
      },
    getDataReason(facts, 'outdated'),
    getDataReason(facts, 'notChecked'),
    sellerLinkStatus === 'expired' && {code: 'linkExpired'},
    sellerLinkStatus === 'unlinked' && {code: 'unlinked'},
  ]);
}

function getPriceSpikeReason(facts: VerdictFacts): VerdictReason | null {
  const {listing, inputs, evaluation} = facts;
  const averagePrice = getComparableAveragePrice(facts);
  if (averagePrice === null || evaluation.sellPrice === null) {
    return null;
  }
  const increasePercent = calculatePercent(
    evaluation.sellPrice.minus(averagePrice),
    new Big(averagePrice),
  );
  if (!increasePercent?.gt(PRICE_SPIKE_THRESHOLD_PERCENT)) {
    return null;
  }
  const averageInputs = {...inputs, sellPrice: averagePrice};
  return {
    code: 'priceSpike',
    increasePercent,
    averageEvaluation: evaluatePurchase(listing, averageInputs, facts),
  };
}

/** Returns null for a short history, and for a used item, because the history holds New prices. */
function getComparableAveragePrice({
  listing: {history},
  inputs,
}: VerdictFacts): string | null {
  const isComparable =
    history !== null &&
    history.priceDayCount >= MIN_HISTORY_DAYS &&
    inputs.condition === 'new';
  return isComparable ? history.averagePrice : null;
}

function getOverstockReason({ownership}: VerdictFacts): VerdictReason | null {
  const coverageDays = calculateCoverageDays(ownership);
  return coverageDays !== null && coverageDays >= OVERSTOCK_THRESHOLD_DAYS
    ? {code: 'overstocked', coverageDays}
    : null;
}
