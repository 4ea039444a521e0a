import type {
  ChickenPage,
  PairingCheck,
  ParentCandidatePage,
  Pedigree,
  QueryOf,
  SetParentsRequest,
} from '@/types/api';
import { httpClient } from './http-client';

export function getChickenPedigree(chickenId: string): Promise<Pedigree> {
  return httpClient.get(`/chickens/${chickenId}/pedigree`);
}

export function getOffspring(chickenId: string, cursor?: string): Promise<ChickenPage> {
  return httpClient.get(`/chickens/${chickenId}/offspring`, { cursor });
}

export function getParentCandidates(query: QueryOf<'listParentCandidates'>): Promise<ParentCandidatePage> {
  return httpClient.get('/parent-candidates', query);
}

export function setChickenParents(chickenId: string, request: SetParentsRequest): Promise<Pedigree> {
  return httpClient.put(`/chickens/${chickenId}/parents`, request);
}

export function checkPairing(query: QueryOf<'checkPairing'>): Promise<PairingCheck> {
  return httpClient.get('/pairing-check', query);
}
