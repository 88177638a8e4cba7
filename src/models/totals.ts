import Big from 'big.js';

import type {BuyItem} from '../types/api';
import {calculatePercent} from './profit';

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

export function calculateTotals(items: readonly ItemAmounts[]): Totals {
  let unitCount = 0;
  let missingProfitCount = 0;
  let profit = new Big(0);
  let costWithProfit = new Big(0);
  let costWithoutProfit = new Big(0);

  for (const {quantity, buyCost, profitPerUnit} of items) {
    const itemCost = new Big(buyCost).times(quantity);
    unitCount += quantity;
    if (profitPerUnit === null) {
      missingProfitCount += 1;
      costWithoutProfit = costWithoutProfit.plus(itemCost);
    } else {
      profit = profit.plus(new Big(profitPerUnit).times(quantity));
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
