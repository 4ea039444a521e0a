import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { useCreateClutch } from '@/hooks/clutches/useClutches';
import { useClutchForm } from './clutch-form';
import { ClutchFields } from './ClutchFields';

export function NewClutchScreen(): ReactNode {
  const { t } = useTranslation();
  const [clientId] = useState(randomUUID);
  const form = useClutchForm(z.string(t('clutches.parentRequired')));
  const createClutch = useCreateClutch();
  return (
    <RecordFormScreen
      title={t('clutches.add')}
      form={form}
      onSave={(values) => createClutch.mutateAsync({ ...values, clientId })}
      onSaved={(clutch) => router.replace(`/clutches/${clutch.id}`)}
    >
      <ClutchFields control={form.control} />
    </RecordFormScreen>
  );
}
