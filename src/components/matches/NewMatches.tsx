import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { type PagedQuery, usePagedItems } from '@/hooks/query/usePagedQuery';
import type { Match, MatchPage } from '@/types/api';
import { getOtherUserName } from './match-format';
import { MatchThumbnail } from './MatchThumbnail';

const NewMatch = memo(function NewMatch({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable className="w-20 items-center gap-1" onPress={() => router.navigate(`/chat/${match.id}`)}>
      <View className="rounded-full border-2 border-primary p-0.5">
        <MatchThumbnail match={match} size={66} />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {getOtherUserName(t, match)}
      </Text>
    </Touchable>
  );
});

/** The matches without messages, in a row that scrolls to the edges of the screen. */
export function NewMatches({ query }: { query: PagedQuery<MatchPage> }): ReactNode {
  const { t } = useTranslation();
  const matches = usePagedItems(query);
  if (matches.length === 0) return null;
  return (
    <View className="-mx-5 gap-2">
      <Text variant="subheading" role="heading" className="px-5">
        {t('matches.newMatches')}
      </Text>
      <FlatList
        horizontal
        data={matches}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => <NewMatch match={item} />}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 17, gap: 6 }}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
        }}
      />
    </View>
  );
}
