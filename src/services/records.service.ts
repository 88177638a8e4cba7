import type {OutboxEntry} from '../models/sync/outbox';
import type {
  BuyItem,
  BuyList,
  DeletedBuyList,
  UserParameters,
} from '../types/api';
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
  async function sendWrite<Body>(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    fields: object,
  ): Promise<Body> {
    const data = {...fields, ...stamp};
    const response = await apiClient.request<Body>({method, url, data});
    return response.data;
  }

  switch (mutation.type) {
    case 'createList':
      return {lists: [await sendWrite('POST', '/lists', mutation.list)]};
    case 'renameList': {
      const {listId, name} = mutation;
      return {lists: [await sendWrite('PATCH', `/lists/${listId}`, {name})]};
    }
    case 'deleteList': {
      const {listId, itemIds} = mutation;
      const {items, ...list} = await sendWrite<DeletedBuyList>(
        'DELETE',
        `/lists/${listId}`,
        {itemIds},
      );
      return {lists: [list], items};
    }
    case 'createItem':
      return {items: [await sendWrite('POST', '/items', mutation.item)]};
    case 'updateItem': {
      const {itemId, changes} = mutation;
      return {items: [await sendWrite('PATCH', `/items/${itemId}`, changes)]};
    }
    case 'deleteItem':
      return {
        items: [await sendWrite('DELETE', `/items/${mutation.itemId}`, {})],
      };
    case 'markItemsExported': {
      const {itemIds, exportedAt} = mutation;
      return sendWrite('POST', '/items/exported', {itemIds, exportedAt});
    }
    case 'updateParameters':
      return {
        parameters: await sendWrite('PUT', '/parameters', mutation.changes),
      };
  }
}
