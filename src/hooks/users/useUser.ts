import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getUser, getUserChickens } from '@/services/users-service';
import type { ChickenPage, UserDetail } from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function useUser(userId: string): UseQueryResult<UserDetail> {
  return useQuery({ queryKey: [...queryKeys.users, userId], queryFn: () => getUser(userId) });
}

export function useUserChickens(userId: string): PagedQuery<ChickenPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.users, userId, 'chickens'],
    getPage: (cursor) => getUserChickens(userId, cursor),
  });
}
