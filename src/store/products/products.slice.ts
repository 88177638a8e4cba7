import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  mergeProductRecord,
  type ProductInputs,
  type ProductRecord,
} from '../../models/product/productRecord';
import type {PartRequests, ProductUpdate} from '../../services/productUpdates';

/** Each field is keyed by `buildProductId`. */
interface ProductsState {
  records: Record<string, ProductRecord>;
  inputs: Record<string, Partial<ProductInputs>>;
  /** Held in memory only, so that a failure is never stored. */
  requests: Record<string, PartRequests>;
}

const initialState: ProductsState = {records: {}, inputs: {}, requests: {}};

export const productsSlice = createSlice({
  name: 'products',
  initialState,
  reducers: {
    productsLoaded(
      state,
      {payload}: PayloadAction<Pick<ProductsState, 'records' | 'inputs'>>,
    ) {
      Object.assign(state, payload);
    },
    productsUpdated(state, {payload}: PayloadAction<ProductUpdate[]>) {
      for (const {productId, answers, requests} of payload) {
        if (answers) {
          state.records[productId] = mergeProductRecord(
            state.records[productId] ?? {},
            answers,
          );
        }
        if (requests) {
          state.requests[productId] ??= {};
          Object.assign(state.requests[productId], requests);
        }
      }
    },
    productInputsSaved(
      state,
      {payload}: PayloadAction<ProductsState['inputs']>,
    ) {
      Object.assign(state.inputs, payload);
    },
  },
});

export const {productsLoaded, productsUpdated, productInputsSaved} =
  productsSlice.actions;
