import type { Chicken } from '@/types/api';
import { updatePagedItems } from '../query/paged-cache';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** Changes the cached copies that show a chicken's like and favorite state: its detail and its card. */
export function updateCachedChicken(chickenId: string, fields: Partial<Chicken>): void {
  queryClient.setQueryData<Chicken>(
    [...queryKeys.chicken, chickenId],
    (chicken) => chicken && { ...chicken, ...fields },
  );
  updatePagedItems<Chicken>(queryKeys.discover, (chickens) =>
    chickens.map((chicken) => (chicken.id === chickenId ? { ...chicken, ...fields } : chicken)),
  );
}
