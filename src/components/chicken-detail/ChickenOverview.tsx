import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTraits } from '@/components/chicken/chicken-traits';
import { OpenForBreedingBadge } from '@/components/chicken/OpenForBreedingBadge';
import { SexBadge } from '@/components/chicken/SexBadge';
import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useIsLiked } from '@/hooks/swipes/useSwipe';
import { useCatalog } from '@/hooks/useCatalog';
import type { Chicken } from '@/types/api';
import { hasLongName } from '@/utils/chicken-format';

function LikeCount({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const hasUncountedLike = useIsLiked(chicken) && !chicken.isLiked;
  const count = chicken.likeCount + (hasUncountedLike ? 1 : 0);
  return (
    <View accessible aria-label={t('catalog.likeCount', { count })} className="flex-row items-center gap-1">
      <Icon icon={Heart} color="primary" size={17} isFilled />
      <Text variant="bodyStrong" color="primary">
        {count}
      </Text>
    </View>
  );
}

export function ChickenOverview({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const { getBreedName, getProvinceName } = useCatalog();
  const isInFlock = chicken.flockStatus === 'in_flock';
  return (
    <View>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1 flex-row items-center gap-2 pb-0.5">
          <Text variant={hasLongName(chicken) ? 'heading' : 'title'} role="heading" className="shrink">
            {chicken.name}
          </Text>
          <SexBadge sex={chicken.sex} isIconOnly={hasLongName(chicken)} />
        </View>
        <LikeCount chicken={chicken} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
        <Text
          color="muted"
          className="shrink"
        >{`${getBreedName(chicken)} · ${getProvinceName(chicken.province)}`}</Text>
        {!isInFlock && <Badge label={t(`catalog.flockStatuses.${chicken.flockStatus}`)} />}
        {isInFlock && chicken.isOpenForBreeding && <OpenForBreedingBadge />}
      </View>
      <View className="mt-3 flex-row flex-wrap gap-2">
        {getTraits(chicken).map(({ name, icon, text }) => (
          <View key={name} className="min-w-24 max-w-full grow rounded-field bg-tint px-3 py-2.5">
            <View className="flex-row items-center gap-1">
              <Icon icon={icon} color="primary" size={14} />
              <Text variant="caption" color="primary">
                {t(`chickenDetail.${name}`)}
              </Text>
            </View>
            <Text variant="bodyStrong">{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
