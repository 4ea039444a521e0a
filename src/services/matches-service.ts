import type { Match, MatchPage, MatchSummary, QueryOf } from '@/types/api';
import { httpClient } from './http-client';

export function getMatchPage(query: QueryOf<'getMatchPage'>): Promise<MatchPage> {
  return httpClient.get('/matches', query);
}

export function getMatchSummary(): Promise<MatchSummary> {
  return httpClient.get('/matches/summary');
}

export function getMatch(matchId: string): Promise<Match> {
  return httpClient.get(`/matches/${matchId}`);
}

export function unmatchUsers(matchId: string): Promise<Match> {
  return httpClient.post(`/matches/${matchId}/unmatch`);
}
