import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/core/IconButton';
import { Logo } from '@/components/core/Logo';
import { Text } from '@/components/core/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { countFilters, type DiscoverFilters } from '@/stores/discover-filters-store';
import { FilterSheet } from './FilterSheet';

interface DiscoverHeaderProps {
  filters: DiscoverFilters;
  canUndo: boolean;
  onUndo: () => void;
}

export function DiscoverHeader({ filters, canUndo, onUndo }: DiscoverHeaderProps): ReactNode {
  const { t } = useTranslation();
  const filterSheet = useDisclosure();
  const count = countFilters(filters);
  return (
    <View className="h-14 flex-row items-center px-4">
      <View className="w-24 shrink">
        <IconButton
          icon={Undo2}
          label={t('discover.undo')}
          variant="field"
          isDisabled={!canUndo}
          onPress={onUndo}
        />
      </View>
      <View className="grow flex-row items-center justify-center gap-1.5 px-2">
        <Logo size={28} />
        <Text variant="heading" color="primary" role="heading" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon={Search}
          label={t('common.search')}
          variant="field"
          onPress={() => router.navigate('/search')}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={count > 0 ? t('discover.filters.titleWithCount', { count }) : t('discover.filters.title')}
          variant="field"
          badgeCount={count}
          onPress={filterSheet.open}
        />
      </View>
      <FilterSheet isOpen={filterSheet.isOpen} onClose={filterSheet.close} filters={filters} />
    </View>
  );
}
