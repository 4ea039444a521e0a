import type { AddChicksRequest, ChickPrefill, ClutchDetail, UpdateChickRequest } from '@/types/api';
import { httpClient } from './http-client';

export function addChicks(clutchId: string, request: AddChicksRequest): Promise<ClutchDetail> {
  return httpClient.post(`/clutches/${clutchId}/chicks`, request);
}

export function updateChick(chickId: string, request: UpdateChickRequest): Promise<ClutchDetail> {
  return httpClient.patch(`/chicks/${chickId}`, request);
}

export function deleteChick(chickId: string): Promise<void> {
  return httpClient.delete(`/chicks/${chickId}`);
}

export function getChickPrefill(chickId: string): Promise<ChickPrefill> {
  return httpClient.get(`/chicks/${chickId}/prefill`);
}

export function linkChick(chickId: string, chickenId: string): Promise<ClutchDetail> {
  return httpClient.put(`/chicks/${chickId}/chicken`, { chickenId });
}
