import { hashKey, noop, type Query, type QueryKey } from '@tanstack/react-query';
import { invalidateQueries, queryClient } from './query-client';

function getPendingFetch(query: Query | undefined): Promise<unknown> | undefined {
  return query?.state.fetchStatus === 'idle' ? undefined : query?.promise;
}

/**
 * Applies a socket event to a query's data. A fetch in flight may have read the server before the event,
 * so `update` runs again on its result and must be idempotent.
 */
export function applyLiveUpdate<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  function updateData(): void {
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data === undefined) return;
    const updatedData = update(data);
    if (updatedData !== data) queryClient.setQueryData(queryKey, updatedData);
  }
  updateData();
  getPendingFetch(queryClient.getQueryCache().get(hashKey(queryKey)))?.then(updateData, noop);
}

/** Invalidates the queries under `queryKey` after events may have been lost. */
export function invalidateLiveQueries(queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    // An invalidation restarts a refetch, but only joins a first fetch, whose result may predate the loss.
    const firstFetch = query.state.data === undefined ? getPendingFetch(query) : undefined;
    firstFetch?.then(() => invalidateQueries(query.queryKey), noop);
  }
  invalidateQueries(queryKey);
}
