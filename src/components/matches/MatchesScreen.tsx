import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { PagedList } from '@/components/core/PagedList';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { SkeletonList } from '@/components/core/Skeleton';
import { TabHeader } from '@/components/core/TabHeader';
import { Text } from '@/components/core/Text';
import { ReceivedLikesCard } from '@/components/likes/ReceivedLikesCard';
import { NotificationsBanner } from '@/components/notifications/NotificationsBanner';
import { useMatchList } from '@/hooks/matches/useMatchList';
import { type PagedQuery, usePagedItems } from '@/hooks/query/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import type { MatchPage } from '@/types/api';
import { ConversationRow } from './ConversationRow';
import { NewMatches } from './NewMatches';
import { NoMatches } from './NoMatches';

const SKELETON = <SkeletonList thumbnailClassName="h-14 w-14 rounded-full" />;

function NoConversations({ newMatches }: { newMatches: PagedQuery<MatchPage> }): ReactNode {
  const { t } = useTranslation();
  const hasNewMatches = usePagedItems(newMatches).length > 0;
  if (!newMatches.data) return <QueryFallback query={newMatches} skeleton={SKELETON} />;
  if (hasNewMatches) {
    return (
      <View className="grow items-center justify-center gap-1 py-4">
        <View className="mb-2 rounded-full bg-tint p-4">
          <Icon icon={MessageCircleHeart} color="primary" size={32} />
        </View>
        <Text variant="heading" role="heading" className="text-center">
          {t('matches.noMessagesTitle')}
        </Text>
        <Text color="muted" className="text-center">
          {t('matches.noMessagesHint')}
        </Text>
      </View>
    );
  }
  return <NoMatches />;
}

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const newMatches = useMatchList('new');
  const conversations = useMatchList('conversation');
  const matches = usePagedItems(conversations);
  // No event reports an edited profile or a deleted chicken.
  useRefetchOnFocus(newMatches);
  useRefetchOnFocus(conversations);

  const header = (
    <View className="gap-3 pb-2 pt-1">
      <NotificationsBanner />
      <ReceivedLikesCard />
      <NewMatches query={newMatches} />
      {matches.length > 0 && (
        <Text variant="subheading" role="heading">
          {t('matches.messages')}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.matches')}>
          <Button
            label={t('likes.title')}
            icon={Heart}
            variant="secondary"
            size="small"
            onPress={() => router.navigate('/likes')}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={conversations}
        getKey={(match) => match.id}
        renderItem={(match) => (
          <ConversationRow match={match} isFirst={match === matches[0]} isLast={match === matches.at(-1)} />
        )}
        header={header}
        skeleton={SKELETON}
        empty={<NoConversations newMatches={newMatches} />}
      />
    </Screen>
  );
}
