import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getViewing } from '@/services/viewings-service';
import type { Viewing } from '@/types/api';
import { getCachedHistory } from '../chat/message-cache';
import { queryKeys } from '../query/query-keys';

/** A viewing that the chat has loaded is available at once. Without `viewingId` the query is idle. */
export function useViewing(matchId: string, viewingId: string | undefined): UseQueryResult<Viewing> {
  return useQuery({
    queryKey: [...queryKeys.viewings, viewingId],
    queryFn: viewingId ? () => getViewing(viewingId) : skipToken,
    initialData: () =>
      getCachedHistory(matchId)
        ?.messages.flatMap((message) => message.viewing ?? [])
        .find((viewing) => viewing.id === viewingId),
  });
}
