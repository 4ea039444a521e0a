import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { SexBadge } from '@/components/chicken/SexBadge';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useCatalog } from '@/hooks/useCatalog';
import type { Chicken } from '@/types/api';
import { formatAge, formatWeight, hasLongName } from '@/utils/chicken-format';

export function MyChickenRow({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const { getBreedName } = useCatalog();
  const { status, flockStatus, likeCount, bandNumber } = chicken;
  return (
    <Card
      className="flex-row items-center py-2.5 pl-2.5 pr-2"
      onPress={() => router.push(`/chicken/${chicken.id}`)}
    >
      <ChickenThumbnail cover={chicken.media[0]} className="h-[110px] w-[88px] rounded-field" />
      <View className="flex-1 gap-0.5 pl-3.5">
        <View className="flex-row items-center gap-2">
          <Text variant="subheading" numberOfLines={1} className="shrink">
            {chicken.name}
          </Text>
          <SexBadge sex={chicken.sex} isIconOnly={hasLongName(chicken)} />
        </View>
        <Text variant="small" numberOfLines={1}>
          {getBreedName(chicken)}
        </Text>
        <Text variant="small" color="muted">
          {formatAge(chicken.hatchDate)} · {formatWeight(chicken.weightKg)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <View
            aria-label={t('catalog.likeCount', { count: likeCount })}
            className="flex-row items-center gap-1 pr-1"
          >
            <Icon icon={Heart} color="primary" size={15} isFilled />
            <Text variant="smallStrong" color="primary">
              {likeCount}
            </Text>
          </View>
          {status === 'hidden' && (
            <Badge tone="warning" icon={ShieldAlert} label={t('myChickens.underReview')} />
          )}
          {status === 'draft' && <Badge icon={EyeOff} label={t('myChickens.draft')} />}
          {flockStatus !== 'in_flock' && <Badge label={t(`catalog.flockStatuses.${flockStatus}`)} />}
          {bandNumber !== null && <Badge icon={Tag} label={bandNumber} />}
        </View>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Card>
  );
}
