import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {getDefaultCondition} from '../models/product/condition';
import type {Condition, Product, ProductMatches} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {CACHE_DURATION_MS} from './api/queryClient';
import type {CatalogQueries} from './catalog.service';

export const MAX_BATCH_CODES = 20;
const BATCH_TIMEOUT_MS = 60_000;

export interface Catalog {
  apiClient: ApiClient;
  queryClient: QueryClient;
  queries: CatalogQueries;
}

/** Returns the listings of any of `gtins`, best rank first. */
export async function fetchMatches(
  {queryClient, queries}: Catalog,
  gtins: string[],
): Promise<Product[]> {
  const results = await Promise.all(
    gtins.map(gtin => queryClient.fetchQuery(queries.getMatchesQuery(gtin))),
  );
  return mergeMatches(results);
}

/** Returns the cached listings of `gtins` at any age, or null if not cached. */
export function getCachedMatches(
  {queryClient, queries}: Catalog,
  gtins: string[],
): Product[] | null {
  const results = gtins
    .map(gtin =>
      queryClient.getQueryData(queries.getMatchesQuery(gtin).queryKey),
    )
    .filter(result => result !== undefined);
  return results.length === gtins.length ? mergeMatches(results) : null;
}

/** True if everything that a batch would return for `gtins` is freshly cached. */
export function hasFreshLookup(
  catalog: Catalog,
  gtins: string[],
  bookCondition: Condition,
): boolean {
  const {queryClient, queries} = catalog;

  function isFresh({queryKey}: {queryKey: QueryKey}): boolean {
    const state = queryClient.getQueryState(queryKey);
    return (
      state !== undefined &&
      !state.isInvalidated &&
      Date.now() - state.dataUpdatedAt < CACHE_DURATION_MS
    );
  }

  function isProductFresh(product: Product): boolean {
    const condition = getDefaultCondition(product, bookCondition);
    return (
      isFresh(queries.getDetailQuery(product.asin, condition)) &&
      isFresh(queries.getRestrictionQuery(product.asin, condition))
    );
  }

  const products = getCachedMatches(catalog, gtins) ?? [];
  return (
    gtins.every(gtin => isFresh(queries.getMatchesQuery(gtin))) &&
    products.every(isProductFresh)
  );
}

/** Looks up at most `MAX_BATCH_CODES` GTINs and caches every part of the answer. */
export async function fetchBatchIntoCache(
  {apiClient, queryClient, queries}: Catalog,
  gtins: string[],
  bookCondition: Condition,
): Promise<void> {
  const {results} = await apiClient.post('/products/batch', {
    body: {codes: gtins, bookCondition},
    timeoutMs: BATCH_TIMEOUT_MS,
  });
  for (const {code, matches} of results) {
    const products = matches.map(match => match.product);
    queries.assertMarketplace(products);
    for (const {product, restriction} of matches) {
      const {asin, condition} = product;
      queryClient.setQueryData(
        queries.getDetailQuery(asin, condition).queryKey,
        product,
      );
      queryClient.setQueryData(
        queries.getRestrictionQuery(asin, condition).queryKey,
        restriction,
      );
    }
    queryClient.setQueryData(queries.getMatchesQuery(code).queryKey, {
      products,
    });
  }
}

export function listUniqueProducts(results: ProductMatches[]): Product[] {
  const products = results.flatMap(result => result.products);
  return [...new Map(products.map(match => [match.asin, match])).values()];
}

function mergeMatches(results: ProductMatches[]): Product[] {
  return listUniqueProducts(results).sort(
    (first, second) => getSortableRank(first) - getSortableRank(second),
  );
}

function getSortableRank(product: Product): number {
  return product.currentRank ?? Number.MAX_SAFE_INTEGER;
}
