import type { MatchPage } from '@/types/api';
import { PERSIST_ALL } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';
import { getMatchListKey } from './match-cache';
import { loadMatchPage } from './match-pages';
import type { MatchKind } from './match-updates';

export function useMatchList(kind: MatchKind): PagedQuery<MatchPage> {
  return usePagedQuery<MatchPage>({
    queryKey: getMatchListKey(kind),
    getPage: (cursor) => loadMatchPage(kind, cursor),
    refetchOnWindowFocus: 'always',
    // Structural sharing compares by index, so it would copy every match below one that moved to the top.
    structuralSharing: false,
    ...PERSIST_ALL,
  });
}
