import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSexOptions } from '@/components/catalog/catalog-options';
import { Field } from '@/components/core/Field';
import { FormTextField } from '@/components/core/FormTextField';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { LIMITS } from '@/constants/limits';
import { BreedFields } from './BreedFields';
import { ColorField } from './ColorField';
import type { ChickenFieldProps } from './field-props';
import { HatchDateField } from './HatchDateField';

export function MainFields({ control }: ChickenFieldProps): ReactNode {
  const { t } = useTranslation();
  const sexOptions = useSexOptions();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.placeholders.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <Field label={t('catalog.sex')} error={fieldState.error?.message}>
            <SegmentedControl options={sexOptions} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <BreedFields control={control} />
      <ColorField control={control} />
      <View className="flex-row gap-3">
        <HatchDateField control={control} className="flex-[4]" />
        <FormTextField
          control={control}
          name="weightKg"
          label={t('editor.weight')}
          placeholder={t('editor.placeholders.weight')}
          inputMode="decimal"
          className="flex-[3]"
        />
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.placeholders.description')}
        isOptional
        multiline
        counterLimit={LIMITS.descriptionMaxLength}
      />
    </>
  );
}
