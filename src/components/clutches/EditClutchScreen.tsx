import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { useDeleteClutch, useUpdateClutch } from '@/hooks/clutches/useClutches';
import type { Clutch } from '@/types/api';
import { useClutchForm } from './clutch-form';
import { ClutchFields } from './ClutchFields';
import { ClutchLoader } from './ClutchLoader';

function EditClutchForm({ clutch }: { clutch: Clutch }): ReactNode {
  const { t } = useTranslation();
  const form = useClutchForm(z.string().optional(), clutch);
  const updateClutch = useUpdateClutch(clutch.id);
  const deleteClutch = useDeleteClutch(clutch.id);
  return (
    <RecordFormScreen
      title={t('clutches.edit')}
      form={form}
      onSave={updateClutch.mutateAsync}
      deletion={{
        label: t('clutches.delete'),
        message: t('clutches.deleteMessage'),
        onDelete: deleteClutch.mutateAsync,
        onDeleted: () => router.dismissTo('/clutches'),
      }}
    >
      <ClutchFields control={form.control} clutch={clutch} />
    </RecordFormScreen>
  );
}

export function EditClutchScreen(): ReactNode {
  return <ClutchLoader screen={EditClutchForm} />;
}
