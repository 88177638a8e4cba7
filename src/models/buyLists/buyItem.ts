import {isEqual, pickBy} from 'es-toolkit';

import type {BuyItem} from '../../types/api';
import {countDaysBetween} from '../../utils/calendarDate';

/** FBA may refuse stock that expires sooner than this. */
export const MIN_SHELF_LIFE_DAYS = 105;

/** The fields that the user enters for a purchase. None needs a known listing. */
export type Purchase = Pick<
  BuyItem,
  | 'listId'
  | 'quantity'
  | 'buyCost'
  | 'costBasis'
  | 'listPrice'
  | 'supplier'
  | 'condition'
  | 'fulfillmentChannel'
  | 'purchaseDate'
  | 'expirationDate'
  | 'sku'
  | 'notes'
>;

/** What it costs to sell one unit, and the weight that `unitCosts` is based on. */
export type SellingCosts = Pick<
  BuyItem,
  'feeEstimate' | 'unitCosts' | 'weightLb'
>;

type ItemInputs = Purchase & SellingCosts;

/**
 * Returns the fields of `editedInputs` that differ from `item`, so that another
 * phone's edit to any other field is kept.
 */
export function pickItemChanges(
  item: BuyItem,
  editedInputs: ItemInputs,
): Partial<ItemInputs> {
  const changes = pickBy(
    editedInputs,
    (value, field) => !isEqual(value, item[field]),
  );
  // The API needs each of these pairs in one update.
  if ('buyCost' in changes || 'costBasis' in changes) {
    changes.buyCost = editedInputs.buyCost;
    changes.costBasis = editedInputs.costBasis;
  }
  if ('weightLb' in changes) {
    changes.unitCosts = editedInputs.unitCosts;
  }
  return changes;
}

export function hasShortShelfLife(
  expirationDate: string,
  today: string,
): boolean {
  return countDaysBetween(today, expirationDate) < MIN_SHELF_LIFE_DAYS;
}
