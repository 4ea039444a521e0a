import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/breeding/QueryScreen';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import {
  useDeleteHealthRecord,
  useHealthRecords,
  useUpdateHealthRecord,
} from '@/hooks/health/useHealthRecords';
import { usePagedItems } from '@/hooks/query/usePagedQuery';
import type { HealthRecord } from '@/types/api';
import { useHealthRecordForm } from './health-record-form';
import { HealthRecordFields } from './HealthRecordFields';

function EditHealthRecordForm({ record }: { record: HealthRecord }): ReactNode {
  const { t } = useTranslation();
  const form = useHealthRecordForm([record.chickenId], record);
  const updateRecord = useUpdateHealthRecord(record.id);
  const deleteRecord = useDeleteHealthRecord(record.id);
  return (
    <RecordFormScreen
      title={t('health.edit')}
      form={form}
      onSave={({ type, date, nextDueDate, note }) =>
        updateRecord.mutateAsync({ type, date, nextDueDate, note })
      }
      deletion={{
        label: t('health.delete'),
        message: t('health.deleteMessage'),
        onDelete: deleteRecord.mutateAsync,
      }}
    >
      <HealthRecordFields control={form.control} />
    </RecordFormScreen>
  );
}

/** The API serves records only as a chicken's list, so the record comes from the pages that the user has loaded. */
export function EditHealthRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, chickenId } = useLocalSearchParams<{ id: string; chickenId: string }>();
  const records = useHealthRecords(chickenId);
  const record = usePagedItems(records).find((item) => item.id === id);
  if (!records.data) return <QueryScreen title={t('health.edit')} query={records} />;
  return record ? <EditHealthRecordForm record={record} /> : <NotFoundScreen />;
}
