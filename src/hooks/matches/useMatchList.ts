import { replaceEqualDeep } from '@tanstack/react-query';
import type { MatchPage } from '@/types/api';
import { PERSIST_ALL } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';
import { getMatchListKey } from './match-cache';
import { loadMatchPage } from './match-pages';
import type { MatchKind } from './match-updates';

/** The default structural sharing compares by index, so it would copy every match below one that moved up. */
function reuseEqualList(cachedList: unknown, list: unknown): unknown {
  return replaceEqualDeep(cachedList, list) === cachedList ? cachedList : list;
}

export function useMatchList(kind: MatchKind): PagedQuery<MatchPage> {
  return usePagedQuery<MatchPage>({
    queryKey: getMatchListKey(kind),
    getPage: (cursor) => loadMatchPage(kind, cursor),
    refetchOnWindowFocus: 'always',
    structuralSharing: reuseEqualList,
    ...PERSIST_ALL,
  });
}
