import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {SalesOverview} from '../../models/sales/salesOverview';
import type {ProductSales} from '../../types/api';

/** The phone's copy of the server's sales summaries. */
export interface SavedSales {
  overview: SalesOverview | null;
  productsByAsin: Record<string, ProductSales>;
}

interface SalesState extends SavedSales {
  isLoaded: boolean;
  hasPullFailed: boolean;
}

const initialState: SalesState = {
  overview: null,
  productsByAsin: {},
  isLoaded: false,
  hasPullFailed: false,
};

export const salesSlice = createSlice({
  name: 'sales',
  initialState,
  reducers: {
    salesReplaced: (_state, {payload}: PayloadAction<SavedSales>) => ({
      ...payload,
      isLoaded: true,
      hasPullFailed: false,
    }),
    salesPullFailed(state) {
      state.hasPullFailed = true;
    },
  },
});

export const {salesReplaced, salesPullFailed} = salesSlice.actions;
