import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useOpenChatStore } from '@/stores/open-chat-store';
import { useSessionServices } from '../session/session-services';
import { useIsConnected } from '../session/useIsConnected';

/** While the screen is focused, marks the chat as open and joins the room that gets its typing events. */
export function useJoinChat(matchId: string): void {
  const { connection } = useSessionServices();
  const isConnected = useIsConnected();

  useFocusEffect(
    useCallback(() => {
      useOpenChatStore.setState({ matchId });
      // Another chat can gain focus before this one loses it.
      return () =>
        useOpenChatStore.setState((state) => (state.matchId === matchId ? { matchId: null } : state));
    }, [matchId]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isConnected) return;
      connection.emitEvent('chat:join', { matchId });
      return () => connection.emitEvent('chat:leave', { matchId });
    }, [connection, isConnected, matchId]),
  );
}
