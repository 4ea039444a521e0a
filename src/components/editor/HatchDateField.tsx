import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/core/DateTimeField';
import { formatAge } from '@/utils/chicken-format';
import { getToday } from '@/utils/dates';
import type { ChickenFieldProps } from './field-props';

export function HatchDateField({ control, className }: ChickenFieldProps & { className: string }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'hatchDate' });
  return (
    <DateTimeField
      mode="date"
      label={t('editor.hatchDate')}
      placeholder={t('editor.placeholders.hatchDate')}
      hint={field.value ? t('editor.age', { age: formatAge(field.value) }) : t('editor.hatchDateHint')}
      error={fieldState.error?.message}
      maximumDate={getToday()}
      value={field.value}
      onChange={(date) => {
        field.onChange(date);
        // The form validates a field once it has lost focus, which a picker never does.
        field.onBlur();
      }}
      className={className}
    />
  );
}
