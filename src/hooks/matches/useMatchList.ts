import { getMatchPage } from '@/services/matches-service';
import type { MatchPage } from '@/types/api';
import { PERSIST_ALL } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';
import { getMatchListKey } from './match-cache';
import type { MatchKind } from './match-updates';

export function useMatchList(kind: MatchKind): PagedQuery<MatchPage> {
  return usePagedQuery({
    queryKey: getMatchListKey(kind),
    getPage: (cursor) => getMatchPage({ kind, cursor }),
    refetchOnWindowFocus: 'always',
    // Structural sharing compares by index, so it would copy every match below one that moved to the top.
    structuralSharing: false,
    ...PERSIST_ALL,
  });
}
