import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { proposeViewing } from '@/services/viewings-service';
import type { ProposeViewingRequest, Viewing } from '@/types/api';
import { cacheViewing } from '../chat/message-cache';
import { refreshMatch } from '../matches/match-cache';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

export type ViewingProposal = Omit<ProposeViewingRequest, 'clientId'>;

export function useProposeViewing(matchId: string): UseMutationResult<Viewing, Error, ViewingProposal> {
  const clientIds = useRef<Record<string, string>>({});
  return useMutation({
    mutationFn: ({ supersedesId, ...proposal }) => {
      // A retry after a lost response must not create a second viewing, and an edited proposal must not be ignored.
      // That retry may lack `supersedesId`, because the first request has superseded the viewing.
      const clientId = (clientIds.current[JSON.stringify(proposal)] ??= randomUUID());
      return proposeViewing(matchId, { ...proposal, supersedesId, clientId });
    },
    meta: { isErrorShownByCaller: true },
    onError: () => invalidateQueries(queryKeys.viewings),
    onSuccess: (viewing) => {
      cacheViewing(viewing);
      refreshMatch(matchId);
      invalidateQueries(queryKeys.reminders);
    },
  });
}
