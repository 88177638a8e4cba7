import {keyBy} from 'es-toolkit';

import type {RecordBatch} from '../services/records.service';
import {type Cursor, SINGLETON_ID} from '../services/storage/userStorage';
import {
  cursorsAdvanced,
  itemLoadStatusChanged,
  type PagedCollection,
  recordsReceived,
} from './records.slice';
import type {AppThunk} from './store';

interface Revised {
  revision: number;
}

/** Stores the records of `batch` whose revision is above the stored one. */
export function saveServerRecords(batch: RecordBatch): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const stored = getState().records;
      const lists = (batch.lists ?? []).filter(list =>
        isNewer(list, stored.lists[list.id]),
      );
      const items = (batch.items ?? []).filter(item =>
        isNewer(item, stored.items[item.id]),
      );
      const parameters =
        batch.parameters && isNewer(batch.parameters, stored.parameters)
          ? batch.parameters
          : undefined;

      await storage.writeValues(
        'lists',
        keyBy(lists, list => list.id),
      );
      await storage.writeValues(
        'items',
        keyBy(items, item => item.id),
      );
      if (parameters) {
        await storage.writeValues('parameters', {[SINGLETON_ID]: parameters});
      }
      dispatch(recordsReceived({lists, items, parameters}));
    });
}

export function saveCursor(
  collection: PagedCollection,
  cursor: Cursor,
): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(async () => {
      await storage.writeValues('cursors', {[collection]: cursor});
      dispatch(cursorsAdvanced({[collection]: cursor}));
    });
}

export function loadStoredItems(): AppThunk {
  return async (dispatch, _getState, {storage}) => {
    try {
      const readCollection = await storage.openReader();
      const items = Object.values(await readCollection('items'));
      dispatch(recordsReceived({items}));
      dispatch(itemLoadStatusChanged('loaded'));
    } catch (error) {
      dispatch(itemLoadStatusChanged('failed'));
      throw error;
    }
  };
}

function isNewer(record: Revised, stored: Revised | null | undefined): boolean {
  return !stored || record.revision > stored.revision;
}
