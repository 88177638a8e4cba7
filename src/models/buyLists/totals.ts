import {weakMapMemoize} from '@reduxjs/toolkit';
import Big from 'big.js';

import type {BuyItem} from '../../types/api';
import {calculatePercent} from '../pricing/profit';
import {calculateItemProfit, type ProfitInputs} from './itemProfit';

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

type ItemAmounts = ProfitInputs & Pick<BuyItem, 'quantity'>;

// Memoized, because one edit makes every item of its list be summed again.
const calculateItemAmounts = weakMapMemoize((item: ItemAmounts) => ({
  itemCost: new Big(item.buyCost).times(item.quantity),
  itemProfit: calculateItemProfit(item)?.times(item.quantity) ?? null,
}));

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
