import type { ParentRequestPage, QueryOf } from '@/types/api';
import { httpClient } from './http-client';

export function getParentRequests(query: QueryOf<'listParentRequests'>): Promise<ParentRequestPage> {
  return httpClient.get('/parent-requests', query);
}

export function confirmParentRequest(requestId: string): Promise<void> {
  return httpClient.post(`/parent-requests/${requestId}/confirm`);
}

/** Declines a pending request or revokes a confirmed one. */
export function deleteParentRequest(requestId: string): Promise<void> {
  return httpClient.delete(`/parent-requests/${requestId}`);
}
