import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unmatchUsers } from '@/services/matches-service';
import type { Match } from '@/types/api';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { cacheMatch } from './match-cache';

export function useUnmatch(): UseMutationResult<Match, Error, string> {
  return useMutation({
    mutationFn: unmatchUsers,
    onSuccess: (match) => {
      cacheMatch(match);
      // An unmatch cancels the future viewings.
      invalidateQueries(queryKeys.messages, queryKeys.reminders, queryKeys.users);
    },
  });
}
