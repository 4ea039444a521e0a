import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvinceOptions } from '@/components/catalog/catalog-options';
import { PickerField } from '@/components/core/PickerField';
import type { DiscoverFilters } from '@/stores/discover-filters-store';
import type { Region } from '@/types/api';

const ALL_PROVINCES = 'all';
const REGIONS: Region[] = ['north', 'northeast', 'central', 'east', 'west', 'south'];

type Location = Pick<DiscoverFilters, 'province' | 'region'>;

interface LocationFilterProps {
  value: Location;
  onChange: (location: Location) => void;
}

function parseLocation(optionValue: string): Location {
  const region = REGIONS.find((code) => code === optionValue);
  return { region, province: region || optionValue === ALL_PROVINCES ? undefined : optionValue };
}

/** One picker for a province or a region. */
export function LocationFilter({ value, onChange }: LocationFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: ALL_PROVINCES, label: t('discover.filters.allProvinces') },
    ...REGIONS.map((region) => ({
      value: region,
      label: t(`catalog.regions.${region}`),
      section: t('discover.filters.regions'),
    })),
    ...useProvinceOptions().map((option) => ({ ...option, section: t('discover.filters.provinces') })),
  ];
  return (
    <PickerField
      label={t('discover.filters.location')}
      options={options}
      value={value.province ?? value.region ?? ALL_PROVINCES}
      onChange={(optionValue) => onChange(parseLocation(optionValue))}
    />
  );
}
