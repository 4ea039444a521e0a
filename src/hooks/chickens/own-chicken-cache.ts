import type { Chicken } from '@/types/api';
import { updatePagedItems } from '../query/paged-cache';
import { invalidateQueries, queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

function invalidateOwnChickenQueries(): void {
  const { myChickens, users, search, matches, likes, pedigrees, clutches, healthRecords, reminders } =
    queryKeys;
  invalidateQueries(myChickens, users, search, matches, likes, pedigrees, clutches, healthRecords, reminders);
}

/** My Chickens shows the change at once, however long its refetch takes. */
export function cacheSavedChicken(chicken: Chicken, { isNew }: { isNew: boolean }): void {
  queryClient.setQueryData([...queryKeys.chicken, chicken.id], chicken);
  updatePagedItems<Chicken>(queryKeys.myChickens, (chickens, pageIndex) =>
    isNew && pageIndex === 0
      ? [chicken, ...chickens.filter(({ id }) => id !== chicken.id)]
      : chickens.map((item) => (item.id === chicken.id ? chicken : item)),
  );
  invalidateOwnChickenQueries();
}

export function removeCachedChicken(chickenId: string): void {
  queryClient.removeQueries({ queryKey: [...queryKeys.chicken, chickenId] });
  updatePagedItems<Chicken>(queryKeys.myChickens, (chickens) =>
    chickens.filter(({ id }) => id !== chickenId),
  );
  invalidateOwnChickenQueries();
}
