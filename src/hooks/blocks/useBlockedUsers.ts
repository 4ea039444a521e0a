import { getBlockedUsers } from '@/services/blocks-service';
import type { BlockedUserPage } from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function useBlockedUsers(): PagedQuery<BlockedUserPage> {
  return usePagedQuery({ queryKey: queryKeys.blocks, getPage: getBlockedUsers });
}
