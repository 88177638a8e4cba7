import {weakMapMemoize} from '@reduxjs/toolkit';
import Big from 'big.js';

import type {BuyItem} from '../../types/api';
import {calculatePercent} from '../pricing/profit';

export interface Totals {
  itemCount: number;
  unitCount: number;
  cost: Big;
  /** Over the items that have a profit figure. Null if every item lacks one. */
  profit: Big | null;
  /** Over the same items as `profit`. */
  roiPercent: Big | null;
  missingProfitCount: number;
}

type ItemAmounts = Pick<BuyItem, 'quantity' | 'buyCost' | 'profitPerUnit'>;

// Memoized, because one edit makes every item of its list be summed again.
const calculateItemAmounts = weakMapMemoize(
  ({quantity, buyCost, profitPerUnit}: ItemAmounts) => ({
    itemCost: new Big(buyCost).times(quantity),
    itemProfit:
      profitPerUnit === null ? null : new Big(profitPerUnit).times(quantity),
  }),
);

export function calculateTotals(items: readonly ItemAmounts[]): Totals {
  let unitCount = 0;
  let missingProfitCount = 0;
  let profit = new Big(0);
  let costWithProfit = new Big(0);
  let costWithoutProfit = new Big(0);

  for (const item of items) {
    const {itemCost, itemProfit} = calculateItemAmounts(item);
    unitCount += item.quantity;
    if (itemProfit === null) {
      missingProfitCount += 1;
      costWithoutProfit = costWithoutProfit.plus(itemCost);
    } else {
      profit = profit.plus(itemProfit);
      costWithProfit = costWithProfit.plus(itemCost);
    }
  }

  const isProfitUnknown =
    items.length > 0 && missingProfitCount === items.length;
  return {
    itemCount: items.length,
    unitCount,
    cost: costWithProfit.plus(costWithoutProfit),
    profit: isProfitUnknown ? null : profit,
    roiPercent: calculatePercent(profit, costWithProfit),
    missingProfitCount,
  };
}
