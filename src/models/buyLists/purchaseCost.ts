import {weakMapMemoize} from '@reduxjs/toolkit';
import Big from 'big.js';
import {pick} from 'es-toolkit';

import type {CostBasis} from '../../types/api';
import {roundToCent, serializeMoney, sumAmounts} from '../pricing/money';
import {
  calculateExactBuyCost,
  isCostAdjusted,
  NO_COST_ADJUSTMENT,
} from '../pricing/shelfPrice';
import type {Purchase} from './buyItem';
import {getSupplierKey} from './supplier';

export type PurchaseCost = Pick<Purchase, 'quantity' | 'buyCost' | 'costBasis'>;

export type ReceiptLine = PurchaseCost &
  Pick<Purchase, 'supplier' | 'purchaseDate'>;

const COST_BASIS_FIELDS = [
  'shelfPrice',
  'unitsPerListing',
  'leftoverUnitCount',
  'discountPercent',
  'extraDiscountPercent',
  'salesTaxPercent',
] as const;

/**
 * Builds the cost fields of a purchase. `buyCost` includes the pack, discounts
 * and tax. `costBasis` is null if there are none.
 */
export function buildPurchaseCost(
  quantity: number,
  costBasis: CostBasis,
): PurchaseCost {
  return {
    quantity,
    buyCost: serializeMoney(
      calculateExactCost(quantity, costBasis).div(quantity),
    ),
    costBasis: isCostAdjusted(costBasis)
      ? pick(costBasis, COST_BASIS_FIELDS)
      : null,
  };
}

/** Returns the purchase's `costBasis`, or else one that leaves `buyCost` as it is. */
export function getCostBasis({buyCost, costBasis}: PurchaseCost): CostBasis {
  return (
    costBasis ?? {
      ...NO_COST_ADJUSTMENT,
      shelfPrice: buyCost,
      leftoverUnitCount: 0,
    }
  );
}

/**
 * Sums `purchases` as their receipts do. The purchases of one supplier, date and
 * tax rate are rounded to a cent together, and not per unit or per line.
 */
export function calculateTotalCost(purchases: readonly ReceiptLine[]): Big {
  const costByReceiptKey = new Map<string, Big>();
  for (const purchase of purchases) {
    const {receiptKey, exactCost} = calculateReceiptEntry(purchase);
    costByReceiptKey.set(
      receiptKey,
      exactCost.plus(costByReceiptKey.get(receiptKey) ?? 0),
    );
  }
  return sumAmounts([...costByReceiptKey.values()].map(roundToCent));
}

/**
 * Adds its `lineCost` to each purchase. A line's cost is the amount by which it
 * raises its receipt's rounded total, so the lines add up to `calculateTotalCost`.
 */
export function addLineCosts<Line extends ReceiptLine>(
  purchases: readonly Line[],
): (Line & {lineCost: Big})[] {
  const costByReceiptKey = new Map<string, Big>();
  return purchases.map(purchase => {
    const {receiptKey, exactCost} = calculateReceiptEntry(purchase);
    const costBefore = costByReceiptKey.get(receiptKey) ?? new Big(0);
    const costAfter = costBefore.plus(exactCost);
    costByReceiptKey.set(receiptKey, costAfter);
    return {
      ...purchase,
      lineCost: roundToCent(costAfter).minus(roundToCent(costBefore)),
    };
  });
}

/**
 * Restates a purchase of single units as packs of `packSize`, or returns null if
 * they make no pack. The packs also carry the cost of any units left over.
 */
export function groupIntoPacks<Fields extends PurchaseCost>(
  purchase: Fields,
  packSize: number,
): Fields | null {
  const packCount = Math.floor(purchase.quantity / packSize);
  if (packCount === 0) {
    return null;
  }
  const costBasis = {
    ...getCostBasis(purchase),
    unitsPerListing: packSize,
    leftoverUnitCount: purchase.quantity % packSize,
  };
  return {...purchase, ...buildPurchaseCost(packCount, costBasis)};
}

// Memoized, because one edit makes every item of its list be summed again.
const calculateReceiptEntry = weakMapMemoize((purchase: ReceiptLine) => {
  const costBasis = getCostBasis(purchase);
  return {
    receiptKey: [
      purchase.purchaseDate,
      Number(costBasis.salesTaxPercent),
      getSupplierKey(purchase.supplier),
    ].join(':'),
    exactCost: calculateExactCost(purchase.quantity, costBasis),
  };
});

/** Calculates the unrounded cost of `quantity` listings and the leftover units. */
function calculateExactCost(quantity: number, costBasis: CostBasis): Big {
  const {shelfPrice, unitsPerListing, leftoverUnitCount} = costBasis;
  const unitCost = calculateExactBuyCost(new Big(shelfPrice), {
    ...costBasis,
    unitsPerListing: 1,
  });
  return unitCost.times(quantity * unitsPerListing + leftoverUnitCount);
}
