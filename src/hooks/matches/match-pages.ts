import type { InfiniteData } from '@tanstack/react-query';
import { getMatchPage } from '@/services/matches-service';
import type { MatchPage } from '@/types/api';
import { queryClient } from '../query/query-client';
import { getMatchListKey } from './match-cache';
import type { MatchKind } from './match-updates';

const LATER_PAGE_MAX_AGE_MS = 60 * 60_000;

/** `fetchedAt` is in epoch milliseconds, and 0 for the first page, so that an unchanged refetch is equal. */
type CachedMatchPage = MatchPage & { fetchedAt: number };

/**
 * A message moves its match to the top, which changes the cursor of each page down to its former one.
 * A cached page whose `cursor` is unchanged therefore has no new message, and a refetch reuses it.
 */
export async function loadMatchPage(kind: MatchKind, cursor: string | undefined): Promise<CachedMatchPage> {
  const list = queryClient.getQueryData<InfiniteData<CachedMatchPage>>(getMatchListKey(kind));
  const cachedPage = cursor && list?.pages[list.pageParams.indexOf(cursor)];
  if (cachedPage && Date.now() - cachedPage.fetchedAt < LATER_PAGE_MAX_AGE_MS) return cachedPage;
  return { ...(await getMatchPage({ kind, cursor })), fetchedAt: cursor ? Date.now() : 0 };
}
