import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {differenceBy, keyBy} from 'es-toolkit';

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
    outboxEntriesReplaced(entries, {payload}: PayloadAction<OutboxEntry[]>) {
      const replacements = keyBy(payload, entry => entry.sequence);
      return entries.map(entry => replacements[entry.sequence] ?? entry);
    },
    outboxEntriesRemoved(entries, {payload}: PayloadAction<OutboxEntry[]>) {
      return differenceBy(entries, payload, entry => entry.sequence);
    },
  },
});

export const {outboxEntriesAdded, outboxEntriesReplaced, outboxEntriesRemoved} =
  outboxSlice.actions;

/**
 * The entries that screens show applied. A record refused at the account's limit
 * stays visible and exportable, with its later edits, which fail as `not_found`.
 */
export const selectAppliedEntries = createSelector(
  outboxSlice.selectSlice,
  entries =>
    entries.filter(({rejectionCode}) =>
      [null, 'record_limit_reached', 'not_found'].includes(rejectionCode),
    ),
);

export const selectPendingEntries = createSelector(
  outboxSlice.selectSlice,
  entries => entries.filter(entry => entry.rejectionCode === null),
);

export const selectRejectedEntries = createSelector(
  outboxSlice.selectSlice,
  entries => entries.filter(entry => entry.rejectionCode !== null),
);
