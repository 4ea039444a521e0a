import { useQuery } from '@tanstack/react-query';
import { getMatchSummary } from '@/services/matches-service';
import { queryKeys } from '../query/query-keys';
import { PERSIST_ALL } from '../query/query-persistence';

/** The number of unread messages in all chats. */
export function useUnreadCount(): number {
  const summary = useQuery({
    queryKey: [...queryKeys.matches, 'summary'],
    queryFn: getMatchSummary,
    ...PERSIST_ALL,
  });
  return summary.data?.unreadCount ?? 0;
}
