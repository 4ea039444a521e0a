import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unmatchUsers } from '@/services/matches-service';
import type { Match } from '@/types/api';
import { invalidateRelationshipQueries } from '../users/relationship-cache';
import { cacheMatch } from './match-cache';

export function useUnmatch(): UseMutationResult<Match, Error, string> {
  return useMutation({
    mutationFn: unmatchUsers,
    onSuccess: (match) => {
      cacheMatch(match);
      invalidateRelationshipQueries();
    },
  });
}
