// Screens show the server's copy of each record with the outbox applied over it.
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, orderBy} from 'es-toolkit';

import {
  getExportedValues,
  isRemovedSinceExport,
} from '../models/buyLists/exportStatus';
import {applyWrites} from '../models/sync/applyWrites';
import type {BuyItem, BuyList, Currency, UserParameters} from '../types/api';
import {selectAppliedEntries} from './outbox.slice';
import type {RootState} from './store';

const NO_ITEMS: BuyItem[] = [];

const selectServerLists = (state: RootState) => state.records.lists;
const selectServerItems = (state: RootState) => state.records.items;

function selectServerParameters({records}: RootState): UserParameters {
  if (records.parameters === null) {
    throw new Error('parameters were read before the store was loaded');
  }
  return records.parameters;
}

const selectChangedRecords = createSelector(
  [
    selectServerLists,
    selectServerItems,
    selectServerParameters,
    selectAppliedEntries,
  ],
  (lists, items, parameters, entries) =>
    applyWrites({lists, items, parameters}, entries),
);

export function selectParameters(state: RootState): UserParameters {
  return selectChangedRecords(state).parameters;
}

/** Returns the list with `listId`, even if it is deleted. */
export function selectListRecord(
  state: RootState,
  listId: string,
): BuyList | undefined {
  return (
    selectChangedRecords(state).lists[listId] ?? state.records.lists[listId]
  );
}

/** Returns the item with `itemId`, even if it is deleted. */
export function selectItemRecord(
  state: RootState,
  itemId: string,
): BuyItem | undefined {
  return (
    selectChangedRecords(state).items[itemId] ?? state.records.items[itemId]
  );
}

export function selectIsItemSynced(state: RootState, itemId: string): boolean {
  return !(itemId in selectChangedRecords(state).items);
}

const selectItemRecords = createSelector(
  [selectServerItems, selectChangedRecords],
  (serverItems, changed) =>
    Object.values(serverItems)
      .filter(item => !(item.id in changed.items))
      .concat(Object.values(changed.items)),
);

/** The undeleted items, in no particular order. */
export const selectItems = createSelector(selectItemRecords, items =>
  items.filter(item => !item.deleted),
);

const selectRemovedItemsByListId = createSelector(selectItemRecords, items =>
  groupBy(
    items.filter(isRemovedSinceExport),
    item => getExportedValues(item).listId,
  ),
);

/** Returns the items that left a list after their export from it. Compare with `shallowEqual`. */
export function selectRemovedItems(
  state: RootState,
  listId: string,
): BuyItem[] {
  return selectRemovedItemsByListId(state)[listId] ?? NO_ITEMS;
}

const selectItemsByListId = createSelector(selectItems, items =>
  groupBy(items, item => item.listId),
);

/** Returns a list's undeleted items. Any edit makes a new array: use `shallowEqual`. */
export function selectListItems(state: RootState, listId: string): BuyItem[] {
  return selectItemsByListId(state)[listId] ?? NO_ITEMS;
}

/**
 * The lists to show, newest first. A deleted list is shown while it has an
 * item, which happens when another phone added one offline.
 */
export const selectLists = createSelector(
  [selectServerLists, selectChangedRecords, selectItemsByListId],
  (serverLists, changed, itemsByListId) =>
    orderBy(
      Object.values({...serverLists, ...changed.lists}).filter(
        list => !list.deleted || list.id in itemsByListId,
      ),
      ['createdAt'],
      ['desc'],
    ),
);

/** The undeleted items of all lists in `currency`. */
export const selectItemsInCurrency = createSelector(
  [
    selectLists,
    selectItemsByListId,
    (_state: RootState, currency: Currency) => currency,
  ],
  (lists, itemsByListId, currency) =>
    lists
      .filter(list => list.currency === currency)
      .flatMap(list => itemsByListId[list.id] ?? []),
);

export function selectRestoreId({records}: RootState): number {
  return records.serverState.restoreId;
}

export function selectHasPulledLists({records}: RootState): boolean {
  const {lists, items} = records.cursors;
  return Boolean(lists?.hasReachedEnd && items?.hasReachedEnd);
}

/** Selects whether every item is on the phone, which a correct total needs. */
export function selectRecordsLoadStatus(
  state: RootState,
): 'loading' | 'loaded' | 'failed' {
  if (selectHasPulledLists(state)) {
    return state.records.itemLoadStatus;
  }
  return state.records.hasPullFailed ? 'failed' : 'loading';
}

/** Counts what signing out would erase: outbox entries and pending purchases. */
export function selectUnsyncedCount({outbox, scans}: RootState): number {
  return outbox.length + Object.keys(scans.pendingPurchases).length;
}
