import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {Condition, Product, SellerLink} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {ApiError} from './api/apiError';
import {CACHE_DURATION_MS} from './api/queryClient';
import {PERSISTED_QUERY_ROOT} from './storage/queryPersister';

export type CatalogQueries = ReturnType<typeof createCatalogQueries>;

/**
 * Creates the query options for product data. Every key holds the marketplace,
 * so that one marketplace's figures are never shown in another.
 */
export function createCatalogQueries(
  apiClient: ApiClient,
  {marketplaceId, sellerId, linkedAt}: SellerLink,
) {
  const persistedRoot = [PERSISTED_QUERY_ROOT, marketplaceId];

  /** Another phone can change the marketplace before this one is told. */
  function assertMarketplace(products: Product[]): void {
    if (products.some(product => product.marketplaceId !== marketplaceId)) {
      throw new ApiError('marketplace_changed', null);
    }
  }

  function checkMatches<Body extends {products: Product[]}>(body: Body): Body {
    assertMarketplace(body.products);
    return body;
  }

  function getFeesKey(asin: string) {
    return [marketplaceId, 'fees', sellerId, asin];
  }

  return {
    assertMarketplace,
    getFeesKey,

    getMatchesQuery: (gtin: string) =>
      queryOptions({
        queryKey: [...persistedRoot, 'matches', gtin],
        // The server then fetches offers and fees while its response travels.
        queryFn: () =>
          apiClient
            .get('/products/by-upc/{upc}', {
              path: {upc: gtin},
              query: {prefetch: true},
            })
            .then(checkMatches),
      }),

    getSearchQuery: (searchText: string) =>
      infiniteQueryOptions({
        queryKey: [marketplaceId, 'search', searchText],
        queryFn: ({pageParam}: {pageParam: string | null}) =>
          apiClient
            .get('/products/search', {
              query: {q: searchText, pageToken: pageParam},
            })
            .then(checkMatches),
        initialPageParam: null,
        getNextPageParam: page => page.nextPageToken,
      }),

    getDetailQuery: (asin: string, condition: Condition) =>
      queryOptions({
        queryKey: [...persistedRoot, 'detail', asin, condition],
        queryFn: async () => {
          const product = await apiClient.get('/products/{asin}', {
            path: {asin},
            query: {condition},
          });
          assertMarketplace([product]);
          return product;
        },
        // A batch lookup leaves out the offers, which Product Detail then fetches.
        staleTime: query =>
          query.state.data?.offerSummary ? CACHE_DURATION_MS : 0,
      }),

    getFeesQuery: (asin: string, price: string) =>
      queryOptions({
        queryKey: [...getFeesKey(asin), price],
        queryFn: () =>
          apiClient.get('/products/{asin}/fees', {
            path: {asin},
            query: {price},
          }),
      }),

    /** `refresh` bypasses the server's cache. */
    getRestrictionQuery: (asin: string, condition: Condition, refresh?: true) =>
      queryOptions({
        queryKey: [
          ...persistedRoot,
          'restriction',
          {sellerId, linkedAt},
          asin,
          condition,
        ],
        queryFn: () =>
          apiClient.get('/products/{asin}/restriction', {
            path: {asin},
            query: {condition, refresh},
          }),
      }),

    getEligibilityQuery: (asin: string) =>
      queryOptions({
        queryKey: [...persistedRoot, 'eligibility', asin],
        queryFn: () =>
          apiClient.get('/products/{asin}/eligibility', {path: {asin}}),
      }),

    getRankHistoryQuery: (asin: string) =>
      queryOptions({
        queryKey: [marketplaceId, 'rankHistory', asin],
        queryFn: () =>
          apiClient.get('/products/{asin}/rank-history', {path: {asin}}),
      }),

    getEbayQuery: (asin: string, condition: Condition) =>
      queryOptions({
        queryKey: [marketplaceId, 'ebay', asin, condition],
        queryFn: () =>
          apiClient.get('/products/{asin}/ebay', {
            path: {asin},
            query: {condition},
          }),
      }),

    getCategoriesQuery: () =>
      queryOptions({
        queryKey: [...persistedRoot, 'categories'],
        queryFn: () => apiClient.get('/categories'),
      }),
  };
}
