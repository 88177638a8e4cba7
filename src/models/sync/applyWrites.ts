import type {BuyItem, BuyList, UserParameters} from '../../types/api';
import {
  buildExportSnapshot,
  type EditableItemFields,
  type OutboxEntry,
  type ParameterChanges,
} from './outbox';
import type {Timestamped} from './serverClock';

interface Records {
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

  function updateItems(
    itemIds: string[],
    getChanges: (item: BuyItem) => Partial<BuyItem>,
  ): void {
    for (const itemId of itemIds) {
      const item = getItem(itemId);
      if (item) {
        changed.items[itemId] = mergeChanges(item, getChanges(item));
      }
    }
  }

  for (const {mutation, stamp} of writes) {
    const {updatedAt} = stamp;
    const undeleted = {updatedAt, deleted: false};
    const deleted = {updatedAt, deleted: true};
    const created = {...undeleted, revision: 0, versions: {}};
    switch (mutation.type) {
      // A repeated creation must not hide the edits that followed the first.
      case 'createList':
        changed.lists[mutation.list.id] = getList(mutation.list.id) ?? {
          ...mutation.list,
          ...created,
          archived: false,
        };
        break;
      case 'updateList':
        updateList(mutation.listId, {...mutation.changes, ...undeleted});
        break;
      case 'deleteList':
        updateList(mutation.listId, deleted);
        updateItems(mutation.itemIds, item =>
          item.listId === mutation.listId ? deleted : {updatedAt},
        );
        break;
      case 'createItem':
        changed.items[mutation.item.id] = getItem(mutation.item.id) ?? {
          ...mutation.item,
          ...created,
          exportedAt: null,
          exportSnapshot: null,
          pricingUpdatedAt: updatedAt,
        };
        break;
      case 'updateItem':
        updateItems([mutation.itemId], () => ({
          ...addDependentFields(mutation.changes),
          ...undeleted,
        }));
        break;
      case 'deleteItem':
        updateItems([mutation.itemId], () => deleted);
        break;
      case 'markItemsExported':
        updateItems(mutation.itemIds, item => ({
          exportedAt: mutation.exportedAt,
          exportSnapshot:
            mutation.snapshots[item.id] ?? buildExportSnapshot(item),
          updatedAt,
        }));
        break;
      case 'updateParameters':
        changed.parameters = mergeChanges(
          applyParameterChanges(changed.parameters, mutation.changes),
          {updatedAt},
        );
        break;
    }
  }
  return changed;
}

/**
 * Clears fields as the server does: `costBasis` if `buyCost` is written without
 * it, and `unitCosts` if `weightLb` is written without it.
 */
function addDependentFields(
  changes: Partial<EditableItemFields>,
): Partial<EditableItemFields> {
  return {
    ...('buyCost' in changes && {costBasis: null}),
    ...('weightLb' in changes && {unitCosts: null}),
    ...changes,
  };
}

export function applyParameterChanges(
  parameters: UserParameters,
  {categoryRankChanges = {}, ...changes}: ParameterChanges,
): UserParameters {
  const maxRankByCategory = {
    ...(changes.maxRankByCategory ?? parameters.maxRankByCategory),
  };
  for (const [category, maxRank] of Object.entries(categoryRankChanges)) {
    if (maxRank === null) {
      delete maxRankByCategory[category];
    } else {
      maxRankByCategory[category] = maxRank;
    }
  }
  return {...parameters, ...changes, maxRankByCategory};
}

/**
 * Applies `changes` and keeps the later `updatedAt`. The next write is stamped
 * after it, so that write also wins over an edit pulled after `changes`.
 */
function mergeChanges<Row extends Timestamped>(
  record: Row,
  changes: Partial<Row>,
): Row {
  const mergedRecord = {...record, ...changes};
  return record.updatedAt > mergedRecord.updatedAt
    ? {...mergedRecord, updatedAt: record.updatedAt}
    : mergedRecord;
}
