import {isEqual, keyBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import {getSupplierKey} from '../../models/buyLists/supplier';
import {
  getTripInputs,
  type Trip,
  type TripSettings,
} from '../../models/scans/trip';
import {getToday} from '../../utils/calendarDate';
import {selectSellerLink} from '../profile.slice';
import {selectAllScans} from '../scans/scans.selectors';
import type {AppThunk} from '../store';
import {selectCurrentTrip} from './trips.selectors';
import {tripsRemoved, tripsSaved} from './trips.slice';

/**
 * Changes the current trip, or starts one. Another store ends the current trip
 * and starts a new one, so that earlier scans stay under their own store.
 */
export function saveTrip(settings: TripSettings): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(() => {
      const currentTrip = selectCurrentTrip(getState());
      const trip: Trip = {
        ...settings,
        id: createUuid(),
        marketplaceId: selectSellerLink(getState()).marketplaceId,
        date: getToday(),
        isEnded: false,
        updatedAt: new Date().toISOString(),
      };
      if (currentTrip === null) {
        return dispatch(writeTrips([trip]));
      }
      const isSameStore =
        getSupplierKey(currentTrip.storeName) ===
        getSupplierKey(trip.storeName);
      if (!isSameStore) {
        return dispatch(writeTrips([{...currentTrip, isEnded: true}, trip]));
      }
      const hasSameInputs = isEqual(
        getTripInputs(currentTrip),
        getTripInputs(trip),
      );
      const {updatedAt} = hasSameInputs ? currentTrip : trip;
      return dispatch(writeTrips([{...trip, id: currentTrip.id, updatedAt}]));
    });
}

export function endTrip(trip: Trip): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(() =>
      dispatch(writeTrips([{...trip, isEnded: true}])),
    );
}

/** Stores `trips`, and removes the trips of earlier days that no scan refers to. */
function writeTrips(trips: Trip[]): AppThunk {
  return async (dispatch, getState, {storage}) => {
    const tripsById = keyBy(trips, trip => trip.id);
    await storage.writeValues('trips', tripsById);
    dispatch(tripsSaved(tripsById));

    const usedIds = new Set(
      selectAllScans(getState()).map(scan => scan.tripId),
    );
    const unusedIds = Object.values(getState().trips)
      .filter(trip => trip.date !== getToday() && !usedIds.has(trip.id))
      .map(trip => trip.id);
    await storage.removeValues('trips', unusedIds);
    dispatch(tripsRemoved(unusedIds));
  };
}
