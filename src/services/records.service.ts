import type {OutboxEntry} from '../models/sync/outbox';
import type {WriteBatch} from '../types/api';

/** Converts an outbox entry to one write of `POST /sync/writes`. */
export function buildWrite({
  mutation,
  stamp,
}: OutboxEntry): WriteBatch['writes'][number] {
  const {type} = mutation;
  switch (type) {
    case 'createList':
      return {type, body: {...mutation.list, ...stamp}};
    case 'updateList':
      return {type, id: mutation.listId, body: {...mutation.changes, ...stamp}};
    case 'deleteList': {
      const {listId, itemIds} = mutation;
      return {type, id: listId, body: {itemIds, ...stamp}};
    }
    case 'createItem':
      return {type, body: {...mutation.item, ...stamp}};
    case 'updateItem':
      return {type, id: mutation.itemId, body: {...mutation.changes, ...stamp}};
    case 'deleteItem':
      return {type, id: mutation.itemId, body: stamp};
    case 'markItemsExported': {
      const {itemIds, exportedAt, snapshots} = mutation;
      return {type, body: {itemIds, exportedAt, snapshots, ...stamp}};
    }
    case 'updateParameters':
      return {type, body: {...mutation.changes, ...stamp}};
  }
}
