import {v4 as createUuid} from 'uuid';

import type {Purchase, SellingCosts} from '../models/buyLists/buyItem';
import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {calculateShippingCosts} from '../models/buyLists/itemShipping';
import {buildPurchaseCost} from '../models/buyLists/purchaseCost';
import {serializeMoney} from '../models/pricing/money';
import type {PurchaseInputs} from '../models/pricing/purchaseInputs';
import type {CostAdjustment} from '../models/pricing/shelfPrice';
import {getKnownValue} from '../models/product/remoteData';
import type {Scan} from '../models/scans/scan';
import type {Verdict} from '../models/verdict/verdict';
import type {Product} from '../types/api';
import {formatFullDate, getToday} from '../utils/calendarDate';
import {createItem, createList} from './edits.thunks';
import {selectCurrency, selectPreferences} from './profile.slice';
import {savePreferences} from './profile.thunks';
import {selectLists, selectParameters} from './records.selectors';
import {savePendingPurchase} from './scans/pendingPurchases.thunks';
import type {AppThunk, RootState} from './store';
import {selectCurrentTrip} from './trips/trips.selectors';
import {saveTrip} from './trips/trips.thunks';

/**
 * Selects the list and the supplier of a new purchase. The list is always an open
 * one in the marketplace's currency, and `listId` is null if there is none.
 */
export function selectPurchaseDefaults(state: RootState) {
  const {lastListId, lastSupplier} = selectPreferences(state);
  const {defaultSupplier} = selectParameters(state);
  const trip = selectCurrentTrip(state);
  const openLists = selectOpenLists(state);
  const list =
    openLists.find(({id}) => id === trip?.listId) ??
    openLists.find(({id}) => id === lastListId) ??
    openLists[0];
  return {
    listId: list?.id ?? null,
    supplier: trip?.storeName ?? (defaultSupplier || lastSupplier),
  };
}

function selectOpenLists(state: RootState) {
  return selectLists(state).filter(
    list => list.currency === selectCurrency(state) && !list.archived,
  );
}

/** Makes new purchases go to `listId`, also during a trip, if that list can take them. */
export function setPurchaseList(listId: string): AppThunk {
  return async (dispatch, getState) => {
    if (!selectOpenLists(getState()).some(list => list.id === listId)) {
      return;
    }
    await dispatch(savePreferences({lastListId: listId}));
    const trip = selectCurrentTrip(getState());
    if (trip && trip.listId !== listId) {
      await dispatch(saveTrip({...trip, listId}));
    }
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

interface PurchaseAmounts {
  shelfPrice: string;
  quantity: number;
}

interface RecordedPurchase {
  id: string;
  listId: string;
}

/** Adds the listing of `verdict` to the default list, with that verdict's inputs and no form. */
export function recordPurchase(
  {listing, inputs, evaluation, parameters}: Verdict,
  amounts: PurchaseAmounts,
): AppThunk<Promise<RecordedPurchase>> {
  return async dispatch => {
    const purchase = await dispatch(
      preparePurchase({
        ...inputs,
        ...evaluation.costAdjustment,
        ...amounts,
        sellPrice: evaluation.sellPrice && serializeMoney(evaluation.sellPrice),
      }),
    );
    const id = await dispatch(
      addItem(listing.product, {
        ...purchase,
        ...calculateShippingCosts(listing.product, inputs, parameters),
        feeEstimate: getKnownValue(listing.feeEstimate),
      }),
    );
    return {id, listId: purchase.listId};
  };
}

/** Like `recordPurchase`, for a scan whose listing is not known yet. */
export function recordPendingPurchase(
  scan: Scan,
  amounts: PurchaseAmounts,
): AppThunk<Promise<RecordedPurchase>> {
  return async dispatch => {
    const purchase = await dispatch(
      preparePurchase({...scan.inputs, ...amounts, unitsPerListing: 1}),
    );
    const isConditionAssumed =
      !scan.isConditionChosen && purchase.condition === 'new';
    const id = await dispatch(
      savePendingPurchase(scan.id, {...purchase, isConditionAssumed}),
    );
    return {id, listId: purchase.listId};
  };
}

/** Builds today's purchase with the default list and supplier. Creates a list if none is open. */
function preparePurchase(
  inputs: PurchaseAmounts &
    CostAdjustment &
    Pick<PurchaseInputs, 'sellPrice' | 'condition' | 'fulfillmentChannel'>,
): AppThunk<Promise<Purchase>> {
  return async (dispatch, getState) => {
    const {listId, supplier} = selectPurchaseDefaults(getState());
    const currency = selectCurrency(getState());
    return {
      ...buildPurchaseCost(inputs.quantity, {...inputs, leftoverUnitCount: 0}),
      listId:
        listId ?? (await dispatch(createList(getDefaultListName(), currency))),
      supplier,
      listPrice: inputs.sellPrice,
      condition: inputs.condition,
      fulfillmentChannel: inputs.fulfillmentChannel,
      purchaseDate: getToday(),
      expirationDate: null,
      sku: null,
      notes: null,
    };
  };
}
