import {QueryClient} from '@tanstack/react-query';

const CACHE_DURATION_MS = 60 * 60 * 1000;

/** Queries whose key starts with this refetch on a live price sheet update. */
export const PRICE_SHEETS_QUERY_ROOT = 'priceSheets';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: CACHE_DURATION_MS,
        gcTime: CACHE_DURATION_MS,
        // The API client does the one retry that the server asks for.
        retry: false,
        // A request is tried even when the phone reports no network.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
