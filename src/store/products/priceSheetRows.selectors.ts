import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {
  buildEvaluatedRow,
  type EvaluatedRow,
  evaluateMatch,
} from '../../models/priceSheets/priceSheetResults';
import type {ProductInputs} from '../../models/product/productRecord';
import type {Ownership} from '../../models/verdict/ownership';
import type {
  RowMatch,
  RowResult,
  SellerLinkStatus,
  UserParameters,
} from '../../types/api';
import {selectSellerLink} from '../profile.slice';
import {selectItems, selectParameters} from '../records.selectors';
import {selectOwnership} from '../sales/sales.selectors';
import type {RootState} from '../store';
import {selectProductInputs} from './products.selectors';

/**
 * Creates a selector that judges `rows` with the user's parameters, product
 * inputs and stock. There can be 20,000 rows, so it skips unrelated changes.
 */
export function createEvaluatedRowsSelector(rows: RowResult[]) {
  return lruMemoize(
    (state: RootState) => rows.map(row => selectEvaluatedRow(state, row)),
    (first: RootState, second: RootState) =>
      shallowEqual(selectSources(first), selectSources(second)),
  );
}

/** Selects every part of the state that `selectEvaluatedRow` reads. */
function selectSources(state: RootState) {
  return [
    selectParameters(state),
    selectSellerLink(state),
    selectItems(state),
    state.products.inputs,
    state.sales,
  ];
}

function selectEvaluatedRow(state: RootState, row: RowResult): EvaluatedRow {
  const verdicts = row.matches.map(match =>
    evaluateMatchOnce(
      row,
      match,
      selectProductInputs(state, match.product.asin),
      selectOwnership(state, match.product.asin),
      selectParameters(state),
      selectSellerLink(state).status,
    ),
  );
  return buildEvaluatedRow(row, verdicts);
}

const evaluateMatchOnce = weakMapMemoize(
  (
    row: RowResult,
    match: RowMatch,
    productInputs: Partial<ProductInputs> | undefined,
    ownership: Ownership | null,
    parameters: UserParameters,
    sellerLinkStatus: SellerLinkStatus,
  ) =>
    evaluateMatch(
      {row, match, productInputs},
      {ownership, parameters, sellerLinkStatus},
    ),
);
