import { clsx } from 'clsx';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/core/CountBadge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { NextViewingBadge } from '@/components/viewings/NextViewingBadge';
import { useOutboxEntries } from '@/hooks/session/session-services';
import { useToday } from '@/hooks/useToday';
import { selectMessageEntries } from '@/outbox/outbox-entry';
import type { Match } from '@/types/api';
import { formatLastActivity, formatLastMessage, getOtherUserName } from './match-format';
import { MatchAvatar } from './MatchAvatar';

interface ConversationRowProps {
  match: Match;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows form one card: the negative margin cancels the gap between the list's cells. */
export const ConversationRow = memo(function ConversationRow(props: ConversationRowProps): ReactNode {
  const { match, isFirst, isLast } = props;
  const { t } = useTranslation();
  const today = useToday();
  const hasUnsentMessages = useOutboxEntries((entries) => selectMessageEntries(entries, match.id).length > 0);
  const isUnread = match.unreadCount > 0;
  return (
    <Touchable
      onPress={() => router.navigate(`/chat/${match.id}`)}
      className={clsx(
        '-my-1.5 flex-row items-center gap-3 border-x border-b border-border bg-surface px-3.5 py-3',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      <MatchAvatar match={match} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="subheading" numberOfLines={1} className="flex-1">
            {getOtherUserName(t, match)}
          </Text>
          <Text variant="caption" color="muted">
            {formatLastActivity(t, match, today)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={isUnread ? 'smallStrong' : 'small'}
            color={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {formatLastMessage(t, match)}
          </Text>
          {hasUnsentMessages && (
            <View role="img" aria-label={t('matches.hasUnsentMessages')}>
              <Icon icon={ClockAlert} color="warning" size={18} />
            </View>
          )}
          {isUnread && (
            <View role="img" aria-label={t('common.unreadCount', { count: match.unreadCount })}>
              <CountBadge count={match.unreadCount} />
            </View>
          )}
        </View>
        {match.nextViewing && (
          <View className="items-start pt-1">
            <NextViewingBadge viewing={match.nextViewing} />
          </View>
        )}
      </View>
    </Touchable>
  );
});
