import type { ShareLink } from '@/types/api';
import { httpClient } from './http-client';

export function getShareLink(chickenId: string): Promise<ShareLink> {
  return httpClient.get(`/chickens/${chickenId}/share-link`);
}

export function enableShareLink(chickenId: string): Promise<ShareLink> {
  return httpClient.put(`/chickens/${chickenId}/share-link`);
}

export function revokeShareLink(chickenId: string): Promise<void> {
  return httpClient.delete(`/chickens/${chickenId}/share-link`);
}
