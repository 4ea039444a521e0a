import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import type { CreateHealthRecordsRequest, HealthRecord, HealthRecordType } from '@/types/api';
import { getToday } from '@/utils/dates';
import { buildTextSchema } from '@/utils/form-schemas';

export const HEALTH_RECORD_TYPES = [
  'newcastle',
  'infectious_bronchitis',
  'newcastle_and_bronchitis',
  'gumboro',
  'fowl_pox',
  'fowl_cholera',
  'deworming',
  'other',
] as const satisfies HealthRecordType[];

interface HealthRecordValues {
  chickenIds: string[];
  type: string;
  date: string;
  nextDueDate: string;
  note: string;
}

export type HealthRecordForm = UseFormReturn<
  HealthRecordValues,
  unknown,
  Omit<CreateHealthRecordsRequest, 'clientId'>
>;

export function useHealthRecordForm(chickenIds: string[], record?: HealthRecord): HealthRecordForm {
  const { t } = useTranslation();
  const schema = z.object({
    chickenIds: z.array(z.string()).min(1, t('health.chickensRequired')),
    type: z.string().pipe(z.enum(HEALTH_RECORD_TYPES, t('health.typeRequired'))),
    date: z.string(),
    nextDueDate: z.string().transform((date) => date || null),
    note: buildTextSchema(LIMITS.noteMaxLength),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      chickenIds,
      type: record?.type ?? '',
      date: record?.date ?? getToday(),
      nextDueDate: record?.nextDueDate ?? '',
      note: record?.note ?? '',
    },
  });
}
