import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { DateTimeField } from '@/components/core/DateTimeField';
import type { FieldProps } from '@/components/core/Field';

interface FormDateFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  minimumDate?: string;
  maximumDate?: string;
}

/** A date bound to a react-hook-form field. An optional date can be cleared. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormDateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <DateTimeField
        {...props}
        mode="date"
        placeholder={t('breeding.selectDate')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {props.isOptional && field.value !== '' && (
        <Button
          label={t('breeding.clearDate')}
          variant="text"
          size="small"
          className="-mb-2 -ml-4 self-start"
          onPress={() => field.onChange('')}
        />
      )}
    </View>
  );
}
