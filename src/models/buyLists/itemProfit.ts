import {weakMapMemoize} from '@reduxjs/toolkit';
import Big from 'big.js';

import type {BuyItem, FeeEstimate, UnitCosts} from '../../types/api';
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
  const netProceeds = calculateItemProceeds(feeEstimate, unitCosts, listPrice);
  return netProceeds && netProceeds.minus(buyCost);
}

// Memoized by these inputs and not by the item, which each export replaces.
const calculateItemProceeds = weakMapMemoize(
  (feeEstimate: FeeEstimate, unitCosts: UnitCosts, listPrice: string) => {
    const sellPrice = new Big(listPrice);
    const fees = calculateFees(feeEstimate, sellPrice);
    const totalUnitCosts = sumUnitCosts(
      unitCosts,
      feeEstimate.fulfillmentChannel,
    );
    return fees.isExact && totalUnitCosts !== null
      ? calculateNetProceeds({sellPrice, totalFees: fees.total, totalUnitCosts})
      : null;
  },
);
