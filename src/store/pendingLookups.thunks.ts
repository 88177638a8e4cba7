import {v4 as createUuid} from 'uuid';

import type {Purchase} from '../models/buyLists/buyItem';
import type {PendingLookup} from '../models/scans/scan';
import {createWriteStamp} from './outbox.thunks';
import {pendingLookupRemoved, pendingLookupsSaved} from './scans.slice';
import type {AppThunk} from './store';

/**
 * Stores `lookup` with `changes`. If the code is already pending, that lookup
 * is changed instead, so that scanning it again keeps its purchase.
 */
export function savePendingLookup(
  lookup: PendingLookup,
  changes: Partial<PendingLookup> = {},
): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const storedLookup = getState().scans.pendingLookups[lookup.id];
      const savedLookup = {...(storedLookup ?? lookup), ...changes};
      await storage.writeValues('pendingLookups', {[lookup.id]: savedLookup});
      dispatch(pendingLookupsSaved([savedLookup]));
    });
}

/** A lookup that finished while the form was open is queued again. */
export function savePendingPurchase(
  lookup: PendingLookup,
  purchase: Purchase,
): AppThunk {
  const id = lookup.purchase?.id ?? createUuid();
  return (dispatch, getState) => {
    const stamp = createWriteStamp(getState(), [lookup.purchase?.stamp]);
    return dispatch(
      savePendingLookup(lookup, {purchase: {...purchase, id, stamp}}),
    );
  };
}

/** Keeps the lookup if its purchase has changed since `lookup` was read. */
export function removePendingLookup(lookup: PendingLookup): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const storedLookup = getState().scans.pendingLookups[lookup.id];
      if (storedLookup?.purchase === lookup.purchase) {
        await storage.removeValues('pendingLookups', [lookup.id]);
        dispatch(pendingLookupRemoved(lookup.id));
      }
    });
}
