import type {Query, QueryClient} from '@tanstack/react-query';

import type {UserStorage} from './userStorage';

/** Queries whose key starts with this are stored for offline use, and never evicted. */
export const PERSISTED_QUERY_ROOT = 'persisted';

/** Keeps the latest result of each persisted query in `storage`. */
export function createQueryPersister(
  queryClient: QueryClient,
  storage: UserStorage,
) {
  /** The `dataUpdatedAt` of each stored query, by its hash. */
  const storedTimesMs = new Map<string, number>();
  queryClient.setQueryDefaults([PERSISTED_QUERY_ROOT], {gcTime: Infinity});

  async function restoreQueries(): Promise<void> {
    const readCollection = await storage.openReader();
    const entries = Object.entries(await readCollection('queryCache'));
    for (const [queryHash, {queryKey, data, updatedAtMs}] of entries) {
      if (queryClient.getQueryData(queryKey) === undefined) {
        storedTimesMs.set(queryHash, updatedAtMs);
        queryClient.setQueryData(queryKey, data, {updatedAt: updatedAtMs});
      }
    }
  }

  function hasUnstoredData({queryKey, queryHash, state}: Query): boolean {
    return (
      queryKey[0] === PERSISTED_QUERY_ROOT &&
      state.data !== undefined &&
      state.dataUpdatedAt !== storedTimesMs.get(queryHash)
    );
  }

  function storeQuery({queryHash, queryKey, state}: Query): Promise<void> {
    const updatedAtMs = state.dataUpdatedAt;
    storedTimesMs.set(queryHash, updatedAtMs);
    return storage.runExclusive(() =>
      storage.writeValues('queryCache', {
        [queryHash]: {queryKey, data: state.data, updatedAtMs},
      }),
    );
  }

  /** Stores each result from now on, and returns the unsubscribe function. */
  function subscribeToResults(onError: (error: unknown) => void): () => void {
    return queryClient.getQueryCache().subscribe(({query}) => {
      if (hasUnstoredData(query)) {
        storeQuery(query).catch(onError);
      }
    });
  }

  return {restoreQueries, subscribeToResults};
}
