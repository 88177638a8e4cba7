import Big from 'big.js';

import type {FeeEstimate, UserParameters} from '../../types/api';
import {calculateFees} from './fees';
import {CENT, HALF_CENT, roundDownToCent} from './money';

interface Sale {
  sellPrice: Big;
  totalFees: Big;
  /** The user's own costs, from `sumUnitCosts`. */
  totalUnitCosts: Big;
}

export interface Profit {
  profitPerUnit: Big;
  /** Null when the buy cost is zero. */
  roiPercent: Big | null;
  /** Null when the sell price is zero. */
  marginPercent: Big | null;
}

export function calculateProfit(sale: Sale, buyCost: Big): Profit {
  const profitPerUnit = calculateNetProceeds(sale).minus(buyCost);
  return {
    profitPerUnit,
    roiPercent: calculatePercent(profitPerUnit, buyCost),
    marginPercent: calculatePercent(profitPerUnit, sale.sellPrice),
  };
}

/**
 * Returns the highest buy cost that meets `minProfit` and `minRoiPercent`. It is
 * negative if even a free item misses `minProfit`.
 */
export function calculateMaxBuyCost(
  sale: Sale,
  {minProfit, minRoiPercent}: UserParameters,
): Big {
  const netProceeds = calculateNetProceeds(sale);
  const profitLimit = netProceeds.minus(minProfit);
  const roiLimit = netProceeds.times(100).div(new Big(minRoiPercent).plus(100));
  return roundDownToCent(profitLimit.lt(roiLimit) ? profitLimit : roiLimit);
}

/**
 * Returns the lowest sell price, in whole cents, that covers its fees and
 * `totalCost`. Returns null if the referral fee takes the whole price.
 */
export function calculateBreakEvenPrice(
  feeEstimate: FeeEstimate,
  totalCost: Big,
): Big | null {
  const keptFraction = new Big(1).minus(feeEstimate.referralRate);
  if (keptFraction.lte(0)) {
    return null;
  }
  const fixedFees = calculateFees(feeEstimate, new Big(0)).total;
  // Rounding the referral fee saves up to half a cent.
  const highestLosingPrice = roundDownToCent(
    totalCost.plus(fixedFees).minus(HALF_CENT).div(keptFraction),
  );
  return highestLosingPrice.plus(CENT);
}

/** Returns `part` as a percentage of `whole`, or null if `whole` is zero. */
export function calculatePercent(part: Big, whole: Big): Big | null {
  return whole.eq(0) ? null : part.times(100).div(whole);
}

/** Returns what one unit earns before its buy cost. */
export function calculateNetProceeds({
  sellPrice,
  totalFees,
  totalUnitCosts,
}: Sale): Big {
  return sellPrice.minus(totalFees).minus(totalUnitCosts);
}
