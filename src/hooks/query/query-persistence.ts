import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryMeta } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { getDevice } from '@/device/device';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

/** The cache is a copy of server data. Raise the version when a cached shape changes, which discards it. */
const CACHE_VERSION = '2';
/**
 * The cache can reach megabytes, so it is split, and a change serializes only its own part.
 * Messages are partitioned by the first hexadecimal digit of the match id.
 */
const STORAGE_KEYS = [
  'query-cache',
  'match-cache',
  ...Array.from('0123456789abcdef', (digit) => `message-cache-${digit}`),
];

/** Query options that keep the data for offline use. */
export const PERSIST_ALL = { gcTime: Infinity, meta: { isPersisted: true } } as const;
export const PERSIST_FIRST_PAGE = getPersistOptions(1);

export function getPersistOptions(persistedPageCount: number): { gcTime: number; meta: QueryMeta } {
  return { ...PERSIST_ALL, meta: { isPersisted: true, persistedPageCount } };
}

type DehydratedQuery = DehydratedState['queries'][number];

function getPersistedData({ meta, state }: DehydratedQuery): unknown {
  const pageCount = meta?.persistedPageCount;
  if (!pageCount) return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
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

function getStorageKey({ queryKey: [root, matchId] }: Query): string {
  if (root === queryKeys.matches[0]) return 'match-cache';
  return root === queryKeys.messages[0] ? `message-cache-${String(matchId).charAt(0)}` : 'query-cache';
}

async function startPersister(storageKey: string): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: getDevice().cacheStorage,
    key: storageKey,
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  const shouldDehydrateQuery = (query: Query): boolean =>
    query.meta?.isPersisted === true && query.state.data !== undefined && getStorageKey(query) === storageKey;

  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch((error: unknown) =>
    console.warn(`Offline cache ${storageKey} was unreadable and was discarded`, error),
  );

  // persistQueryClientSubscribe would also save at each fetch and invalidation of any query.
  const queryCache = queryClient.getQueryCache();
  const savedData = new WeakMap(queryCache.getAll().map((query) => [query, query.state.data]));
  return queryCache.subscribe(({ type, query }) => {
    if (!shouldDehydrateQuery(query)) return;
    if (type !== 'removed' && query.state.data === savedData.get(query)) return;
    savedData.set(query, query.state.data);
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  });
}

/** Loads the offline cache and keeps it up to date until the returned function is called. */
export async function startQueryPersistence(): Promise<() => void> {
  const stopFunctions = await Promise.all(STORAGE_KEYS.map(startPersister));
  return () => stopFunctions.forEach((stopPersister) => stopPersister());
}
