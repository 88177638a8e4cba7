import {groupBy} from 'es-toolkit';

import type {BuyItem, ExportSnapshot} from '../../types/api';

/** The fields whose change makes an exported row wrong in a shipment tool. */
const TRACKED_FIELDS = ['quantity', 'buyCost', 'fulfillmentChannel'] as const;

export type TrackedField = (typeof TRACKED_FIELDS)[number];

/** Groups `items` by how each compares with its last export from its current list. */
export function groupByExportStatus(items: readonly BuyItem[]) {
  const groups: Partial<Record<ExportStatus, BuyItem[]>> = groupBy(
    items,
    getExportStatus,
  );
  return {
    newItems: groups.new ?? [],
    changedItems: groups.changed ?? [],
    exportedItems: groups.exported ?? [],
  };
}

/** Lists the fields that differ from the item's `exportSnapshot`, if it has one. */
export function listChangedFields(item: BuyItem): TrackedField[] {
  const {exportSnapshot} = item;
  return TRACKED_FIELDS.filter(
    field => exportSnapshot !== null && exportSnapshot[field] !== item[field],
  );
}

export function wasExportedFromAnotherList({
  listId,
  exportSnapshot,
}: BuyItem): boolean {
  return exportSnapshot !== null && exportSnapshot.listId !== listId;
}

/** Returns the values of the item's exported row, or its own if those are unknown. */
export function getExportedValues(item: BuyItem): ExportSnapshot {
  return item.exportSnapshot ?? item;
}

/** Returns whether `item` was exported, and the user has not marked its row as removed. */
export function hasExportedRow(item: BuyItem): boolean {
  return item.exportedAt !== null && getExportedValues(item).quantity > 0;
}

/**
 * Returns whether `item` was deleted or moved out of the list that it was exported
 * from, and the user has not yet removed its row from their shipment tool.
 */
export function isRemovedSinceExport(item: BuyItem): boolean {
  return (
    hasExportedRow(item) && (item.deleted || wasExportedFromAnotherList(item))
  );
}

type ExportStatus = 'new' | 'changed' | 'exported';

function getExportStatus(item: BuyItem): ExportStatus {
  if (!hasExportedRow(item) || wasExportedFromAnotherList(item)) {
    return 'new';
  }
  // An exported item has no snapshot if it was edited before snapshots were stored.
  const isUnchanged =
    item.exportSnapshot !== null && listChangedFields(item).length === 0;
  return isUnchanged ? 'exported' : 'changed';
}
