import { getReceivedLikes, getSentLikes } from '@/services/likes-service';
import type { ChickenPage, ReceivedLikePage } from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function useReceivedLikes(): PagedQuery<ReceivedLikePage> {
  return usePagedQuery({
    queryKey: [...queryKeys.likes, 'received'],
    getPage: getReceivedLikes,
    ...PERSIST_FIRST_PAGE,
  });
}

export function useSentLikes(): PagedQuery<ChickenPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.likes, 'sent'],
    getPage: getSentLikes,
    ...PERSIST_FIRST_PAGE,
  });
}
