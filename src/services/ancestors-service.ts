import type {
  Ancestor,
  AncestorPage,
  CreateAncestorRequest,
  Pedigree,
  QueryOf,
  SetParentsRequest,
  UpdateAncestorRequest,
} from '@/types/api';
import { httpClient } from './http-client';

export function getAncestors(query: QueryOf<'listAncestors'>): Promise<AncestorPage> {
  return httpClient.get('/ancestors', query);
}

export function getAncestorPedigree(ancestorId: string): Promise<Pedigree> {
  return httpClient.get(`/ancestors/${ancestorId}/pedigree`);
}

export function createAncestor(request: CreateAncestorRequest): Promise<Ancestor> {
  return httpClient.post('/ancestors', request);
}

export function updateAncestor(ancestorId: string, request: UpdateAncestorRequest): Promise<Ancestor> {
  return httpClient.patch(`/ancestors/${ancestorId}`, request);
}

export function setAncestorParents(ancestorId: string, request: SetParentsRequest): Promise<Pedigree> {
  return httpClient.put(`/ancestors/${ancestorId}/parents`, request);
}

export function deleteAncestor(ancestorId: string): Promise<void> {
  return httpClient.delete(`/ancestors/${ancestorId}`);
}
