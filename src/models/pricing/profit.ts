import Big from 'big.js';

import type {UnitCosts, UserParameters} from '../../types/api';
import {roundDownToCent, serializeMoney, sumAmounts} from './money';

export interface Sale {
  sellPrice: Big;
  totalFees: Big;
  unitCosts: UnitCosts;
}

export interface Profit {
  profitPerUnit: Big;
  /** Null when the buy cost is zero. */
  roiPercent: Big | null;
  /** Null when the sell price is zero. */
  marginPercent: Big | null;
}

/** Returns null when shipping depends on a `weightLb` that is unknown. */
export function calculateUnitCosts(
  parameters: UserParameters,
  weightLb: Big | null,
): UnitCosts | null {
  const shippingPerLb = new Big(parameters.inboundShippingPerLb);
  if (weightLb === null && shippingPerLb.gt(0)) {
    return null;
  }
  return {
    inboundShipping: serializeMoney(shippingPerLb.times(weightLb ?? 0)),
    prep: parameters.prepCostPerUnit,
    misc: parameters.miscCostPerUnit,
    storage: '0.00',
    placement: '0.00',
    postage: null,
  };
}

export function sumUnitCosts({inboundShipping, prep, misc}: UnitCosts): Big {
  return sumAmounts([inboundShipping, prep, misc]);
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

export function calculatePercent(part: Big, whole: Big): Big | null {
  return whole.eq(0) ? null : part.times(100).div(whole);
}

function calculateNetProceeds({sellPrice, totalFees, unitCosts}: Sale): Big {
  return sellPrice.minus(totalFees).minus(sumUnitCosts(unitCosts));
}
