import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { getDevice } from '@/device/device';
import { queryClient } from './query-client';

/** The cache is a copy of server data. Raise the version when a cached shape changes, which discards it. */
const CACHE_VERSION = '1';

/** Query options that keep the data for offline use. */
export const PERSIST_ALL = { gcTime: Infinity, meta: { persist: 'all' } } as const;
export const PERSIST_FIRST_PAGE = { gcTime: Infinity, meta: { persist: 'firstPage' } } as const;

type DehydratedQuery = DehydratedState['queries'][number];

function getPersistedData({ meta, state }: DehydratedQuery): unknown {
  if (meta?.persist !== 'firstPage') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Stores each query as a stale success, so that after a restart it shows at once and is refetched. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: getPersistedData(query),
      status: 'success',
      error: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Loads the offline cache and keeps it up to date until the returned function is called. */
export async function startQueryPersistence(): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: getDevice().cacheStorage,
    key: 'query-cache',
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch((error: unknown) => console.warn('The offline cache was unreadable and was discarded', error));

  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persist !== undefined && query.state.data !== undefined,
    },
  });
}
