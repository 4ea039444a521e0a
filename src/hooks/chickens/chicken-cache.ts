import type { InfiniteData } from '@tanstack/react-query';
import type { Chicken, ChickenPage } from '@/types/api';
import { applyLiveUpdate } from '../query/live-updates';
import { mapPagedItems } from '../query/paged-cache';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/**
 * Changes the cached copies that show a chicken's favorite state: its detail and its card.
 * A response in flight gets the same change, so that it does not revert it.
 */
export function updateCachedChicken(chickenId: string, fields: Partial<Chicken>): void {
  const updateChicken = (chicken: Chicken): Chicken =>
    chicken.id === chickenId ? { ...chicken, ...fields } : chicken;

  applyLiveUpdate([...queryKeys.chicken, chickenId], updateChicken);
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: queryKeys.discover })) {
    applyLiveUpdate<InfiniteData<ChickenPage>>(queryKey, (data) =>
      mapPagedItems(data, (cards) => cards.map(updateChicken)),
    );
  }
}
