import type {Query, QueryClient} from '@tanstack/react-query';

import type {UserStorage} from './userStorage';

/** Queries whose key starts with this are stored for offline use. */
export const PERSISTED_QUERY_ROOT = 'persisted';

/** Four queries for each of the 500 products in the scan history. */
const MAX_PERSISTED_QUERIES = 2000;

/** Keeps the most recently fetched persisted queries in `storage`. */
export function createQueryPersister(
  queryClient: QueryClient,
  storage: UserStorage,
) {
  // Oldest first, since a Set keeps insertion order.
  const storedHashes = new Set<string>();
  const queryCache = queryClient.getQueryCache();
  queryClient.setQueryDefaults([PERSISTED_QUERY_ROOT], {gcTime: Infinity});

  async function restoreQueries(): Promise<void> {
    const readCollection = await storage.openReader();
    const entries = Object.entries(await readCollection('queryCache')).sort(
      ([, first], [, second]) => first.updatedAtMs - second.updatedAtMs,
    );
    for (const [queryHash, {queryKey, data, updatedAtMs}] of entries) {
      storedHashes.add(queryHash);
      if (queryClient.getQueryData(queryKey) === undefined) {
        queryClient.setQueryData(queryKey, data, {updatedAt: updatedAtMs});
      }
    }
    await evictOldestQueries();
  }

  async function storeQuery({queryHash, queryKey, state}: Query) {
    storedHashes.delete(queryHash);
    storedHashes.add(queryHash);
    await storage.writeValues('queryCache', {
      [queryHash]: {
        queryKey,
        data: state.data,
        updatedAtMs: state.dataUpdatedAt,
      },
    });
    await evictOldestQueries();
  }

  async function evictOldestQueries(): Promise<void> {
    const evictedHashes = [...storedHashes].slice(0, -MAX_PERSISTED_QUERIES);
    for (const queryHash of evictedHashes) {
      storedHashes.delete(queryHash);
      const query = queryCache.get(queryHash);
      if (query?.getObserversCount() === 0) {
        queryCache.remove(query);
      }
    }
    await storage.removeValues('queryCache', evictedHashes);
  }

  /** Stores each result from now on, and returns the unsubscribe function. */
  function subscribeToResults(onError: (error: unknown) => void): () => void {
    return queryCache.subscribe(event => {
      const isNewResult =
        event.type === 'updated' &&
        event.action.type === 'success' &&
        // Only `restoreQueries` sets this, and its data is already stored.
        event.action.dataUpdatedAt === undefined;
      if (isNewResult && event.query.queryKey[0] === PERSISTED_QUERY_ROOT) {
        storage.runExclusive(() => storeQuery(event.query)).catch(onError);
      }
    });
  }

  return {restoreQueries, subscribeToResults};
}
