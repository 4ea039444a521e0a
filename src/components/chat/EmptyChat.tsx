import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { getOtherUserName } from '@/components/matches/match-format';
import type { Match } from '@/types/api';

export function EmptyChat({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContainer className="items-center justify-center gap-1 pt-4">
      <View className="mb-3 flex-row">
        {[match.otherChicken, match.myChicken].map((chicken, index) => (
          <View key={index} className="-mx-2.5 rounded-full bg-background p-1">
            <ChickenThumbnail cover={chicken?.cover} className="h-28 w-28 rounded-full" />
          </View>
        ))}
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {t('chat.emptyTitle', { name: getOtherUserName(t, match) })}
      </Text>
      <Text color="muted" className="text-center">
        {t('chat.emptyMessage')}
      </Text>
    </ScrollContainer>
  );
}
