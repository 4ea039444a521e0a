import { noop, type QueryKey } from '@tanstack/react-query';
import { getMatch } from '@/services/matches-service';
import type { Match } from '@/types/api';
import { applyLiveUpdate, invalidateLiveQueries } from '../query/live-updates';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { MATCH_KINDS, type MatchKind, type MatchList, mergeMatch, upsertMatch } from './match-updates';

export const MATCH_SUMMARY_KEY = [...queryKeys.matches, 'summary'];
export const getMatchKey = (matchId: string): QueryKey => [...queryKeys.matches, 'detail', matchId];
export const getMatchListKey = (kind: MatchKind): QueryKey => [...queryKeys.matches, 'list', kind];

function findListedMatch(list: MatchList | undefined, matchId: string): Match | undefined {
  return list?.pages.flatMap((page) => page.items).find((match) => match.id === matchId);
}

/** Returns the cached copy that has seen the most messages. */
export function findCachedMatch(matchId: string): Match | undefined {
  const listedMatches = MATCH_KINDS.map((kind) =>
    findListedMatch(queryClient.getQueryData(getMatchListKey(kind)), matchId),
  );
  return [...listedMatches, queryClient.getQueryData<Match>(getMatchKey(matchId))]
    .filter((match) => match !== undefined)
    .sort((first, second) => second.lastSequence - first.lastSequence)[0];
}

/** Applies the idempotent `update` to each cached copy of `match`, and moves it to its position in the lists. */
export function updateCachedMatch(match: Match, update: (cached: Match) => Match): void {
  const previousUnreadCount = findCachedMatch(match.id)?.unreadCount;
  applyLiveUpdate(getMatchKey(match.id), update);
  for (const kind of MATCH_KINDS) {
    applyLiveUpdate<MatchList>(getMatchListKey(kind), (list) =>
      upsertMatch(list, kind, update(findListedMatch(list, match.id) ?? findCachedMatch(match.id) ?? match)),
    );
  }
  if (update(match).unreadCount !== previousUnreadCount) invalidateLiveQueries(MATCH_SUMMARY_KEY);
}

/** Stores a match from a response or an event. */
export function cacheMatch(match: Match): void {
  updateCachedMatch(match, (cached) => mergeMatch(cached, match));
}

/** Reloads one match instead of the lists. After a failure, the next reconnect corrects the cache. */
export function refreshMatch(matchId: string): void {
  queryClient
    .fetchQuery({ queryKey: getMatchKey(matchId), queryFn: () => getMatch(matchId), staleTime: 0 })
    .then(cacheMatch, noop);
}
