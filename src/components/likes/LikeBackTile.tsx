import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { SexBadge } from '@/components/chicken/SexBadge';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { ChickenSummary } from '@/types/api';

interface LikeBackTileProps {
  chicken: ChickenSummary;
  /** Without it, the tile has no like button. */
  onLike?: () => void;
}

export function LikeBackTile({ chicken, onLike }: LikeBackTileProps): ReactNode {
  const { t } = useTranslation();
  const sexName = t(`catalog.sexes.${chicken.sex}`);
  return (
    <View className="w-32">
      <Touchable
        aria-label={`${chicken.name}, ${sexName}`}
        onPress={() => router.push(`/chicken/${chicken.id}`)}
      >
        <ChickenThumbnail cover={chicken.cover} className="h-40 rounded-field" />
        <View className="flex-row items-center gap-1.5 px-0.5 pt-1">
          <Text variant="smallHeading" numberOfLines={1} className="shrink">
            {chicken.name}
          </Text>
          <SexBadge sex={chicken.sex} isIconOnly />
        </View>
      </Touchable>
      {onLike && (
        <IconButton
          icon={Heart}
          label={t('likes.likeBack', { name: chicken.name })}
          variant="primary"
          className="absolute right-1 top-28"
          onPress={onLike}
        />
      )}
    </View>
  );
}
