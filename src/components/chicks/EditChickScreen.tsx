import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QueryScreen } from '@/components/breeding/QueryScreen';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { FormTextField } from '@/components/core/FormTextField';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { LIMITS } from '@/constants/limits';
import { useDeleteChick, useUpdateChick } from '@/hooks/clutches/useChicks';
import { useClutch } from '@/hooks/clutches/useClutches';
import type { Chick } from '@/types/api';
import { buildTextSchema } from '@/utils/form-schemas';

function EditChickForm({ chick: { id, bandNumber, note } }: { chick: Chick }): ReactNode {
  const { t } = useTranslation();
  const updateChick = useUpdateChick(id);
  const deleteChick = useDeleteChick(id);
  const schema = z.object({
    bandNumber: buildTextSchema(LIMITS.bandNumberMaxLength).min(1, t('chicks.bandRequired')),
    note: buildTextSchema(LIMITS.noteMaxLength),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { bandNumber, note: note ?? '' } });

  return (
    <RecordFormScreen
      title={t('chicks.edit')}
      form={form}
      onSave={updateChick.mutateAsync}
      deletion={{
        label: t('chicks.delete'),
        message: t('chicks.deleteMessage', { bandNumber }),
        onDelete: deleteChick.mutateAsync,
      }}
    >
      <FormTextField
        control={form.control}
        name="bandNumber"
        label={t('breeding.bandNumber')}
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('breeding.note')}
        placeholder={t('chicks.notePlaceholder')}
        isOptional
        multiline
        counterLimit={LIMITS.noteMaxLength}
      />
    </RecordFormScreen>
  );
}

export function EditChickScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, chickId } = useLocalSearchParams<{ id: string; chickId: string }>();
  const clutch = useClutch(id);
  if (!clutch.data) return <QueryScreen title={t('chicks.edit')} query={clutch} />;
  const chick = clutch.data.chicks.find((item) => item.id === chickId);
  return chick ? <EditChickForm chick={chick} /> : <NotFoundScreen />;
}
