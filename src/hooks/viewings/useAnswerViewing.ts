import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { answerViewing, type ViewingAnswer } from '@/services/viewings-service';
import type { Viewing } from '@/types/api';
import { cacheViewing } from '../chat/message-cache';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

export function useAnswerViewing(viewingId: string): UseMutationResult<Viewing, Error, ViewingAnswer> {
  return useMutation({
    mutationFn: (answer) => answerViewing(viewingId, answer),
    onSuccess: (viewing) => cacheViewing(viewing),
    // The usual cause of a rejection is that the other user changed the viewing first.
    onError: () => invalidateQueries(queryKeys.messages),
    onSettled: () => invalidateQueries(queryKeys.matches, queryKeys.reminders),
  });
}
