import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {OutboxEntry} from '../models/sync/outbox';

const initialState: OutboxEntry[] = [];

/** The edits that the server has not confirmed, in the order that they were made. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxEntriesAdded(entries, {payload}: PayloadAction<OutboxEntry[]>) {
      entries.push(...payload);
    },
    outboxEntryReplaced(entries, {payload}: PayloadAction<OutboxEntry>) {
      return entries.map(entry =>
        entry.sequence === payload.sequence ? payload : entry,
      );
    },
    outboxEntryRemoved(entries, {payload}: PayloadAction<OutboxEntry>) {
      return entries.filter(entry => entry.sequence !== payload.sequence);
    },
  },
});

export const {outboxEntriesAdded, outboxEntryReplaced, outboxEntryRemoved} =
  outboxSlice.actions;

export const selectPendingEntries = createSelector(
  outboxSlice.selectSlice,
  entries => entries.filter(entry => entry.rejectionCode === null),
);

export const selectRejectedEntries = createSelector(
  outboxSlice.selectSlice,
  entries => entries.filter(entry => entry.rejectionCode !== null),
);
