import type { MatchSummary } from '@/types/api';
import { httpClient } from './http-client';

export function getMatchSummary(): Promise<MatchSummary> {
  return httpClient.get('/matches/summary');
}
