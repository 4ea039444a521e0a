import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PickerOption } from '@/components/core/OptionPicker';
import { PickerField } from '@/components/core/PickerField';
import type { SearchFilters } from '@/hooks/search/useSearch';
import { formatAgeMonths } from '@/utils/chicken-format';

const AGES_IN_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 18, 24, 36, 48, 60];
const NO_LIMIT = 'none';

type AgeRange = Pick<SearchFilters, 'minAgeMonths' | 'maxAgeMonths'>;

interface AgeRangeFieldsProps {
  range: AgeRange;
  onChange: (range: AgeRange) => void;
}

function parseAge(optionValue: string): number | undefined {
  return optionValue === NO_LIMIT ? undefined : Number(optionValue);
}

/** Each picker offers only the ages that keep the minimum at or below the maximum. */
export function AgeRangeFields({ range, onChange }: AgeRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { minAgeMonths, maxAgeMonths } = range;

  function buildOptions(ages: number[]): PickerOption[] {
    return [
      { value: NO_LIMIT, label: t('search.anyAge') },
      ...ages.map((age) => ({ value: String(age), label: formatAgeMonths(age) })),
    ];
  }

  return (
    <View className="flex-row gap-3">
      <PickerField
        label={t('search.minAge')}
        options={buildOptions(AGES_IN_MONTHS.filter((age) => age <= (maxAgeMonths ?? Infinity)))}
        value={String(minAgeMonths ?? NO_LIMIT)}
        onChange={(value) => onChange({ minAgeMonths: parseAge(value), maxAgeMonths })}
        className="flex-1"
      />
      <PickerField
        label={t('search.maxAge')}
        options={buildOptions(AGES_IN_MONTHS.filter((age) => age >= (minAgeMonths ?? 0)))}
        value={String(maxAgeMonths ?? NO_LIMIT)}
        onChange={(value) => onChange({ minAgeMonths, maxAgeMonths: parseAge(value) })}
        className="flex-1"
      />
    </View>
  );
}
