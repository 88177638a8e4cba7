import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {
  CategoryList,
  Condition,
  EbaySummary,
  FbaEligibility,
  FeeEstimateResult,
  Product,
  ProductDetail,
  ProductMatches,
  ProductSearchPage,
  RankHistory,
  Restriction,
  SellerLink,
} from '../types/api';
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

  async function fetchJson<Body>(path: string, params?: object): Promise<Body> {
    const response = await apiClient.get<Body>(path, {params});
    return response.data;
  }

  /** Another phone can change the marketplace before this one is told. */
  function assertMarketplace(products: Product[]): void {
    if (products.some(product => product.marketplaceId !== marketplaceId)) {
      throw new ApiError('marketplace_changed', null);
    }
  }

  async function fetchProducts<Body extends ProductMatches | ProductDetail>(
    path: string,
    params: object,
  ): Promise<Body> {
    const body = await fetchJson<Body>(path, params);
    assertMarketplace('products' in body ? body.products : [body]);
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
          fetchProducts<ProductMatches>(`/products/by-upc/${gtin}`, {
            prefetch: true,
          }),
      }),

    getSearchQuery: (searchText: string) =>
      infiniteQueryOptions({
        queryKey: [marketplaceId, 'search', searchText],
        queryFn: ({pageParam}: {pageParam: string | null}) =>
          fetchProducts<ProductSearchPage>('/products/search', {
            q: searchText,
            pageToken: pageParam,
          }),
        initialPageParam: null,
        getNextPageParam: page => page.nextPageToken,
      }),

    getDetailQuery: (asin: string, condition: Condition) =>
      queryOptions({
        queryKey: [...persistedRoot, 'detail', asin, condition],
        queryFn: () =>
          fetchProducts<ProductDetail>(`/products/${asin}`, {condition}),
        // A batch lookup leaves out the offers, which Product Detail then fetches.
        staleTime: query =>
          query.state.data?.offerSummary ? CACHE_DURATION_MS : 0,
      }),

    getFeesQuery: (asin: string, price: string) =>
      queryOptions({
        queryKey: [...getFeesKey(asin), price],
        queryFn: () =>
          fetchJson<FeeEstimateResult>(`/products/${asin}/fees`, {price}),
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
          fetchJson<Restriction>(`/products/${asin}/restriction`, {
            condition,
            refresh,
          }),
      }),

    getEligibilityQuery: (asin: string) =>
      queryOptions({
        queryKey: [...persistedRoot, 'eligibility', asin],
        queryFn: () =>
          fetchJson<FbaEligibility>(`/products/${asin}/eligibility`),
      }),

    getRankHistoryQuery: (asin: string) =>
      queryOptions({
        queryKey: [marketplaceId, 'rankHistory', asin],
        queryFn: () => fetchJson<RankHistory>(`/products/${asin}/rank-history`),
      }),

    getEbayQuery: (asin: string, condition: Condition) =>
      queryOptions({
        queryKey: [marketplaceId, 'ebay', asin, condition],
        queryFn: () =>
          fetchJson<EbaySummary>(`/products/${asin}/ebay`, {condition}),
      }),

    getCategoriesQuery: () =>
      queryOptions({
        queryKey: [...persistedRoot, 'categories'],
        queryFn: () => fetchJson<CategoryList>('/categories'),
      }),
  };
}
