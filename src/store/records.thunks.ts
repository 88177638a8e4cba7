import {keyBy} from 'es-toolkit';

import {type Cursor, SINGLETON_ID} from '../services/storage/userStorage';
import {
  cursorReset,
  cursorsAdvanced,
  itemLoadStatusChanged,
  type PagedCollection,
  type RecordBatch,
  recordsReceived,
  serverStateChanged,
} from './records.slice';
import type {AppThunk} from './store';

interface SyncedRecord {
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

      await storage.writeCollections({
        lists: keyBy(lists, list => list.id),
        items: keyBy(items, item => item.id),
        parameters: parameters ? {[SINGLETON_ID]: parameters} : {},
      });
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

export function saveRestoreId(restoreId: number): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const serverState = {...getState().records.serverState, restoreId};
      await storage.writeValues('serverState', {[SINGLETON_ID]: serverState});
      dispatch(serverStateChanged(serverState));
    });
}

/** Reads the stored items. If one is unreadable, the next pull fetches it again. */
export function loadStoredItems(): AppThunk {
  return async (dispatch, _getState, {storage}) => {
    try {
      const readCollection = await storage.openReader();
      const items = Object.values(
        await readCollection('items', () => dispatch(cursorReset('items'))),
      );
      dispatch(recordsReceived({items}));
      dispatch(itemLoadStatusChanged('loaded'));
    } catch (error) {
      dispatch(itemLoadStatusChanged('failed'));
      throw error;
    }
  };
}

function isNewer(
  record: SyncedRecord,
  stored: SyncedRecord | null | undefined,
): boolean {
  return !stored || record.revision > stored.revision;
}
