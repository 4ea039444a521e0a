import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { useCreateHealthRecords } from '@/hooks/health/useHealthRecords';
import { ChickensField } from './ChickensField';
import { useHealthRecordForm } from './health-record-form';
import { HealthRecordFields } from './HealthRecordFields';

export function NewHealthRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { chickenId } = useLocalSearchParams<{ chickenId?: string }>();
  const [clientId] = useState(randomUUID);
  const form = useHealthRecordForm(chickenId ? [chickenId] : []);
  const createRecords = useCreateHealthRecords();
  return (
    <RecordFormScreen
      title={t('health.add')}
      form={form}
      onSave={(values) => createRecords.mutateAsync({ ...values, clientId })}
    >
      <ChickensField control={form.control} />
      <HealthRecordFields control={form.control} />
    </RecordFormScreen>
  );
}
