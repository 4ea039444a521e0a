import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Match } from '@/types/api';
import { useIsInForeground } from '../query/app-status';
import { useSessionServices } from '../session/session-services';
import { useIsConnected } from '../session/useIsConnected';
import type { ChatHistory } from './chat-history';

/** Reports the messages as read while the end of the chat is on screen and the app is in the foreground. */
export function useReadReceipt(match: Match, history: ChatHistory, isAtLatestMessage: boolean): void {
  const { connection } = useSessionServices();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const { id: matchId, unreadCount } = match;
  const shouldReport = unreadCount > 0 && isConnected && isFocused && isInForeground && isAtLatestMessage;
  // A receipt covers every earlier message, so it stops before a gap.
  const messageId = history.messages.findLast(({ sequence }) => sequence <= history.syncedSequence)?.id;

  useEffect(() => {
    if (shouldReport && messageId) connection.emitEvent('message:read', { matchId, messageId });
  }, [connection, shouldReport, matchId, messageId]);
}
