import Big from 'big.js';
import {isEqual, pickBy} from 'es-toolkit';

import type {BuyItem, FeeEstimate, UnitCosts} from '../../types/api';
import {countDaysBetween} from '../../utils/calendarDate';
import {calculateFees} from '../pricing/fees';
import {serializeMoney} from '../pricing/money';
import {calculateProfit} from '../pricing/profit';
import {sumUnitCosts} from '../pricing/unitCosts';

/** FBA may refuse stock that expires sooner than this. */
export const MIN_SHELF_LIFE_DAYS = 105;

/** The fields that are always written together, so that they stay consistent. */
export type ItemPricing = Pick<
  BuyItem,
  'buyCost' | 'listPrice' | 'profitPerUnit' | 'feeEstimate' | 'unitCosts'
>;

/** The fields that the user enters for a purchase. */
export type Purchase = Pick<
  BuyItem,
  | 'listId'
  | 'quantity'
  | 'buyCost'
  | 'listPrice'
  | 'supplier'
  | 'condition'
  | 'purchaseDate'
  | 'expirationDate'
  | 'sku'
  | 'notes'
>;

export type BuyItemChanges = Partial<Purchase & ItemPricing>;

interface PricingInput {
  buyCost: Big;
  listPrice: Big | null;
  feeEstimate: FeeEstimate | null;
  unitCosts: UnitCosts | null;
}

/** `profitPerUnit` is null unless the fees at `listPrice` are known exactly. */
export function calculateItemPricing({
  buyCost,
  listPrice,
  feeEstimate,
  unitCosts,
}: PricingInput): ItemPricing {
  const fees =
    listPrice && feeEstimate && calculateFees(feeEstimate, listPrice);
  const totalUnitCosts =
    unitCosts &&
    feeEstimate &&
    sumUnitCosts(unitCosts, feeEstimate.fulfillmentChannel);
  const profit =
    listPrice && fees?.isExact && totalUnitCosts
      ? calculateProfit(
          {sellPrice: listPrice, totalFees: fees.total, totalUnitCosts},
          buyCost,
        )
      : null;
  return {
    buyCost: serializeMoney(buyCost),
    listPrice: listPrice && serializeMoney(listPrice),
    profitPerUnit: profit && serializeMoney(profit.profitPerUnit),
    feeEstimate,
    unitCosts,
  };
}

/**
 * Returns only what the user changed, so that another phone's edit to a
 * different field survives.
 */
export function pickItemChanges(
  item: BuyItem,
  purchase: Purchase,
  pricing: ItemPricing,
): BuyItemChanges {
  const changes: BuyItemChanges = pickBy(
    purchase,
    (value, field) => value !== item[field],
  );
  if (
    'listPrice' in changes &&
    !isEqual(pricing.feeEstimate, item.feeEstimate)
  ) {
    changes.feeEstimate = pricing.feeEstimate;
  }
  if (!isEqual(pricing.unitCosts, item.unitCosts)) {
    changes.unitCosts = pricing.unitCosts;
  }
  return changes;
}

/**
 * Restates a purchase of single units as packs of `packSize`, or returns null if
 * they make no pack. The packs also carry the cost of any units left over.
 */
export function groupIntoPacks<Fields extends Purchase>(
  purchase: Fields,
  packSize: number,
): Fields | null {
  const packCount = Math.floor(purchase.quantity / packSize);
  if (packCount === 0) {
    return null;
  }
  const totalCost = new Big(purchase.buyCost).times(purchase.quantity);
  return {
    ...purchase,
    quantity: packCount,
    buyCost: serializeMoney(totalCost.div(packCount)),
  };
}

export function hasShortShelfLife(
  expirationDate: string,
  today: string,
): boolean {
  return countDaysBetween(today, expirationDate) < MIN_SHELF_LIFE_DAYS;
}
