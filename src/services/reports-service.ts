import type { CreateReportRequest } from '@/types/api';
import { httpClient } from './http-client';

export function createReport(request: CreateReportRequest): Promise<void> {
  return httpClient.post('/reports', request);
}
