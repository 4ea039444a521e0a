import { addSentPhoto } from '@/stores/sent-photos-store';
import type { Match } from '@/types/api';
import { cacheMatch, findCachedMatch, refreshMatch, updateCachedMatch } from '../matches/match-cache';
import { applyReceipts, type Receipts } from '../matches/match-updates';
import { invalidateLiveQueries } from '../query/live-updates';
import { queryKeys } from '../query/query-keys';
import { useOutboxResult, useSocketEvent } from '../session/session-services';
import { invalidateRelationshipQueries } from '../users/relationship-cache';
import { isNewerViewing } from './chat-history';
import { cacheMessage, cacheViewing, getCachedHistory } from './message-cache';

/** A match has no version, so an event that reverts a cached change is either late or a real reversal. */
function isPossiblyOutdated(match: Match): boolean {
  const cached = findCachedMatch(match.id);
  if (!cached) return false;
  const messages = getCachedHistory(match.id)?.messages ?? [];
  return (
    match.lastSequence < cached.lastSequence ||
    (match.lastSequence === cached.lastSequence && match.unreadCount > cached.unreadCount) ||
    (cached.isReadOnly && !match.isReadOnly) ||
    messages.some(({ viewing }) => isNewerViewing(viewing, match.nextViewing))
  );
}

function handleMatchEvent(match: Match): void {
  const wasReadOnly = findCachedMatch(match.id)?.isReadOnly ?? false;
  if (isPossiblyOutdated(match)) refreshMatch(match.id);
  cacheMatch(match);
  if (match.isReadOnly !== wasReadOnly) invalidateRelationshipQueries();
}

function cacheReceipts(matchId: string, receipts: Receipts): void {
  const match = findCachedMatch(matchId);
  if (match) updateCachedMatch(match, (cached) => applyReceipts(cached, receipts));
  else refreshMatch(matchId);
}

/** Applies socket events and outbox results to the cached matches and messages. */
export function useChatEvents(): void {
  useSocketEvent('match:new', handleMatchEvent);
  useSocketEvent('match:update', handleMatchEvent);
  useSocketEvent('message:new', cacheMessage);
  useSocketEvent('viewing:update', cacheViewing);
  useSocketEvent('message:ack', ({ matchId, sequence }) =>
    cacheReceipts(matchId, { otherDeliveredSequence: sequence }),
  );
  useSocketEvent('message:read', ({ matchId, sequence }) =>
    cacheReceipts(matchId, { otherReadSequence: sequence }),
  );
  useSocketEvent('connect', () => {
    invalidateLiveQueries(queryKeys.matches);
    invalidateLiveQueries(queryKeys.messages);
  });
  useOutboxResult((entry, { match, message }) => {
    if (match) cacheMatch(match);
    if (message) cacheMessage(message);
    if (entry.kind === 'image') addSentPhoto(entry);
  });
}
