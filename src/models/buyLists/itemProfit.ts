import Big from 'big.js';

import type {BuyItem} from '../../types/api';
import {calculateFees} from '../pricing/fees';
import {calculateNetProceeds} from '../pricing/profit';
import {sumUnitCosts} from '../pricing/unitCosts';

export type ProfitInputs = Pick<
  BuyItem,
  'buyCost' | 'listPrice' | 'feeEstimate' | 'unitCosts' | 'fulfillmentChannel'
>;

/**
 * Calculates an item's projected profit per unit. Returns null until its unit
 * costs and the exact fees for its `listPrice` and `fulfillmentChannel` are known.
 */
export function calculateItemProfit({
  buyCost,
  listPrice,
  feeEstimate,
  unitCosts,
  fulfillmentChannel,
}: ProfitInputs): Big | null {
  if (
    listPrice === null ||
    unitCosts === null ||
    feeEstimate?.fulfillmentChannel !== fulfillmentChannel
  ) {
    return null;
  }
  const sellPrice = new Big(listPrice);
  const fees = calculateFees(feeEstimate, sellPrice);
  const totalUnitCosts = sumUnitCosts(unitCosts, fulfillmentChannel);
  if (!fees.isExact || totalUnitCosts === null) {
    return null;
  }
  const sale = {sellPrice, totalFees: fees.total, totalUnitCosts};
  return calculateNetProceeds(sale).minus(buyCost);
}
