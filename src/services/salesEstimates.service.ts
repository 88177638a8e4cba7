import {queryOptions} from '@tanstack/react-query';
import {chunk} from 'es-toolkit';

import type {CategoryRank, MarketplaceId} from '../types/api';
import type {ApiClient} from './api/apiClient';

const MAX_RANKS_PER_REQUEST = 100;

/** Returns the query for the estimated monthly sales at each of `categoryRanks`. */
export function getSalesEstimatesQuery(
  apiClient: ApiClient,
  marketplaceId: MarketplaceId,
  categoryRanks: CategoryRank[],
) {
  return queryOptions({
    queryKey: ['salesEstimates', marketplaceId, categoryRanks],
    queryFn: async () => {
      const responses = await Promise.all(
        chunk(categoryRanks, MAX_RANKS_PER_REQUEST).map(ranks =>
          apiClient.post('/categories/sales-estimates', {body: {ranks}}),
        ),
      );
      return responses.flatMap(response => response.estimates);
    },
  });
}
