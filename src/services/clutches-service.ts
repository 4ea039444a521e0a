import type {
  ClutchDetail,
  ClutchPage,
  CreateClutchRequest,
  PairingPage,
  UpdateClutchRequest,
} from '@/types/api';
import { httpClient } from './http-client';

export function getClutches(cursor?: string): Promise<ClutchPage> {
  return httpClient.get('/clutches', { cursor });
}

export function getPairings(cursor?: string): Promise<PairingPage> {
  return httpClient.get('/pairings', { cursor });
}

export function getClutch(clutchId: string): Promise<ClutchDetail> {
  return httpClient.get(`/clutches/${clutchId}`);
}

export function createClutch(request: CreateClutchRequest): Promise<ClutchDetail> {
  return httpClient.post('/clutches', request);
}

export function updateClutch(clutchId: string, request: UpdateClutchRequest): Promise<ClutchDetail> {
  return httpClient.patch(`/clutches/${clutchId}`, request);
}

export function deleteClutch(clutchId: string): Promise<void> {
  return httpClient.delete(`/clutches/${clutchId}`);
}
