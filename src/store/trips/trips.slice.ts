import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Trip} from '../../models/scans/trip';

const initialState: Record<string, Trip> = {};

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    tripsSaved(state, {payload}: PayloadAction<Record<string, Trip>>) {
      Object.assign(state, payload);
    },
    tripsRemoved(state, {payload: tripIds}: PayloadAction<string[]>) {
      tripIds.forEach(tripId => delete state[tripId]);
    },
  },
});

export const {tripsSaved, tripsRemoved} = tripsSlice.actions;
