import {createSelector} from '@reduxjs/toolkit';
import {omit} from 'es-toolkit';

import {getDefaultInputs} from '../../models/pricing/purchaseInputs';
import {
  buildProductId,
  type ProductInputs,
} from '../../models/product/productRecord';
import type {ScanInputs} from '../../models/scans/scan';
import type {Product} from '../../types/api';
import {selectPreferences, selectSellerLink} from '../profile.slice';
import {selectParameters} from '../records.selectors';
import type {RootState} from '../store';

/** Returns the record key of `asin` in the user's current marketplace. */
export function selectProductId(state: RootState, asin: string): string {
  return buildProductId(selectSellerLink(state).marketplaceId, asin);
}

/** Returns the catalog data of `asin`, or null if the phone has none. */
export function selectProduct(state: RootState, asin: string): Product | null {
  return selectProductState(state, asin).record.catalog?.value ?? null;
}

export const selectProductState = createSelector(
  [
    (state: RootState, asin: string) =>
      state.products.records[selectProductId(state, asin)],
    (state: RootState, asin: string) =>
      state.products.requests[selectProductId(state, asin)],
    (state: RootState) => selectSellerLink(state),
  ],
  (record, requests, sellerLink) => ({
    record: record ?? {},
    requests: requests ?? {},
    sellerLink,
  }),
);

export function selectProductInputs(
  state: RootState,
  asin: string,
): Partial<ProductInputs> | undefined {
  return state.products.inputs[selectProductId(state, asin)];
}

/** Returns the inputs of a product for which the user has entered nothing. */
export const selectDefaultInputs = createSelector(
  [
    (state: RootState) => selectParameters(state),
    (state: RootState, isBook: boolean) =>
      isBook ? selectPreferences(state).bookCondition : 'new',
  ],
  (parameters, condition): ScanInputs => ({
    ...omit(getDefaultInputs(parameters), ['weightLb', 'unitsPerListing']),
    condition,
    quantity: 1,
  }),
);

/** Returns the default inputs of `asin` with `overrides` applied. */
export const selectInputs = createSelector(
  [
    (state: RootState, asin: string) =>
      selectDefaultInputs(state, selectProduct(state, asin)?.isBook ?? false),
    (_state: RootState, _asin: string, overrides: Partial<ScanInputs>) =>
      overrides,
  ],
  (defaultInputs, overrides): ScanInputs => ({...defaultInputs, ...overrides}),
);
