import { useQuery } from '@tanstack/react-query';
import { getMatchSummary } from '@/services/matches-service';
import { PERSIST_ALL } from '../query/query-persistence';
import { usePagedItems } from '../query/usePagedQuery';
import { MATCH_SUMMARY_KEY } from './match-cache';
import { useMatchList } from './useMatchList';

/** The number of unread messages in all chats. It costs a request only while some chats are not loaded. */
export function useUnreadCount(): number {
  const conversations = useMatchList('conversation');
  const loadedCount = usePagedItems(conversations).reduce((sum, match) => sum + match.unreadCount, 0);
  const summary = useQuery({
    queryKey: MATCH_SUMMARY_KEY,
    queryFn: getMatchSummary,
    enabled: conversations.hasNextPage,
    refetchOnWindowFocus: 'always',
    ...PERSIST_ALL,
  });
  return conversations.hasNextPage && summary.data ? summary.data.unreadCount : loadedCount;
}
