import {createSelector} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';

import type {Purchase, SellingCosts} from '../models/buyLists/buyItem';
import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {serializeMoney} from '../models/pricing/money';
import type {Product} from '../types/api';
import {formatFullDate, getToday} from '../utils/calendarDate';
import {createItem} from './edits.thunks';
import {selectCurrency, selectPreferences} from './profile.slice';
import {selectLists, selectParameters} from './records.selectors';
import type {AppThunk} from './store';

/**
 * Selects the list and the supplier of a new purchase. `listId` is null if the
 * user has no open list in the marketplace's currency.
 */
export const selectPurchaseDefaults = createSelector(
  [selectLists, selectCurrency, selectPreferences, selectParameters],
  (lists, currency, {lastListId, lastSupplier}, {defaultSupplier}) => {
    const openLists = lists.filter(
      list => list.currency === currency && !list.archived,
    );
    const list = openLists.find(({id}) => id === lastListId) ?? openLists[0];
    return {
      listId: list?.id ?? null,
      supplier: defaultSupplier || lastSupplier,
    };
  },
);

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
