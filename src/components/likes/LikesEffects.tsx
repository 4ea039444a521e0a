import { invalidateQueries } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { useSocketEvent } from '@/hooks/session/session-services';

/** A match removes the other user from the received likes, and adds the chat button to that user's page. */
export function LikesEffects(): null {
  useSocketEvent('match:new', () => invalidateQueries(queryKeys.likes, queryKeys.users));
  return null;
}
