import type {
  CreateHealthRecordsRequest,
  HealthRecord,
  HealthRecordBatch,
  HealthRecordPage,
  HealthSummary,
  UpdateHealthRecordRequest,
} from '@/types/api';
import { httpClient } from './http-client';

export function getHealthRecords(chickenId: string, cursor?: string): Promise<HealthRecordPage> {
  return httpClient.get(`/chickens/${chickenId}/health-records`, { cursor });
}

export function getHealthSummary(chickenId: string): Promise<HealthSummary> {
  return httpClient.get(`/chickens/${chickenId}/health-summary`);
}

export function createHealthRecords(request: CreateHealthRecordsRequest): Promise<HealthRecordBatch> {
  return httpClient.post('/health-records', request);
}

export function updateHealthRecord(
  recordId: string,
  request: UpdateHealthRecordRequest,
): Promise<HealthRecord> {
  return httpClient.patch(`/health-records/${recordId}`, request);
}

export function deleteHealthRecord(recordId: string): Promise<void> {
  return httpClient.delete(`/health-records/${recordId}`);
}
