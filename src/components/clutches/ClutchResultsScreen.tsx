import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { buildOptionalCountSchema } from '@/components/breeding/count-schemas';
import { FormDateField } from '@/components/breeding/FormDateField';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { FormTextField } from '@/components/core/FormTextField';
import { useUpdateClutch } from '@/hooks/clutches/useClutches';
import type { Clutch } from '@/types/api';
import { getToday } from '@/utils/dates';
import { formatClutchSummary } from './clutch-format';
import { ClutchLoader } from './ClutchLoader';
import { PairHeader } from './PairHeader';

function ClutchResultsForm({ clutch }: { clutch: Clutch }): ReactNode {
  const { t } = useTranslation();
  const updateClutch = useUpdateClutch(clutch.id);
  const schema = z.object({
    fertileCount: buildOptionalCountSchema(clutch.eggCount),
    hatchedCount: buildOptionalCountSchema(clutch.eggCount),
    hatchDate: z.string().transform((date) => date || null),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      fertileCount: String(clutch.fertileCount ?? ''),
      hatchedCount: String(clutch.hatchedCount ?? ''),
      hatchDate: clutch.hatchDate ?? '',
    },
  });

  return (
    <RecordFormScreen title={t('clutches.recordResults')} form={form} onSave={updateClutch.mutateAsync}>
      <View className="rounded-card bg-tint p-3">
        <PairHeader pair={clutch} details={formatClutchSummary(clutch)} />
      </View>
      <FormTextField
        control={form.control}
        name="fertileCount"
        label={t('clutches.fertile')}
        placeholder={t('clutches.eggCountPlaceholder')}
        hint={t('clutches.fertileHint')}
        isOptional
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="hatchedCount"
        label={t('clutches.hatched')}
        placeholder={t('chicks.count')}
        hint={t('clutches.hatchedHint')}
        isOptional
        inputMode="numeric"
      />
      <FormDateField
        control={form.control}
        name="hatchDate"
        label={t('clutches.hatchDate')}
        isOptional
        minimumDate={clutch.setDate}
        maximumDate={getToday()}
      />
    </RecordFormScreen>
  );
}

export function ClutchResultsScreen(): ReactNode {
  return <ClutchLoader screen={ClutchResultsForm} />;
}
