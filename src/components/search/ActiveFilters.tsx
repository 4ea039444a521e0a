import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { SearchFilters } from '@/hooks/search/useSearch';
import { useCatalog } from '@/hooks/useCatalog';
import { formatAgeMonths } from '@/utils/chicken-format';

interface ActiveFiltersProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function useFilterLabels(filters: SearchFilters): Record<keyof SearchFilters, string | undefined> {
  const { t } = useTranslation();
  const { getBreedName, getProvinceName } = useCatalog();
  const { breed, sex, region, province, isOpenForBreeding, minAgeMonths, maxAgeMonths } = filters;
  return {
    breed: breed && getBreedName({ breed }),
    sex: sex && t(`catalog.sexes.${sex}`),
    region: region && t(`catalog.regions.${region}`),
    province: province && getProvinceName(province),
    isOpenForBreeding: isOpenForBreeding ? t('catalog.openForBreeding') : undefined,
    minAgeMonths: minAgeMonths ? t('search.fromAge', { age: formatAgeMonths(minAgeMonths) }) : undefined,
    maxAgeMonths: maxAgeMonths ? t('search.upToAge', { age: formatAgeMonths(maxAgeMonths) }) : undefined,
  };
}

/** One chip for each filter that is set. Pressing a chip removes its filter. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps): ReactNode {
  const { t } = useTranslation();
  const activeLabels = Object.entries(useFilterLabels(filters)).filter(([, label]) => label);
  return (
    <View className="pb-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {activeLabels.map(([filterName, label]) => (
          <Touchable
            key={filterName}
            aria-label={t('search.removeFilter', { label })}
            className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-tint pl-4 pr-3"
            onPress={() => onChange({ ...filters, [filterName]: undefined })}
          >
            <Text variant="smallStrong" color="primary">
              {label}
            </Text>
            <Icon icon={X} color="primary" size={16} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
