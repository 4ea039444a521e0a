import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { UserRow } from '@/components/users/UserRow';
import type { ReceivedLike } from '@/types/api';
import { formatDate, getBangkokDate } from '@/utils/dates';
import { LikeBackCarousel } from './LikeBackCarousel';

export function ReceivedLikeItem({ like }: { like: ReceivedLike }): ReactNode {
  const { t } = useTranslation();
  const { user, likedChicken, likedAt, chickenCount } = like;
  return (
    <Card className="gap-2.5 pb-3.5 pt-2.5">
      <UserRow user={user} chickenCount={chickenCount} className="px-3.5" />
      <View className="mx-3.5 flex-row items-center gap-2 rounded-field bg-tint py-1.5 pl-1.5 pr-3">
        <ChickenThumbnail cover={likedChicken.cover} className="h-9 w-9 rounded-[10px]" />
        <Text variant="smallStrong" color="primary" className="flex-1">
          {t('likes.likedChicken', { name: likedChicken.name })}
        </Text>
        <Text variant="caption" color="muted">
          {formatDate(getBangkokDate(likedAt), 'D MMM')}
        </Text>
      </View>
      {chickenCount > 0 ? (
        // The key resets the scroll position when the list recycles this item for another user.
        <LikeBackCarousel key={user.id} like={like} />
      ) : (
        <Text variant="small" color="muted" className="px-3.5">
          {t('likes.noChickens')}
        </Text>
      )}
    </Card>
  );
}
