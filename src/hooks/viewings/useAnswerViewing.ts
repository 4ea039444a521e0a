import { noop, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { answerViewing, getViewing, type ViewingAnswer } from '@/services/viewings-service';
import type { Viewing } from '@/types/api';
import { cacheViewing } from '../chat/message-cache';
import { refreshMatch } from '../matches/match-cache';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

export function useAnswerViewing({ id, matchId }: Viewing): UseMutationResult<Viewing, Error, ViewingAnswer> {
  return useMutation({
    mutationFn: (answer) => answerViewing(id, answer),
    onSuccess: cacheViewing,
    // The other user may have changed the viewing first, or only the response was lost.
    onError: () => void getViewing(id).then(cacheViewing, noop),
    onSettled: () => {
      refreshMatch(matchId);
      invalidateQueries(queryKeys.reminders);
    },
  });
}
