import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getMatch } from '@/services/matches-service';
import type { Match } from '@/types/api';
import { findCachedMatch, getMatchKey } from './match-cache';

/** A listed match is available at once, and offline. */
export function useMatch(matchId: string): UseQueryResult<Match> {
  return useQuery({
    queryKey: getMatchKey(matchId),
    queryFn: () => getMatch(matchId),
    initialData: () => findCachedMatch(matchId),
    staleTime: 0,
  });
}
