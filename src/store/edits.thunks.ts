// The user's edits to synced records. Each resolves once it is in the outbox.
import {chunk} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import type {
  BuyItemChanges,
  ItemPricing,
  Purchase,
} from '../models/buyLists/buyItem';
import type {ParameterChanges, WriteStamp} from '../models/sync/outbox';
import type {Currency, Product} from '../types/api';
import {enqueueMutation, enqueueMutations} from './outbox.thunks';
import {selectParameters} from './records.selectors';
import type {AppThunk} from './store';

const MAX_TITLE_LENGTH = 500;
const MAX_ITEM_IDS_PER_WRITE = 1000;

/** Resolves to the new list's id. */
export function createList(
  name: string,
  currency: Currency,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const createdAt = new Date().toISOString();
    const list = {id: createUuid(), name, currency, createdAt};
    await dispatch(enqueueMutation({type: 'createList', list}));
    return list.id;
  };
}

export function renameList(listId: string, name: string): AppThunk {
  return enqueueMutation({type: 'renameList', listId, name});
}

/** Deletes only `itemIds`, so that a purchase that the user never saw survives. */
export function deleteList(listId: string, itemIds: string[]): AppThunk {
  const idBatches =
    itemIds.length > 0 ? chunk(itemIds, MAX_ITEM_IDS_PER_WRITE) : [[]];
  return enqueueMutations(
    idBatches.map(idBatch => ({type: 'deleteList', listId, itemIds: idBatch})),
  );
}

export function createItem(
  {asin, title, imageUrl}: Product,
  fields: Purchase & ItemPricing & {id?: string},
  stamp?: WriteStamp,
): AppThunk {
  const item = {
    id: createUuid(),
    asin,
    title: [...title].slice(0, MAX_TITLE_LENGTH).join(''),
    imageUrl,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  return enqueueMutation({type: 'createItem', item}, stamp);
}

export function updateItem(itemId: string, changes: BuyItemChanges): AppThunk {
  return enqueueMutation({type: 'updateItem', itemId, changes});
}

export function deleteItem(itemId: string): AppThunk {
  return enqueueMutation({type: 'deleteItem', itemId});
}

/** Any update undeletes an item, so an empty one is enough. */
export function restoreItem(itemId: string): AppThunk {
  return updateItem(itemId, {});
}

export function markItemsExported(itemIds: string[]): AppThunk {
  const exportedAt = new Date().toISOString();
  return enqueueMutations(
    chunk(itemIds, MAX_ITEM_IDS_PER_WRITE).map(idBatch => ({
      type: 'markItemsExported',
      itemIds: idBatch,
      exportedAt,
    })),
  );
}

export function updateParameters(changes: ParameterChanges): AppThunk {
  return enqueueMutation({type: 'updateParameters', changes});
}

/** A null `maxRank` returns the category to the overall maximum. */
export function setCategoryMaxRank(
  category: string,
  maxRank: number | null,
): AppThunk {
  return (dispatch, getState) => {
    const maxRankByCategory = {
      ...selectParameters(getState()).maxRankByCategory,
    };
    if (maxRank === null) {
      delete maxRankByCategory[category];
    } else {
      maxRankByCategory[category] = maxRank;
    }
    return dispatch(updateParameters({maxRankByCategory}));
  };
}
