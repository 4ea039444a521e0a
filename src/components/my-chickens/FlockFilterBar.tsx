import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { OptionRow } from '@/components/core/OptionRow';
import { SearchField } from '@/components/core/SearchField';
import { Sheet } from '@/components/core/Sheet';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Sex } from '@/types/api';

const SEX_FILTERS = [undefined, 'rooster', 'hen', 'unknown'] as const;

export interface FlockFilters {
  query: string;
  sex: Sex | undefined;
}

interface FlockFilterBarProps {
  filters: FlockFilters;
  onChange: (filters: FlockFilters) => void;
}

export function FlockFilterBar({ filters, onChange }: FlockFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const getSexLabel = (sex?: Sex): string => (sex ? t(`catalog.sexes.${sex}`) : t('common.all'));
  const color = filters.sex ? 'primary' : 'text';

  return (
    <View className="flex-row gap-2">
      <SearchField
        value={filters.query}
        placeholder={t('myChickens.searchPlaceholder')}
        onChangeText={(query) => onChange({ ...filters, query })}
        className="flex-1"
      />
      <Touchable
        aria-label={`${t('catalog.sex')}: ${getSexLabel(filters.sex)}`}
        onPress={sheet.open}
        className={clsx(
          'flex-row items-center gap-1 rounded-field pl-3.5 pr-2.5',
          filters.sex ? 'bg-tint' : 'bg-field',
        )}
      >
        <Text variant="smallStrong" color={color}>
          {filters.sex ? getSexLabel(filters.sex) : t('catalog.sex')}
        </Text>
        <Icon icon={ChevronDown} color={color} size={18} />
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('catalog.sex')}>
        <View role="radiogroup">
          {SEX_FILTERS.map((sex) => (
            <OptionRow
              key={sex ?? 'all'}
              label={getSexLabel(sex)}
              isSelected={sex === filters.sex}
              onPress={() => {
                sheet.close();
                onChange({ ...filters, sex });
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
