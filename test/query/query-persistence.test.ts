import { waitFor } from '@testing-library/react-native';
import { invalidateQueries, queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { getPersistOptions, PERSIST_ALL, startQueryPersistence } from '@/hooks/query/query-persistence';
import { device } from '../support/environment';

const [firstChatKey, secondChatKey] = ['0a', 'fb'].map((matchId) => [...queryKeys.messages, matchId]);
const PARTITIONED_KEYS = [queryKeys.account, queryKeys.matches, firstChatKey, secondChatKey].map(
  (queryKey) => ({ queryKey }),
);

let stopPersistence;
let setItem;

beforeEach(async () => {
  setItem = jest.spyOn(device.cacheStorage, 'setItem');
  stopPersistence = await startQueryPersistence();
});

afterEach(() => {
  stopPersistence();
  queryClient.clear();
});

async function saveQuery(queryKey, data, options = PERSIST_ALL) {
  setItem.mockClear();
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, ...options });
  await waitFor(() => expect(setItem).toHaveBeenCalled());
}

async function restartPersistence() {
  stopPersistence();
  queryClient.clear();
  stopPersistence = await startQueryPersistence();
}

it.each(PARTITIONED_KEYS)('restores the query $queryKey after a restart', async ({ queryKey }) => {
  await saveQuery(queryKey, 'data');

  await restartPersistence();

  expect(queryClient.getQueryData(queryKey)).toBe('data');
});

it.each(PARTITIONED_KEYS)('does not restore the removed query $queryKey', async ({ queryKey }) => {
  await saveQuery(queryKey, 'data');
  await restartPersistence();

  queryClient.removeQueries();
  await waitFor(() => expect(setItem).toHaveBeenCalledTimes(2));
  await restartPersistence();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('restores at most persistedPageCount pages', async () => {
  await saveQuery(
    queryKeys.myChickens,
    { pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] },
    getPersistOptions(2),
  );

  await restartPersistence();

  expect(queryClient.getQueryData(queryKeys.myChickens)).toEqual({ pages: [1, 2], pageParams: ['a', 'b'] });
});

it('does not write a chat for an invalidation, unchanged data or a change to another chat', async () => {
  await saveQuery(firstChatKey, 'data');
  await restartPersistence();

  invalidateQueries(queryKeys.messages);
  queryClient.setQueryData(firstChatKey, 'data');
  await saveQuery(secondChatKey, 'data');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['message-cache-f']);
});
