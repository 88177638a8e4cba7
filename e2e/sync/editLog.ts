import {groupBy} from 'es-toolkit';

import type {BuyItem} from '../../src/types/api';

type Sku = BuyItem['sku'];

interface FieldEdit {
  recordId: string;
  field: string;
  value: unknown;
  isConfirmed: boolean;
}

/**
 * What the users did, in order. A purchase is identified by its SKU. An edit is
 * confirmed once its thunk has resolved, which a crash prevents.
 */
export class EditLog {
  readonly confirmedPurchases: Sku[] = [];
  readonly attemptedUpdates: Sku[] = [];
  readonly attemptedDeletions: Sku[] = [];
  readonly attemptedListDeletions: {listId: string; itemIds: string[]}[] = [];
  readonly confirmedDeletions: Sku[] = [];
  readonly fieldEdits: FieldEdit[] = [];

  /** Logs `changes` to a record, and confirms them when `saving` resolves. */
  async recordFieldEdit(
    recordId: string,
    changes: object,
    saving: Promise<void>,
  ) {
    const edits = Object.entries(changes).map(([field, value]) => ({
      recordId,
      field,
      value,
      isConfirmed: false,
    }));
    this.fieldEdits.push(...edits);
    await saving;
    for (const edit of edits) {
      edit.isConfirmed = true;
    }
  }

  /**
   * Returns the latest confirmed edit of each field whose value in `recordsById`
   * is neither that edit's nor a later unconfirmed one's.
   */
  listLostEdits(recordsById: Record<string, Record<string, unknown>>) {
    const editsByField = groupBy(
      this.fieldEdits,
      ({recordId, field}) => `${recordId} ${field}`,
    );
    return Object.values(editsByField).flatMap(edits => {
      const latestEdit = edits.findLast(edit => edit.isConfirmed);
      if (!latestEdit) {
        return [];
      }
      const finalValue =
        recordsById[latestEdit.recordId]?.[latestEdit.field] ?? null;
      const hasSurvived = edits
        .slice(edits.indexOf(latestEdit))
        .some(edit => edit.value === finalValue);
      return hasSurvived ? [] : [{...latestEdit, finalValue}];
    });
  }
}
