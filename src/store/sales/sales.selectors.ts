import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy, keyBy, orderBy} from 'es-toolkit';

import {
  countUnshippedUnits,
  type OwnedProduct,
} from '../../models/sales/ownedProduct';
import type {SalesOverview} from '../../models/sales/salesOverview';
import type {ImportedProduct} from '../../models/sales/stockReport';
import type {Ownership} from '../../models/verdict/ownership';
import type {BuyItem, ImportStatus, ProductSales} from '../../types/api';
import {getToday} from '../../utils/calendarDate';
import {selectCurrency, selectSellerLink} from '../profile.slice';
import {selectItems, selectItemsInCurrency} from '../records.selectors';
import type {RootState} from '../store';

const EMPTY_RECORD = {};

/** Selects the saved overview, unless it is of a seller or store that is no longer linked. */
export function selectSalesOverview(state: RootState): SalesOverview | null {
  const {sellerId, currency} = selectSellerLink(state);
  const {overview} = state.sales;
  const isOfAnotherStore =
    overview?.results && overview.results.currency !== currency;
  return overview?.sellerId === sellerId && !isOfAnotherStore ? overview : null;
}

/** Selects the import's status, or null until the server has reported one. */
export function selectImportStatus(state: RootState): ImportStatus | null {
  switch (selectSellerLink(state).status) {
    case 'unlinked':
      return 'unlinked';
    case 'expired':
      return 'relink_required';
    case 'linked':
      return selectSalesOverview(state)?.salesImport.status ?? null;
  }
}

/** False while Amazon has never answered for the seller's stock. */
export function selectIsStockKnown(state: RootState): boolean {
  return Boolean(selectSalesOverview(state)?.salesImport.inventoryImportedAt);
}

export const selectItemsById = createSelector(selectItems, items =>
  keyBy(items, item => item.id),
);

function selectSalesByAsin(state: RootState): Record<string, ProductSales> {
  return selectSalesOverview(state) ? state.sales.productsByAsin : EMPTY_RECORD;
}

function selectMatchedCounts(state: RootState): Record<string, number> {
  return (
    selectSalesOverview(state)?.results?.matchedCountsByItemId ?? EMPTY_RECORD
  );
}

const selectPurchasesByAsin = createSelector(
  (state: RootState) => selectItemsInCurrency(state, selectCurrency(state)),
  items => groupBy(items, item => item.asin),
);

function sortNewestFirst(purchases: BuyItem[] = []): BuyItem[] {
  return orderBy(purchases, ['purchaseDate', 'createdAt'], ['desc', 'desc']);
}

/** Selects what the user bought, holds and sold of `asin`, or null if there is nothing. */
export const selectOwnedProduct = createSelector(
  [
    (state: RootState, asin: string) => selectPurchasesByAsin(state)[asin],
    (state: RootState, asin: string) => selectSalesByAsin(state)[asin] ?? null,
    selectMatchedCounts,
  ],
  (purchases, sales, matchedCountsByItemId): OwnedProduct | null =>
    purchases || sales
      ? {purchases: sortNewestFirst(purchases), sales, matchedCountsByItemId}
      : null,
);

/** Selects every product that has stock or sales at Amazon. */
export const selectImportedProducts = createSelector(
  [selectSalesByAsin, selectPurchasesByAsin, selectMatchedCounts],
  (salesByAsin, purchasesByAsin, matchedCountsByItemId): ImportedProduct[] =>
    Object.values(salesByAsin).map(sales => ({
      purchases: sortNewestFirst(purchasesByAsin[sales.asin]),
      sales,
      matchedCountsByItemId,
    })),
);

// Memoized, so that equal counts give one object and a verdict is not evaluated again.
const buildOwnership = weakMapMemoize(
  (
    inStockCount: number,
    inboundCount: number,
    soldCount: number,
    unshippedCount: number,
  ): Ownership => ({
    inStockCount,
    inboundCount,
    soldCount,
    unshippedCount,
  }),
);

/** Selects the verdict's input for `asin`. */
export function selectOwnership(
  state: RootState,
  asin: string,
): Ownership | null {
  const product = selectOwnedProduct(state, asin);
  return (
    product &&
    buildOwnership(
      product.sales?.inStockCount ?? 0,
      product.sales?.inboundCount ?? 0,
      product.sales?.recentSoldCount ?? 0,
      countUnshippedUnits(product, getToday()),
    )
  );
}
