import type {OutboxEntry} from '../models/sync/outbox';
import type {BuyItem, BuyList, UserParameters} from '../types/api';
import type {ApiClient} from './api/apiClient';

/** Records as the server returned them. */
export interface RecordBatch {
  lists?: BuyList[];
  items?: BuyItem[];
  parameters?: UserParameters;
}

/** Sends `entry` through its route and returns the records that it wrote. */
export async function sendOutboxEntry(
  apiClient: ApiClient,
  {mutation, stamp}: OutboxEntry,
): Promise<RecordBatch> {
  switch (mutation.type) {
    case 'createList': {
      const list = await apiClient.post('/lists', {
        body: {...mutation.list, ...stamp},
      });
      return {lists: [list]};
    }
    case 'updateList': {
      const list = await apiClient.patch('/lists/{list_id}', {
        path: {list_id: mutation.listId},
        body: {...mutation.changes, ...stamp},
      });
      return {lists: [list]};
    }
    case 'deleteList': {
      const {items, ...list} = await apiClient.delete('/lists/{list_id}', {
        path: {list_id: mutation.listId},
        body: {itemIds: mutation.itemIds, ...stamp},
      });
      return {lists: [list], items};
    }
    case 'createItem': {
      const item = await apiClient.post('/items', {
        body: {...mutation.item, ...stamp},
      });
      return {items: [item]};
    }
    case 'updateItem': {
      const item = await apiClient.patch('/items/{item_id}', {
        path: {item_id: mutation.itemId},
        body: {...mutation.changes, ...stamp},
      });
      return {items: [item]};
    }
    case 'deleteItem': {
      const item = await apiClient.delete('/items/{item_id}', {
        path: {item_id: mutation.itemId},
        body: stamp,
      });
      return {items: [item]};
    }
    case 'markItemsExported': {
      const {itemIds, exportedAt, snapshots} = mutation;
      return apiClient.post('/items/exported', {
        body: {itemIds, exportedAt, snapshots, ...stamp},
      });
    }
    case 'updateParameters': {
      const parameters = await apiClient.put('/parameters', {
        body: {...mutation.changes, ...stamp},
      });
      return {parameters};
    }
  }
}
