import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { ViewingCard } from '@/components/viewings/ViewingCard';
import { formatTime, getBangkokTime } from '@/utils/dates';
import type { MessageRowData } from './chat-rows';
import { MessagePhoto } from './MessagePhoto';
import { TextBubble } from './TextBubble';

/** `match` changes with every message, and a row shows only these two of its fields. */
function arePropsEqual(previous: MessageRowData, next: MessageRowData): boolean {
  return (
    previous.message === next.message &&
    previous.status === next.status &&
    previous.isGroupEnd === next.isGroupEnd &&
    previous.match.isReadOnly === next.match.isReadOnly &&
    previous.match.otherUser === next.match.otherUser
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowData): ReactNode {
  const { match, message, status, isGroupEnd } = props;
  const { t } = useTranslation();
  const isOwn = status !== undefined;
  const time = formatTime(getBangkokTime(message.createdAt));
  return (
    <View className={clsx('gap-0.5 py-[3px]', isOwn ? 'items-end' : 'items-start')}>
      {message.body !== null && <TextBubble body={message.body} isOwn={isOwn} />}
      {message.image && <MessagePhoto image={message.image} clientId={message.clientId} />}
      {message.viewing && <ViewingCard viewing={message.viewing} match={match} />}
      {isGroupEnd && (
        <Text variant="caption" color="muted" className="px-1">
          {status ? `${t(`chat.statuses.${status}`)} ${time}` : time}
        </Text>
      )}
    </View>
  );
}, arePropsEqual);
