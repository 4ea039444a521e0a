import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createReport } from '@/services/reports-service';
import type { CreateReportRequest } from '@/types/api';

export function useCreateReport(): UseMutationResult<void, Error, CreateReportRequest> {
  return useMutation({ mutationFn: createReport, meta: { isErrorShownByCaller: true } });
}
