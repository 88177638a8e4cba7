import {omit} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import type {PendingPurchase} from '../../models/scans/scan';
import type {Product} from '../../types/api';
import {createItem, deleteItem} from '../edits.thunks';
import {createWriteStamp} from '../outbox.thunks';
import {selectPreferences} from '../profile.slice';
import {selectItemRecord} from '../records.selectors';
import type {AppThunk} from '../store';
import {
  selectPendingPurchases,
  selectScan,
  selectScanProduct,
} from './scans.selectors';
import {pendingPurchasesRemoved, pendingPurchasesSaved} from './scans.slice';

/** Adds a purchase to the scan `scanId`, or replaces the one with `id`. Returns its id. */
export function savePendingPurchase(
  scanId: string,
  purchase: Omit<PendingPurchase, 'id' | 'scanId' | 'stamp'>,
  id = createUuid(),
): AppThunk<Promise<string>> {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const stamp = createWriteStamp(getState(), [
        getState().scans.pendingPurchases[id]?.stamp,
      ]);
      const pendingPurchase = {...purchase, id, scanId, stamp};
      await storage.writeValues('pendingPurchases', {[id]: pendingPurchase});
      dispatch(pendingPurchasesSaved([pendingPurchase]));
      return id;
    });
}

/** Removes the purchase `id`, whether it is still pending or has become an item. */
export function discardPurchase(id: string): AppThunk {
  return async (dispatch, getState, {storage}) => {
    await storage.runExclusive(() => dispatch(removePendingPurchase(id)));
    // Waits for a conversion that was queued during the removal.
    const item = await storage.runExclusive(async () =>
      selectItemRecord(getState(), id),
    );
    if (item) {
      await dispatch(deleteItem(id));
    }
  };
}

/** Creates the item for `purchase` and removes the pending purchase. */
export function convertPendingPurchase(
  purchase: PendingPurchase,
  product: Product,
): AppThunk {
  return async (dispatch, getState, {storage}) => {
    const fields = omit(purchase, ['scanId', 'stamp', 'isConditionAssumed']);
    if (purchase.isConditionAssumed && product.isBook) {
      fields.condition = selectPreferences(getState()).bookCondition;
    }
    await dispatch(createItem(product, fields, purchase.stamp));
    await storage.runExclusive(async () => {
      // A purchase that was edited in the meantime stays, and is converted again.
      if (
        getState().scans.pendingPurchases[purchase.id]?.stamp.writeId ===
        purchase.stamp.writeId
      ) {
        await dispatch(removePendingPurchase(purchase.id));
      }
    });
  };
}

/**
 * Converts each pending purchase whose listing is known. A purchase of a
 * multipack waits until the user says whether it was single units or packs.
 */
export function convertResolvedPurchases(): AppThunk {
  return async (dispatch, getState) => {
    for (const {id} of selectPendingPurchases(getState())) {
      const purchase = getState().scans.pendingPurchases[id];
      const scan = purchase && selectScan(getState(), purchase.scanId);
      const product = scan && selectScanProduct(getState(), scan);
      if (purchase && product?.packSize === null) {
        await dispatch(convertPendingPurchase(purchase, product));
      }
    }
  };
}

function removePendingPurchase(id: string): AppThunk {
  return async (dispatch, _getState, {storage}) => {
    await storage.removeValues('pendingPurchases', [id]);
    dispatch(pendingPurchasesRemoved([id]));
  };
}
