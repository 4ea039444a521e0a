import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProvinceOptions } from '@/components/catalog/catalog-options';
import { FormTextField } from '@/components/core/FormTextField';
import { PickerField } from '@/components/core/PickerField';
import { LIMITS } from '@/constants/limits';
import type { ProfileValues } from './profile-form';

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  const provinceOptions = useProvinceOptions();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        placeholder={t('profile.displayNamePlaceholder')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="province"
        render={({ field, fieldState }) => (
          <PickerField
            label={t('catalog.province')}
            placeholder={t('profile.provincePlaceholder')}
            options={provinceOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        isOptional
        multiline
        counterLimit={LIMITS.bioMaxLength}
      />
    </>
  );
}
