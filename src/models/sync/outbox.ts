import {NIL as NIL_UUID} from 'uuid';

import type {
  BuyItem,
  BuyItemUpdate,
  BuyList,
  ErrorCode,
  ExportSnapshot,
  ParametersUpdate,
} from '../../types/api';

/** For each field, the server keeps the write with the greater stamp. */
export interface WriteStamp {
  updatedAt: string;
  writeId: string;
}

type NewBuyList = Pick<BuyList, 'id' | 'name' | 'currency' | 'createdAt'>;

type ListChanges = Partial<Pick<BuyList, 'name' | 'archived'>>;

/** The fields of an item that an update can change. */
export type EditableItemFields = Pick<
  BuyItem,
  Exclude<keyof BuyItemUpdate, keyof WriteStamp>
>;

export type NewBuyItem = EditableItemFields &
  Pick<BuyItem, 'id' | 'asin' | 'title' | 'imageUrl' | 'createdAt'>;

export type ParameterChanges = Omit<ParametersUpdate, keyof WriteStamp>;

export type Mutation =
  | {type: 'createList'; list: NewBuyList}
  | {type: 'updateList'; listId: string; changes: ListChanges}
  | {type: 'deleteList'; listId: string; itemIds: string[]}
  | {type: 'createItem'; item: NewBuyItem}
  | {type: 'updateItem'; itemId: string; changes: Partial<EditableItemFields>}
  | {type: 'deleteItem'; itemId: string}
  | {
      type: 'markItemsExported';
      itemIds: string[];
      exportedAt: string;
      snapshots: Record<string, ExportSnapshot>;
    }
  | {type: 'updateParameters'; changes: ParameterChanges};

/** The server's error code, or `unreadable` for an entry corrupted in storage. */
export type RejectionCode = ErrorCode | 'unreadable';

export interface OutboxEntry {
  sequence: number;
  /** The server's time of the edit, by the phone's clock and its stored offset. */
  createdAtMs: number;
  /** `getUptimeMs` at the edit. Absent from an entry that version 2.0 or earlier stored. */
  uptimeMs?: number;
  stamp: WriteStamp;
  mutation: Mutation;
  /** Set when the server refused the entry. Only the user can send it again. */
  rejectionCode: RejectionCode | null;
}

/** Returns an entry that changes nothing, and tells the user that an edit was lost. */
export function buildUnreadableEntry(sequence: number): OutboxEntry {
  return {
    sequence,
    createdAtMs: 0,
    stamp: {updatedAt: new Date(0).toISOString(), writeId: NIL_UUID},
    mutation: {type: 'updateParameters', changes: {}},
    rejectionCode: 'unreadable',
  };
}

/** Identifies the user's one parameters record among list and item ids. */
export const PARAMETERS_ID = 'parameters';

/** Returns the ids of the records that `mutation` writes. */
export function listWrittenIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'createList':
      return [mutation.list.id];
    case 'updateList':
      return [mutation.listId];
    case 'deleteList':
      return [mutation.listId, ...mutation.itemIds];
    case 'createItem':
      return [mutation.item.id];
    case 'updateItem':
    case 'deleteItem':
      return [mutation.itemId];
    case 'markItemsExported':
      return mutation.itemIds;
    case 'updateParameters':
      return [PARAMETERS_ID];
  }
}

/** Returns the id of the list into which `mutation` puts an item, if it does. */
export function getTargetListId(mutation: Mutation): string | undefined {
  if (mutation.type === 'createItem') {
    return mutation.item.listId;
  }
  return mutation.type === 'updateItem' ? mutation.changes.listId : undefined;
}

/** Returns the values of `item` that a later export is compared with. */
export function buildExportSnapshot({
  listId,
  quantity,
  buyCost,
  fulfillmentChannel,
}: ExportSnapshot): ExportSnapshot {
  return {listId, quantity, buyCost, fulfillmentChannel};
}
