import {
  applyFilters,
  getCachedCardIds,
  getDiscoverQueryKey,
  removeSwipedPages,
} from '@/hooks/discover/discover-cache';
import { queryClient } from '@/hooks/query/query-client';
import { buildChicken, buildPage } from '../support/fixtures';

function cachePages(filters, idsByPage) {
  queryClient.setQueryData(getDiscoverQueryKey(filters), {
    pages: idsByPage.map((ids) => buildPage(ids.map((id) => buildChicken({ id })))),
    pageParams: idsByPage.map((_ids, index) => (index === 0 ? undefined : `cursor-${index}`)),
  });
}

afterEach(() => queryClient.clear());

it('removes fully swiped pages and keeps the first page parameter empty', () => {
  cachePages({}, [['a', 'b'], ['c', 'd'], ['e']]);

  removeSwipedPages({}, new Set(['a', 'b', 'c', 'e']));

  expect(getCachedCardIds()).toEqual(['c', 'd', 'e']);
  expect(queryClient.getQueryData(getDiscoverQueryKey({})).pageParams[0]).toBeUndefined();
});

it('keeps the unfiltered and the selected card stack when filters change', () => {
  cachePages({}, [['unfiltered']]);
  cachePages({ sex: 'hen' }, [['hen']]);
  cachePages({ sex: 'rooster' }, [['rooster']]);

  applyFilters({ sex: 'hen' });

  expect(getCachedCardIds()).toEqual(['unfiltered', 'hen']);
});
