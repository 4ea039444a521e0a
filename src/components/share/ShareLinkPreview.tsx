import Globe from 'lucide-react-native/icons/globe';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';
import { useCatalog } from '@/hooks/useCatalog';
import type { Chicken } from '@/types/api';

export function ShareLinkPreview({
  chicken,
  isEnabled,
}: {
  chicken: Chicken;
  isEnabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { getBreedName, getProvinceName } = useCatalog();
  return (
    <View className="flex-row items-center gap-3.5">
      <ChickenThumbnail cover={chicken.media[0]} className="h-24 w-20 rounded-field" />
      <View className="flex-1 items-start">
        <Text variant="subheading" numberOfLines={1} className="max-w-full">
          {chicken.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1} className="mb-1.5 max-w-full">
          {getBreedName(chicken)} · {getProvinceName(chicken.province)}
        </Text>
        {isEnabled ? (
          <Badge tone="success" icon={Globe} label={t('share.enabled')} />
        ) : (
          <Badge icon={Link2Off} label={t('share.disabled')} />
        )}
      </View>
    </View>
  );
}
