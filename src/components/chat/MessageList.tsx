import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from '@/components/core/IconButton';
import { SHADOWS } from '@/constants/theme';
import { useUserId } from '@/hooks/account/useAccount';
import { EMPTY_HISTORY } from '@/hooks/chat/chat-history';
import { useChatHistory, useLoadOlderMessages } from '@/hooks/chat/useChatHistory';
import { useReadReceipt } from '@/hooks/chat/useReadReceipt';
import { useOutboxEntries } from '@/hooks/session/session-services';
import { selectMessageEntries } from '@/outbox/outbox-entry';
import type { Match } from '@/types/api';
import { buildChatRows, type ChatRow } from './chat-rows';
import { ChatFallback } from './ChatFallback';
import { DaySeparator } from './DaySeparator';
import { EmptyChat } from './EmptyChat';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { UnsentMessageRow } from './UnsentMessageRow';

/** Within this scroll offset the list follows new messages; beyond it, it keeps the reading position. */
const LATEST_MESSAGE_OFFSET = 80;
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_MESSAGE_OFFSET };

function renderRow({ item: row }: { item: ChatRow }): ReactElement {
  if (row.type === 'day') return <DaySeparator date={row.date} />;
  if (row.type === 'unsent') return <UnsentMessageRow entry={row.entry} />;
  return <MessageRow {...row.data} />;
}

export function MessageList({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [isAtLatestMessage, setIsAtLatestMessage] = useState(true);
  const entries = useOutboxEntries((allEntries) => selectMessageEntries(allEntries, match.id));
  const olderMessages = useLoadOlderMessages(match.id);
  const query = useChatHistory(match);
  // Unsent messages show even while the history cannot be loaded.
  const history = query.data ?? EMPTY_HISTORY;
  const { messages, hasOlderMessages } = history;
  const rows = useMemo(
    () => buildChatRows(match, messages, entries, userId).reverse(),
    [match, messages, entries, userId],
  );
  useReadReceipt(match, history, isAtLatestMessage);

  const lastEntryId = entries.at(-1)?.clientId;
  useEffect(() => {
    if (lastEntryId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastEntryId]);

  function loadOlderMessages(): void {
    if (hasOlderMessages && messages[0] && !olderMessages.isPending)
      olderMessages.mutate(messages[0].sequence);
  }

  function renderHistoryStatus(): ReactElement | null {
    if (!query.data && !query.isPaused)
      return <OlderMessagesStatus error={query.error} onRetry={query.refetch} />;
    if (hasOlderMessages)
      return <OlderMessagesStatus error={olderMessages.error} onRetry={loadOlderMessages} />;
    return null;
  }

  if (rows.length === 0 && !query.data) return <ChatFallback query={query} />;
  if (rows.length === 0) return !match.isReadOnly && <EmptyChat match={match} />;

  return (
    <>
      {/* FlashList cannot invert. An inverted list keeps its end in view when the keyboard resizes it. */}
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={16}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 14, paddingVertical: 8 }}
        onScroll={(event) => setIsAtLatestMessage(event.nativeEvent.contentOffset.y <= LATEST_MESSAGE_OFFSET)}
        onEndReached={() => olderMessages.isError || loadOlderMessages()}
        onEndReachedThreshold={1}
        ListFooterComponent={renderHistoryStatus()}
      />
      {!isAtLatestMessage && (
        <View className="absolute bottom-3 right-3.5 rounded-full" style={SHADOWS.floating}>
          <IconButton
            icon={ChevronDown}
            label={t('chat.scrollToLatest')}
            variant="surface"
            badgeCount={match.unreadCount}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </>
  );
}
