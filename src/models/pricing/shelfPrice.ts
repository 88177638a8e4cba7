import Big from 'big.js';

import {roundDownToCent, roundToCent} from './money';

/** What turns the price on a shelf tag into the buy cost of one listing. */
export interface CostAdjustment {
  unitsPerListing: number;
  salesTaxPercent: string;
}

export const NO_COST_ADJUSTMENT: CostAdjustment = {
  unitsPerListing: 1,
  salesTaxPercent: '0',
};

export function isCostAdjusted(adjustment: CostAdjustment): boolean {
  return !calculateMultiplier(adjustment).eq(1);
}

export function getCostLabel(adjustment: CostAdjustment): string {
  return isCostAdjusted(adjustment) ? 'Shelf price' : 'Buy cost';
}

/** The quantity counts listings, which the user must not take for shelf units. */
export function getQuantityLabel({unitsPerListing}: CostAdjustment): string {
  return unitsPerListing > 1 ? 'Packs' : 'Quantity';
}

export function calculateBuyCost(
  shelfPrice: Big,
  adjustment: CostAdjustment,
): Big {
  return roundToCent(shelfPrice.times(calculateMultiplier(adjustment)));
}

export function calculateMaxShelfPrice(
  maxBuyCost: Big,
  adjustment: CostAdjustment,
): Big {
  return roundDownToCent(maxBuyCost.div(calculateMultiplier(adjustment)));
}

function calculateMultiplier(adjustment: CostAdjustment): Big {
  return new Big(adjustment.salesTaxPercent)
    .div(100)
    .plus(1)
    .times(adjustment.unitsPerListing);
}
