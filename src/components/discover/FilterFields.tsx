import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSexOptions } from '@/components/catalog/catalog-options';
import { Field } from '@/components/core/Field';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { SwitchRow } from '@/components/core/SwitchRow';
import type { DiscoverFilters } from '@/stores/discover-filters-store';
import type { Sex } from '@/types/api';
import { BreedFilter } from './BreedFilter';
import { LocationFilter } from './LocationFilter';

interface FilterFieldsProps<Filters> {
  value: Filters;
  onChange: (filters: Filters) => void;
}

/** The filters that Discover and search share. Other properties of `value` are passed through. */
export function FilterFields<Filters extends DiscoverFilters>({
  value,
  onChange,
}: FilterFieldsProps<Filters>): ReactNode {
  const { t } = useTranslation();
  const updateFilters = (changes: DiscoverFilters): void => onChange({ ...value, ...changes });
  const sexOptions = useSexOptions();
  return (
    <>
      <LocationFilter value={value} onChange={updateFilters} />
      <BreedFilter value={value.breed} onChange={(breed) => updateFilters({ breed })} />
      <Field label={t('catalog.sex')}>
        <SegmentedControl<Sex | undefined>
          options={[{ value: undefined, label: t('common.all') }, ...sexOptions]}
          value={value.sex}
          onChange={(sex) => updateFilters({ sex })}
        />
      </Field>
      <SwitchRow
        label={t('discover.filters.openForBreedingOnly')}
        value={value.isOpenForBreeding === 'true'}
        onChange={(isOn) => updateFilters({ isOpenForBreeding: isOn ? 'true' : undefined })}
      />
    </>
  );
}
