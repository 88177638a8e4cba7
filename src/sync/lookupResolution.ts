import {getDefaultCondition} from '../models/product/condition';
import {
  getOnlyMatch,
  getTodaysShelfPrice,
  type PendingLookup,
} from '../models/scans/scan';
import {createItem} from '../store/edits.thunks';
import {
  removePendingLookup,
  savePendingLookup,
} from '../store/pendingLookups.thunks';
import {selectPreferences} from '../store/profile.slice';
import {saveScan} from '../store/scanHistory.thunks';
import {selectProductScan} from '../store/scans.selectors';
import type {AppThunk} from '../store/store';
import type {Product} from '../types/api';

/**
 * Adds the result of `lookup` to the scan history and takes its code off the
 * queue. A purchase stays there until the user has chosen among none or several
 * listings, or said whether it was single units or whole multipacks.
 */
export function resolveLookup(
  {id, scannedAt}: PendingLookup,
  products: Product[],
): AppThunk {
  return async (dispatch, getState) => {
    const product = getOnlyMatch(products);
    const {bookCondition} = selectPreferences(getState());
    const condition = getDefaultCondition(product, bookCondition);
    const shelfPrice = getTodaysShelfPrice(
      product && selectProductScan(getState(), product.asin),
    );
    await dispatch(
      saveScan({gtin: id, products, scannedAt, condition, shelfPrice}),
    );

    const queuedLookup = getState().scans.pendingLookups[id];
    if (!queuedLookup) {
      return;
    }
    if (!queuedLookup.purchase) {
      await dispatch(removePendingLookup(queuedLookup));
    } else if (product?.packSize === null) {
      await dispatch(convertPurchaseToItem(queuedLookup, product));
    } else {
      await dispatch(savePendingLookup(queuedLookup, {matches: products}));
    }
  };
}

/** The item starts with no profit figure, which `backfillProfits` then adds. */
export function convertPurchaseToItem(
  lookup: PendingLookup,
  product: Product,
  purchase = lookup.purchase,
): AppThunk {
  return async dispatch => {
    if (purchase) {
      const {stamp, ...fields} = purchase;
      const pricing = {profitPerUnit: null, feeEstimate: null, unitCosts: null};
      await dispatch(createItem(product, {...fields, ...pricing}, stamp));
    }
    await dispatch(removePendingLookup(lookup));
  };
}
