import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBreedOptions } from '@/components/catalog/catalog-options';
import { FormTextField } from '@/components/core/FormTextField';
import { PickerField } from '@/components/core/PickerField';
import { LIMITS } from '@/constants/limits';
import { OTHER_BREED } from '@/utils/chicken-values';
import type { ChickenFieldProps } from './field-props';

export function BreedFields({ control }: ChickenFieldProps): ReactNode {
  const { t } = useTranslation();
  const breedOptions = useBreedOptions().map((option) => ({
    ...option,
    isAlwaysListed: option.value === OTHER_BREED,
  }));
  const { field, fieldState } = useController({ control, name: 'breed' });
  return (
    <>
      <PickerField
        label={t('catalog.breed')}
        placeholder={t('editor.placeholders.breed')}
        options={breedOptions}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {field.value === OTHER_BREED && (
        // `maxLength` keeps the field valid while another breed hides it.
        <FormTextField
          control={control}
          name="breedOther"
          label={t('editor.breedOther')}
          maxLength={LIMITS.breedOtherMaxLength}
        />
      )}
    </>
  );
}
