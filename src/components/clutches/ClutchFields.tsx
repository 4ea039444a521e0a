import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/breeding/FormDateField';
import { FormTextField } from '@/components/core/FormTextField';
import { ParentField } from '@/components/parents/ParentField';
import { LIMITS } from '@/constants/limits';
import type { Clutch } from '@/types/api';
import { addDays, formatDate, getToday } from '@/utils/dates';
import type { ClutchValues } from './clutch-form';

interface ClutchFieldsProps<Output> {
  control: Control<ClutchValues, unknown, Output>;
  clutch?: Clutch;
}

export function ClutchFields<Output>({ control, clutch }: ClutchFieldsProps<Output>): ReactNode {
  const { t } = useTranslation();
  const setDate = useWatch({ control, name: 'setDate' });
  return (
    <>
      <ParentField control={control} role="sire" storedParent={clutch?.sire} />
      <ParentField control={control} role="dam" storedParent={clutch?.dam} />
      <FormDateField
        control={control}
        name="setDate"
        label={t('clutches.setDate')}
        hint={t('clutches.expectedOn', { date: formatDate(addDays(setDate, LIMITS.incubationDays)) })}
        maximumDate={getToday()}
      />
      <FormTextField
        control={control}
        name="eggCount"
        label={t('clutches.eggsSet')}
        placeholder={t('clutches.eggCountPlaceholder')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('breeding.note')}
        placeholder={t('clutches.notePlaceholder')}
        isOptional
        multiline
        counterLimit={LIMITS.noteMaxLength}
      />
    </>
  );
}
