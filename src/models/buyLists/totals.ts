import {weakMapMemoize} from '@reduxjs/toolkit';
import type Big from 'big.js';
import {compact, sumBy} from 'es-toolkit';

import {sumAmounts} from '../pricing/money';
import {calculatePercent} from '../pricing/profit';
import {calculateItemProfit, type ProfitInputs} from './itemProfit';
import {calculateTotalCost, type ReceiptLine} from './purchaseCost';

export interface Totals {
  itemCount: number;
  unitCount: number;
  cost: Big;
  /** The sum over the items whose profit is known. Null if none is. */
  profit: Big | null;
  /** Covers the same items as `profit`. */
  roiPercent: Big | null;
  missingProfitCount: number;
}

type ItemAmounts = ProfitInputs & ReceiptLine;

/** Sums `items`. The cost equals their receipts, and the profit subtracts that cost. */
export function calculateTotals(items: readonly ItemAmounts[]): Totals {
  const cost = calculateTotalCost(items);
  const pricedItems = items.filter(item => calculateProceeds(item) !== null);
  const missingProfitCount = items.length - pricedItems.length;
  const pricedCost =
    missingProfitCount === 0 ? cost : calculateTotalCost(pricedItems);
  const profit = sumAmounts(
    compact(items.map(item => calculateProceeds(item))),
  ).minus(pricedCost);

  return {
    itemCount: items.length,
    unitCount: sumBy(items, item => item.quantity),
    cost,
    profit: items.length > 0 && pricedItems.length === 0 ? null : profit,
    roiPercent: calculatePercent(profit, pricedCost),
    missingProfitCount,
  };
}

/**
 * Calculates what all units of an item earn before their buy cost. It is
 * memoized, because one edit makes every item of its list be summed again.
 */
const calculateProceeds = weakMapMemoize(
  (item: ItemAmounts) =>
    calculateItemProfit(item)?.plus(item.buyCost).times(item.quantity) ?? null,
);
