import type { QueryKey } from '@tanstack/react-query';
import type { ClutchDetail } from '@/types/api';
import { invalidateQueries, queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

export const getClutchQueryKey = (clutchId: string): QueryKey => [...queryKeys.clutches, 'detail', clutchId];

/** For a write to a clutch or its chicks. Each returns the updated clutch, except for a deletion. */
export const CLUTCH_MUTATION_OPTIONS = {
  meta: { isErrorShownByCaller: true },
  onSuccess: <Result extends ClutchDetail | void>(clutch: Result): void => {
    if (clutch) queryClient.setQueryData(getClutchQueryKey(clutch.id), clutch);
    invalidateQueries(queryKeys.clutches, queryKeys.reminders);
  },
};
