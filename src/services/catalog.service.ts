import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {SearchTerm} from '../models/barcode/searchTerm';
import type {Condition, MarketplaceId, Product} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {assertMarketplace} from './productUpdates';
import {fetchSearchPage} from './search.service';
import {PERSISTED_QUERY_ROOT} from './storage/queryPersister';

export type CatalogQueries = ReturnType<typeof createCatalogQueries>;

/**
 * Creates the query options for the catalog data that no verdict depends on.
 * A page of products holds only ASINs: the products go to `addProducts`.
 */
export function createCatalogQueries(
  apiClient: ApiClient,
  marketplaceId: MarketplaceId,
  addProducts: (products: Product[]) => void,
) {
  function extractProducts<Page extends {products: Product[]}>({
    products,
    ...page
  }: Page) {
    products.forEach(product => assertMarketplace(product, marketplaceId));
    addProducts(products);
    return {...page, asins: products.map(product => product.asin)};
  }

  return {
    getSearchQuery: (term: SearchTerm) =>
      infiniteQueryOptions({
        queryKey: [marketplaceId, 'search', term],
        queryFn: async ({pageParam}: {pageParam: string | null}) =>
          extractProducts(await fetchSearchPage(apiClient, term, pageParam)),
        initialPageParam: null,
        getNextPageParam: page => page.nextPageToken,
      }),

    getVariationsQuery: (asin: string) =>
      infiniteQueryOptions({
        queryKey: [marketplaceId, 'variations', asin],
        queryFn: async ({pageParam}: {pageParam: string | null}) =>
          extractProducts(
            await apiClient.get('/products/{asin}/variations', {
              path: {asin},
              query: {pageToken: pageParam},
            }),
          ),
        initialPageParam: null,
        getNextPageParam: page => page.nextPageToken,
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
        queryKey: [PERSISTED_QUERY_ROOT, marketplaceId, 'categories'],
        queryFn: () => apiClient.get('/categories'),
      }),
  };
}
