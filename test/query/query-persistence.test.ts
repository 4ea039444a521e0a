import { waitFor } from '@testing-library/react-native';
import { invalidateQueries, queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { getPersistOptions, PERSIST_ALL, startQueryPersistence } from '@/hooks/query/query-persistence';
import { device } from '../support/environment';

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

it.each(['account', 'matches', 'messages'])('restores the query %s after a restart', async (name) => {
  await saveQuery(queryKeys[name], 'data');

  await restartPersistence();

  expect(queryClient.getQueryData(queryKeys[name])).toBe('data');
});

it.each(['account', 'matches', 'messages'])('does not restore the removed query %s', async (name) => {
  await saveQuery(queryKeys[name], 'data');
  await restartPersistence();

  queryClient.removeQueries();
  await waitFor(() => expect(setItem).toHaveBeenCalledTimes(2));
  await restartPersistence();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('restores at most persistedPageCount pages', async () => {
  await saveQuery(queryKeys.myChickens, { pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] }, getPersistOptions(2));

  await restartPersistence();

  expect(queryClient.getQueryData(queryKeys.myChickens)).toEqual({ pages: [1, 2], pageParams: ['a', 'b'] });
});

it('does not write the messages for an invalidation or for the change of another query', async () => {
  await saveQuery(queryKeys.messages, 'data');
  await restartPersistence();

  invalidateQueries(queryKeys.messages);
  await saveQuery(queryKeys.account, 'data');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['query-cache']);
});
