import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {keyBy, without} from 'es-toolkit';

import type {PendingPurchase, Scan} from '../../models/scans/scan';

interface ScansState {
  history: Record<string, Scan>;
  pendingPurchases: Record<string, PendingPurchase>;
  /** The codes that `lookUpCode` is requesting, which the lookup queue skips. */
  directLookupGtins: string[];
  /** The failure that has paused the lookup queue, or null while it runs. */
  lookupError: unknown;
}

const initialState: ScansState = {
  history: {},
  pendingPurchases: {},
  directLookupGtins: [],
  lookupError: null,
};

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scansSaved(state, {payload}: PayloadAction<Scan[]>) {
      Object.assign(
        state.history,
        keyBy(payload, scan => scan.id),
      );
    },
    scansRemoved(state, {payload: scanIds}: PayloadAction<string[]>) {
      scanIds.forEach(scanId => delete state.history[scanId]);
    },
    pendingPurchasesSaved(state, {payload}: PayloadAction<PendingPurchase[]>) {
      Object.assign(
        state.pendingPurchases,
        keyBy(payload, purchase => purchase.id),
      );
    },
    pendingPurchasesRemoved(
      state,
      {payload: purchaseIds}: PayloadAction<string[]>,
    ) {
      purchaseIds.forEach(
        purchaseId => delete state.pendingPurchases[purchaseId],
      );
    },
    directLookupStarted(state, {payload: gtins}: PayloadAction<string[]>) {
      state.directLookupGtins.push(...gtins);
    },
    directLookupEnded(state, {payload: gtins}: PayloadAction<string[]>) {
      state.directLookupGtins = without(state.directLookupGtins, ...gtins);
    },
    lookupErrorChanged(state, {payload}: PayloadAction<unknown>) {
      state.lookupError = payload;
    },
  },
});

export const {
  scansSaved,
  scansRemoved,
  pendingPurchasesSaved,
  pendingPurchasesRemoved,
  directLookupStarted,
  directLookupEnded,
  lookupErrorChanged,
} = scansSlice.actions;
