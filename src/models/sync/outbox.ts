import type {
  BuyItem,
  BuyItemUpdate,
  BuyList,
  ErrorCode,
  ExportSnapshot,
  UserParameters,
} from '../../types/api';

type NewBuyList = Pick<BuyList, 'id' | 'name' | 'currency' | 'createdAt'>;

type ListChanges = Partial<Pick<BuyList, 'name' | 'archived'>>;

/** The fields of an item that an update can change. */
export type EditableItemFields = Pick<
  BuyItem,
  Exclude<keyof BuyItemUpdate, keyof WriteStamp>
>;

type NewBuyItem = EditableItemFields &
  Pick<BuyItem, 'id' | 'asin' | 'title' | 'imageUrl' | 'createdAt'>;

export type ParameterChanges = Partial<
  Omit<UserParameters, 'updatedAt' | 'revision'>
>;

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

export interface Timestamped {
  updatedAt: string;
}

/** Per field, the server keeps the write with the greater stamp. */
export interface WriteStamp {
  updatedAt: string;
  writeId: string;
}

export interface OutboxEntry {
  sequence: number;
  stamp: WriteStamp;
  mutation: Mutation;
  /** Set when the server refused the entry, which is then neither sent nor shown. */
  rejectionCode: ErrorCode | null;
}

export interface Records {
  lists: Record<string, BuyList>;
  items: Record<string, BuyItem>;
  parameters: UserParameters;
}

/**
 * Applies `writes` over `base` and returns only the lists and items that they
 * change, so that the cost does not grow with the number of stored records.
 */
export function applyWrites(
  base: Records,
  writes: Pick<OutboxEntry, 'stamp' | 'mutation'>[],
): Records {
  const changed: Records = {lists: {}, items: {}, parameters: base.parameters};

  const getList = (id: string) => changed.lists[id] ?? base.lists[id];
  const getItem = (id: string) => changed.items[id] ?? base.items[id];

  function updateList(listId: string, changes: Partial<BuyList>): void {
    const list = getList(listId);
    if (list) {
      changed.lists[listId] = mergeChanges(list, changes);
    }
  }

  function updateItems(itemIds: string[], changes: Partial<BuyItem>): void {
    for (const itemId of itemIds) {
      const item = getItem(itemId);
      if (item) {
        changed.items[itemId] = mergeChanges(item, changes);
      }
    }
  }

  for (const {mutation, stamp} of writes) {
    const {updatedAt} = stamp;
    const undeleted = {updatedAt, deleted: false};
    const deleted = {updatedAt, deleted: true};
    switch (mutation.type) {
      // A repeated creation must not hide the edits that followed the first.
      case 'createList':
        changed.lists[mutation.list.id] = pickNewer(getList(mutation.list.id), {
          ...mutation.list,
          ...undeleted,
          archived: false,
          revision: 0,
        });
        break;
      case 'updateList':
        updateList(mutation.listId, {...mutation.changes, ...undeleted});
        break;
      case 'deleteList':
        updateList(mutation.listId, deleted);
        updateItems(mutation.itemIds, deleted);
        break;
      case 'createItem':
        changed.items[mutation.item.id] = pickNewer(getItem(mutation.item.id), {
          ...mutation.item,
          ...undeleted,
          revision: 0,
          exportedAt: null,
          exportSnapshot: null,
          pricingUpdatedAt: updatedAt,
        });
        break;
      case 'updateItem':
        updateItems([mutation.itemId], {...mutation.changes, ...undeleted});
        break;
      case 'deleteItem':
        updateItems([mutation.itemId], deleted);
        break;
      case 'markItemsExported':
        for (const itemId of mutation.itemIds) {
          updateItems([itemId], {
            exportedAt: mutation.exportedAt,
            exportSnapshot: mutation.snapshots[itemId] ?? null,
            updatedAt,
          });
        }
        break;
      case 'updateParameters':
        changed.parameters = mergeChanges(changed.parameters, {
          ...mutation.changes,
          updatedAt,
        });
        break;
    }
  }
  return changed;
}

/**
 * `updatedAt` never decreases. The next write must be stamped past another
 * phone's edit too, when that edit was pulled after `changes` were queued.
 */
function mergeChanges<Row extends Timestamped>(
  record: Row,
  changes: Partial<Row>,
): Row {
  const mergedRecord = {...record, ...changes};
  return {
    ...mergedRecord,
    updatedAt: pickNewer(record, mergedRecord).updatedAt,
  };
}

function pickNewer<Row extends Timestamped>(
  existingRecord: Row | undefined,
  record: Row,
): Row {
  return existingRecord && existingRecord.updatedAt > record.updatedAt
    ? existingRecord
    : record;
}

export function getMutatedItemIds(mutation: Mutation): string[] {
  if ('itemIds' in mutation) {
    return mutation.itemIds;
  }
  if ('itemId' in mutation) {
    return [mutation.itemId];
  }
  return 'item' in mutation ? [mutation.item.id] : [];
}

/**
 * Returns the later of `nowMs` and 1 ms past the newest of `records`, so that
 * an edit wins over what the user saw even when a phone's clock is wrong.
 */
export function calculateWriteTimestamp(
  records: Timestamped[],
  nowMs: number,
): string {
  const timestampMs = records.reduce(
    (latestMs, {updatedAt}) => Math.max(latestMs, Date.parse(updatedAt) + 1),
    nowMs,
  );
  return new Date(timestampMs).toISOString();
}
