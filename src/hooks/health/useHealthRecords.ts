import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createHealthRecords,
  deleteHealthRecord,
  getHealthRecords,
  getHealthSummary,
  updateHealthRecord,
} from '@/services/health-records-service';
import type {
  CreateHealthRecordsRequest,
  HealthRecord,
  HealthRecordBatch,
  HealthRecordPage,
  HealthSummary,
  UpdateHealthRecordRequest,
} from '@/types/api';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

const MUTATION_OPTIONS = {
  meta: { isErrorShownByCaller: true },
  onSuccess: (): void => invalidateQueries(queryKeys.healthRecords, queryKeys.reminders),
};

export function useHealthRecords(chickenId: string): PagedQuery<HealthRecordPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.healthRecords, 'list', chickenId],
    getPage: (cursor) => getHealthRecords(chickenId, cursor),
    ...PERSIST_FIRST_PAGE,
  });
}

export function useHealthSummary(chickenId: string): UseQueryResult<HealthSummary> {
  return useQuery({
    queryKey: [...queryKeys.healthRecords, 'summary', chickenId],
    queryFn: () => getHealthSummary(chickenId),
  });
}

export function useCreateHealthRecords(): UseMutationResult<
  HealthRecordBatch,
  Error,
  CreateHealthRecordsRequest
> {
  return useMutation({ mutationFn: createHealthRecords, ...MUTATION_OPTIONS });
}

export function useUpdateHealthRecord(
  recordId: string,
): UseMutationResult<HealthRecord, Error, UpdateHealthRecordRequest> {
  return useMutation({ mutationFn: (request) => updateHealthRecord(recordId, request), ...MUTATION_OPTIONS });
}

export function useDeleteHealthRecord(recordId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteHealthRecord(recordId), ...MUTATION_OPTIONS });
}
