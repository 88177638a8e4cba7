import Big from 'big.js';

import {CENT, HALF_CENT, roundToCent, roundUpToCent} from './money';

/** What turns the price on a shelf tag into the buy cost of one listing. */
export interface CostAdjustment {
  unitsPerListing: number;
  /** Under 100. */
  discountPercent: string;
  /** Under 100. Applies to the price that `discountPercent` leaves. */
  extraDiscountPercent: string;
  salesTaxPercent: string;
}

export const NO_COST_ADJUSTMENT: CostAdjustment = {
  unitsPerListing: 1,
  discountPercent: '0',
  extraDiscountPercent: '0',
  salesTaxPercent: '0',
};

export function isDiscounted(adjustment: CostAdjustment): boolean {
  return (
    Number(adjustment.discountPercent) > 0 ||
    Number(adjustment.extraDiscountPercent) > 0
  );
}

/** Returns whether a pack size, a discount or sales tax applies. */
export function isCostAdjusted(adjustment: CostAdjustment): boolean {
  return (
    adjustment.unitsPerListing > 1 ||
    isDiscounted(adjustment) ||
    Number(adjustment.salesTaxPercent) > 0
  );
}

/** Returns the cost of one listing, with discounts and sales tax. */
export function calculateBuyCost(
  shelfPrice: Big,
  adjustment: CostAdjustment,
): Big {
  return roundToCent(calculateExactBuyCost(shelfPrice, adjustment));
}

/** Returns the buy cost unrounded, so that a total can be rounded once, as on a receipt. */
export function calculateExactBuyCost(
  shelfPrice: Big,
  adjustment: CostAdjustment,
): Big {
  return isCostAdjusted(adjustment)
    ? shelfPrice.times(calculateMultiplier(adjustment))
    : shelfPrice;
}

/**
 * Returns the highest shelf price, in whole cents, whose buy cost is at most
 * `maxBuyCost`. Returns zero when `maxBuyCost` is negative.
 */
export function calculateMaxShelfPrice(
  maxBuyCost: Big,
  adjustment: CostAdjustment,
): Big {
  // A buy cost rounds up past `maxBuyCost` from half a cent above it.
  const lowestFailingPrice = roundUpToCent(
    maxBuyCost.plus(HALF_CENT).div(calculateMultiplier(adjustment)),
  );
  return lowestFailingPrice.gt(0) ? lowestFailingPrice.minus(CENT) : new Big(0);
}

function calculateMultiplier(adjustment: CostAdjustment): Big {
  return new Big(adjustment.unitsPerListing)
    .times(new Big(1).minus(toFraction(adjustment.discountPercent)))
    .times(new Big(1).minus(toFraction(adjustment.extraDiscountPercent)))
    .times(new Big(1).plus(toFraction(adjustment.salesTaxPercent)));
}

function toFraction(percent: string): Big {
  return new Big(percent).times('0.01');
}
