import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/breeding/FormDateField';
import { FormTextField } from '@/components/core/FormTextField';
import { PickerField } from '@/components/core/PickerField';
import { LIMITS } from '@/constants/limits';
import { useAccount } from '@/hooks/account/useAccount';
import { addDays, getToday } from '@/utils/dates';
import { HEALTH_RECORD_TYPES, type HealthRecordForm } from './health-record-form';

export function HealthRecordFields({ control }: Pick<HealthRecordForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const date = useWatch({ control, name: 'date' });
  const areRemindersEnabled = useAccount().data?.profile?.notifyRecords;
  return (
    <>
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <PickerField
            label={t('health.type')}
            placeholder={t('health.selectType')}
            options={HEALTH_RECORD_TYPES.map((value) => ({ value, label: t(`health.types.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormDateField control={control} name="date" label={t('health.date')} maximumDate={getToday()} />
      <FormDateField
        control={control}
        name="nextDueDate"
        label={t('health.nextDueDate')}
        hint={t(areRemindersEnabled ? 'health.reminderHint' : 'health.remindersDisabledHint')}
        isOptional
        minimumDate={addDays(date, 1)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('breeding.note')}
        placeholder={t('health.notePlaceholder')}
        isOptional
        multiline
        counterLimit={LIMITS.noteMaxLength}
      />
    </>
  );
}
