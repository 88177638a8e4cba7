// The user's edits to synced records. Each resolves once it is in the outbox.
import {chunk} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import {getExportedValues} from '../models/buyLists/exportStatus';
import {
  buildExportSnapshot,
  type EditableItemFields,
  type ParameterChanges,
  type WriteStamp,
} from '../models/sync/outbox';
import type {BuyItem, Currency, Product} from '../types/api';
import {enqueueMutation, enqueueMutations} from './outbox.thunks';
import type {AppThunk} from './store';

const MAX_TITLE_LENGTH = 500;
const MAX_ITEM_IDS_PER_WRITE = 1000;

const ITEM_DEFAULTS = {
  costBasis: null,
  feeEstimate: null,
  fulfillmentChannel: 'amazon',
  profitPerUnit: null,
  unitCosts: null,
  weightLb: null,
} satisfies Partial<EditableItemFields>;

type NewItemFields = Omit<EditableItemFields, keyof typeof ITEM_DEFAULTS> &
  Partial<EditableItemFields & Pick<BuyItem, 'id'>>;

/** Creates a list and resolves to its id. */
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
  return enqueueMutation({type: 'updateList', listId, changes: {name}});
}

export function setListArchived(listId: string, archived: boolean): AppThunk {
  return enqueueMutation({type: 'updateList', listId, changes: {archived}});
}

/** Deletes a list with `itemIds`. An item that the user never saw in it survives. */
export function deleteList(listId: string, itemIds: string[]): AppThunk {
  const idBatches =
    itemIds.length > 0 ? chunk(itemIds, MAX_ITEM_IDS_PER_WRITE) : [[]];
  return enqueueMutations(
    idBatches.map(idBatch => ({type: 'deleteList', listId, itemIds: idBatch})),
  );
}

export function createItem(
  {asin, title, imageUrl}: Pick<Product, 'asin' | 'title' | 'imageUrl'>,
  fields: NewItemFields,
  stamp?: WriteStamp,
): AppThunk {
  const item = {
    id: createUuid(),
    asin,
    title: [...title].slice(0, MAX_TITLE_LENGTH).join(''),
    imageUrl,
    createdAt: new Date().toISOString(),
    ...ITEM_DEFAULTS,
    ...fields,
  };
  return enqueueMutation({type: 'createItem', item}, stamp);
}

export function updateItem(
  itemId: string,
  changes: Partial<EditableItemFields>,
): AppThunk {
  return enqueueMutation({type: 'updateItem', itemId, changes});
}

export function deleteItem(itemId: string): AppThunk {
  return enqueueMutation({type: 'deleteItem', itemId});
}

/** Undeletes an item with an empty update, since any update undeletes it. */
export function restoreItem(itemId: string): AppThunk {
  return updateItem(itemId, {});
}

/** Marks `items` as exported, with the values that the exported file holds. */
export function recordExport(items: BuyItem[]): AppThunk {
  const exportedAt = new Date().toISOString();
  return enqueueMutations(
    chunk(items, MAX_ITEM_IDS_PER_WRITE).map(itemBatch => ({
      type: 'markItemsExported',
      itemIds: itemBatch.map(item => item.id),
      exportedAt,
      snapshots: Object.fromEntries(
        itemBatch.map(item => [item.id, buildExportSnapshot(item)]),
      ),
    })),
  );
}

/** Records that the user removed the exported rows of `items`, as an export of 0 units. */
export function recordRowRemoval(items: BuyItem[]): AppThunk {
  return recordExport(
    items.map(item => ({...item, ...getExportedValues(item), quantity: 0})),
  );
}

export function updateParameters(changes: ParameterChanges): AppThunk {
  return enqueueMutation({type: 'updateParameters', changes});
}

/** Sets one category's rank limit. With null, the overall `maxRank` applies to it. */
export function setCategoryMaxRank(
  category: string,
  maxRank: number | null,
): AppThunk {
  return updateParameters({categoryRankChanges: {[category]: maxRank}});
}
