import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBreedOptions } from '@/components/catalog/catalog-options';
import { Chip } from '@/components/core/Chip';
import { Field } from '@/components/core/Field';
import { OptionPicker } from '@/components/core/OptionPicker';
import { useCatalog } from '@/hooks/useCatalog';
import { useDisclosure } from '@/hooks/useDisclosure';

const COMMON_BREEDS = ['pradu_hang_dam', 'lueang_hang_khao', 'thai_bantam', 'betong', 'silkie'];

interface BreedFilterProps {
  value: string | undefined;
  onChange: (breed: string | undefined) => void;
}

/** Chips for the common breeds and the selected one, and a picker for all breeds. */
export function BreedFilter({ value, onChange }: BreedFilterProps): ReactNode {
  const { t } = useTranslation();
  const { getBreedName } = useCatalog();
  const options = useBreedOptions();
  const picker = useDisclosure();
  const breeds = value && !COMMON_BREEDS.includes(value) ? [...COMMON_BREEDS, value] : COMMON_BREEDS;
  return (
    <Field label={t('catalog.breed')}>
      <View className="flex-row flex-wrap gap-2">
        <Chip label={t('common.all')} isSelected={!value} onPress={() => onChange(undefined)} />
        {breeds.map((breed) => (
          <Chip
            key={breed}
            label={getBreedName({ breed })}
            isSelected={breed === value}
            onPress={() => onChange(breed)}
          />
        ))}
        <Chip label={t('discover.filters.moreBreeds')} icon={Search} onPress={picker.open} />
      </View>
      <OptionPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('catalog.breed')}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </Field>
  );
}
