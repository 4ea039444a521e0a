import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useReceivedLikes } from '@/hooks/likes/useLikes';
import { usePagedItems } from '@/hooks/query/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';

const MAX_PHOTO_COUNT = 2;

/** Renders only while there are received likes. */
export function ReceivedLikesCard(): ReactNode {
  const { t } = useTranslation();
  const receivedLikes = useReceivedLikes();
  useRefetchOnFocus(receivedLikes);
  const count = receivedLikes.data?.pages[0]?.totalCount ?? 0;
  const chickens = usePagedItems(receivedLikes)
    .flatMap((like) => like.chickens.slice(0, 1))
    .slice(0, MAX_PHOTO_COUNT);
  if (count === 0) return null;

  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-tint p-3"
      onPress={() => router.push('/likes')}
    >
      <View className="flex-row">
        {chickens.map((chicken) => (
          <View key={chicken.id} className="-mr-4 rounded-full bg-tint p-0.5">
            <ChickenThumbnail cover={chicken.cover} className="h-10 w-10 rounded-full" />
          </View>
        ))}
        <View className="h-11 w-11 items-center justify-center rounded-full border-2 border-tint bg-primary">
          <Icon icon={Heart} color="onPrimary" size={20} isFilled />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="subheading">{t('likes.receivedCount', { count })}</Text>
        <Text variant="small" color="muted">
          {t('likes.cardHint')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary" size={20} />
    </Touchable>
  );
}
