import {v4 as createUuid} from 'uuid';

import type {Purchase, SellingCosts} from '../models/buyLists/buyItem';
import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {serializeMoney} from '../models/pricing/money';
import type {Product} from '../types/api';
import {formatFullDate, getToday} from '../utils/calendarDate';
import {createItem} from './edits.thunks';
import {selectCurrency, selectPreferences} from './profile.slice';
import {selectLists, selectParameters} from './records.selectors';
import type {AppThunk, RootState} from './store';
import {selectCurrentTrip} from './trips/trips.selectors';

/** A list and a supplier, such as a trip's, that replace the user's defaults. */
export interface PurchaseOverrides {
  listId?: string;
  supplier?: string;
}

/**
 * Selects the list and the supplier of a new purchase. The list is always an open
 * one in the marketplace's currency, and `listId` is null if there is none.
 */
export function selectPurchaseDefaults(
  state: RootState,
  overrides: PurchaseOverrides,
) {
  const {lastListId, lastSupplier} = selectPreferences(state);
  const {defaultSupplier} = selectParameters(state);
  const trip = selectCurrentTrip(state);
  const openLists = selectLists(state).filter(
    list => list.currency === selectCurrency(state) && !list.archived,
  );
  const list =
    openLists.find(({id}) => id === (overrides.listId ?? trip?.listId)) ??
    openLists.find(({id}) => id === lastListId) ??
    openLists[0];
  return {
    listId: list?.id ?? null,
    supplier:
      overrides.supplier ??
      trip?.storeName ??
      (defaultSupplier || lastSupplier),
  };
}

export function getDefaultListName(): string {
  return formatFullDate(getToday());
}

/** Adds a purchase of `product` to its list. Resolves to the new item's id. */
export function addItem(
  product: Product,
  fields: Purchase & SellingCosts,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const id = createUuid();
    const profit = calculateItemProfit(fields);
    const profitPerUnit = profit && serializeMoney(profit);
    await dispatch(createItem(product, {...fields, id, profitPerUnit}));
    return id;
  };
}
