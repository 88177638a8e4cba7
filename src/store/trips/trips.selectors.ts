import {createSelector} from '@reduxjs/toolkit';

import {getTripInputs, type Trip} from '../../models/scans/trip';
import {getToday} from '../../utils/calendarDate';
import {selectSellerLink} from '../profile.slice';
import {NO_SCAN_CONTEXT, type ScanContext} from '../scans/scans.thunks';
import type {RootState} from '../store';

/** The current trip and every past trip that a scan refers to, by id. */
export function selectTripsById(
  state: RootState,
): Partial<Record<string, Trip>> {
  return state.trips;
}

/** Returns the trip of `today` in the user's marketplace, or null if none is in progress. */
export function selectCurrentTrip(
  state: RootState,
  today = getToday(),
): Trip | null {
  const {marketplaceId} = selectSellerLink(state);
  const currentTrip = Object.values(state.trips).find(
    trip =>
      trip.date === today &&
      trip.marketplaceId === marketplaceId &&
      !trip.isEnded,
  );
  return currentTrip ?? null;
}

/** Returns what a scan made on `today` copies from the current trip. */
export const selectScanContext = createSelector(
  (state: RootState, today: string) => selectCurrentTrip(state, today),
  (trip): ScanContext =>
    trip
      ? {
          tripId: trip.id,
          inputs: getTripInputs(trip),
          updatedAt: trip.updatedAt,
        }
      : NO_SCAN_CONTEXT,
);
