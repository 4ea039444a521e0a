import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickerOption } from '@/components/core/OptionPicker';
import { useCatalog } from '@/hooks/useCatalog';
import { getLanguage } from '@/i18n/i18n';
import type { Breed, Province, Sex } from '@/types/api';

const SEXES: Sex[] = ['rooster', 'hen', 'unknown'];

function toSortedOptions(
  entries: (Province | Breed)[],
  getName: (entry: Province | Breed) => string,
): PickerOption[] {
  const collator = new Intl.Collator(getLanguage());
  return entries
    .map((entry) => ({
      value: entry.code,
      label: getName(entry),
      aliases: [entry.nameTh, entry.nameEn, ...entry.aliases],
    }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

export function useProvinceOptions(): PickerOption[] {
  const { provinces, getEntryName } = useCatalog();
  return useMemo(() => toSortedOptions(provinces, getEntryName), [provinces, getEntryName]);
}

/** Breeds in sections, with "Mixed" and "Other" last. */
export function useBreedOptions(): PickerOption[] {
  const { t } = useTranslation();
  const { breeds, getEntryName } = useCatalog();
  return useMemo(() => {
    const groups = [...new Set(breeds.map((breed) => breed.group))];
    return groups.flatMap((group) => {
      const section = t(`catalog.breedGroups.${group ?? 'none'}`);
      const groupBreeds = breeds.filter((breed) => breed.group === group);
      return toSortedOptions(groupBreeds, getEntryName).map((option) => ({ ...option, section }));
    });
  }, [breeds, getEntryName, t]);
}

export function useSexOptions(): { value: Sex; label: string }[] {
  const { t } = useTranslation();
  return SEXES.map((sex) => ({ value: sex, label: t(`catalog.sexes.${sex}`) }));
}
