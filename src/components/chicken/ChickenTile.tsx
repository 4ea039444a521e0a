import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Skeleton } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Chicken } from '@/types/api';
import { ChickenThumbnail } from './ChickenThumbnail';
import { SexBadge } from './SexBadge';

interface ChickenTileProps extends Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  chicken: Chicken;
}

/** A cell of a two-column grid. It opens Chicken Detail. */
export function ChickenTile({ chicken, ...props }: ChickenTileProps): ReactNode {
  const { t } = useTranslation();
  const { photoPanel } = useThemeColors();
  const { getBreedName, getProvinceName } = useCatalog();
  const breedName = getBreedName(chicken);
  const provinceName = getProvinceName(chicken.province);
  return (
    <Touchable
      aria-label={`${chicken.name}, ${t(`catalog.sexes.${chicken.sex}`)}, ${breedName} · ${provinceName}`}
      className="aspect-[3/4] justify-end overflow-hidden rounded-card"
      onPress={() => router.push(`/chicken/${chicken.id}`)}
      {...props}
    >
      <ChickenThumbnail cover={chicken.media[0]} className="absolute inset-0" />
      {chicken.flockStatus !== 'in_flock' && (
        <Badge
          tone="onPhoto"
          label={t(`catalog.flockStatuses.${chicken.flockStatus}`)}
          className="absolute right-2 top-2"
        />
      )}
      <LinearGradient colors={[`${photoPanel}00`, `${photoPanel}B0`, `${photoPanel}F0`]}>
        <View className="px-3 pb-2.5 pt-8">
          <View className="flex-row items-center gap-1.5">
            <Text variant="subheading" color="onPhoto" numberOfLines={1} className="shrink">
              {chicken.name}
            </Text>
            <SexBadge sex={chicken.sex} isIconOnly />
          </View>
          <View className="flex-row flex-wrap gap-x-1">
            <Text variant="caption" color="onPhoto" numberOfLines={1}>{`${breedName} ·`}</Text>
            <Text variant="caption" color="onPhoto" numberOfLines={1}>
              {provinceName}
            </Text>
          </View>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

export function ChickenGridSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          <Skeleton className="aspect-[3/4] flex-1 rounded-card" />
          <Skeleton className="aspect-[3/4] flex-1 rounded-card" />
        </View>
      ))}
    </View>
  );
}
