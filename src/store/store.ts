import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';

import type {ApiClient} from '../services/api/apiClient';
import type {UserStorage} from '../services/storage/userStorage';
import {outboxSlice} from './outbox.slice';
import {productsSlice} from './products/products.slice';
import {profileSlice} from './profile.slice';
import {recordsSlice} from './records.slice';
import {salesSlice} from './sales/sales.slice';
import {scansSlice} from './scans/scans.slice';
import {tripsSlice} from './trips/trips.slice';

export interface ThunkServices {
  apiClient: ApiClient;
  queryClient: QueryClient;
  storage: UserStorage;
}

const rootReducer = combineSlices(
  outboxSlice,
  productsSlice,
  profileSlice,
  recordsSlice,
  salesSlice,
  scansSlice,
  tripsSlice,
);

/**
 * Creates one user's store. Its thunks write to storage first and dispatch
 * second, so that the screen never shows what a restart would lose.
 */
export function createStore(services: ThunkServices) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Disabled, because both traverse every stored item on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
