import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {keyBy} from 'es-toolkit';

import type {Cursor, ServerState} from '../services/storage/userStorage';
import type {
  BuyItem,
  BuyList,
  UserParameters,
  WrittenRecords,
} from '../types/api';

/** Records as the server returned them. */
export type RecordBatch = Partial<WrittenRecords>;

export type PagedCollection = 'lists' | 'items';

/** A cursor is absent before the first pull. */
type Cursors = Partial<Record<PagedCollection, Cursor>>;

type LoadStatus = 'loading' | 'loaded' | 'failed';

interface RecordsState {
  lists: Record<string, BuyList>;
  items: Record<string, BuyItem>;
  /** Null only until `loadStore` has finished. */
  parameters: UserParameters | null;
  cursors: Cursors;
  serverState: ServerState;
  /** Items are read from storage after launch, so that scanning need not wait. */
  itemLoadStatus: LoadStatus;
  hasPullFailed: boolean;
}

const initialState: RecordsState = {
  lists: {},
  items: {},
  parameters: null,
  cursors: {},
  serverState: {clockOffsetMs: 0, restoreId: 0},
  itemLoadStatus: 'loading',
  hasPullFailed: false,
};

/** The server's copy of the user's records, tombstones included. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsReceived(state, {payload}: PayloadAction<RecordBatch>) {
      Object.assign(
        state.lists,
        keyBy(payload.lists ?? [], list => list.id),
      );
      Object.assign(
        state.items,
        keyBy(payload.items ?? [], item => item.id),
      );
      state.parameters = payload.parameters ?? state.parameters;
    },
    cursorsAdvanced(state, {payload}: PayloadAction<Cursors>) {
      Object.assign(state.cursors, payload);
    },
    /** Makes the next pull of a collection fetch all of its records. */
    cursorReset(state, {payload}: PayloadAction<PagedCollection>) {
      const cursor = state.cursors[payload];
      if (cursor) {
        cursor.revision = 0;
      }
    },
    serverStateChanged(state, {payload}: PayloadAction<Partial<ServerState>>) {
      Object.assign(state.serverState, payload);
    },
    itemLoadStatusChanged(state, {payload}: PayloadAction<LoadStatus>) {
      state.itemLoadStatus = payload;
    },
    pullSettled(state, {payload}: PayloadAction<{hasFailed: boolean}>) {
      state.hasPullFailed = payload.hasFailed;
    },
  },
});

export const {
  recordsReceived,
  cursorsAdvanced,
  cursorReset,
  serverStateChanged,
  itemLoadStatusChanged,
  pullSettled,
} = recordsSlice.actions;
