import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {keyBy} from 'es-toolkit';

import type {PendingLookup, ScanRecord} from '../models/scans/scan';

interface ScansState {
  history: Record<string, ScanRecord>;
  pendingLookups: Record<string, PendingLookup>;
  /** Why the last batch of pending lookups failed, in the user's words. */
  lookupErrorMessage: string | null;
}

const initialState: ScansState = {
  history: {},
  pendingLookups: {},
  lookupErrorMessage: null,
};

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scansSaved(state, {payload}: PayloadAction<ScanRecord[]>) {
      Object.assign(
        state.history,
        keyBy(payload, scan => scan.id),
      );
    },
    scansRemoved(state, {payload: scanIds}: PayloadAction<string[]>) {
      scanIds.forEach(scanId => delete state.history[scanId]);
    },
    pendingLookupsSaved(state, {payload}: PayloadAction<PendingLookup[]>) {
      Object.assign(
        state.pendingLookups,
        keyBy(payload, lookup => lookup.id),
      );
    },
    pendingLookupRemoved(state, {payload: lookupId}: PayloadAction<string>) {
      delete state.pendingLookups[lookupId];
    },
    lookupErrorChanged(state, {payload}: PayloadAction<string | null>) {
      state.lookupErrorMessage = payload;
    },
  },
});

export const {
  scansSaved,
  scansRemoved,
  pendingLookupsSaved,
  pendingLookupRemoved,
  lookupErrorChanged,
} = scansSlice.actions;
