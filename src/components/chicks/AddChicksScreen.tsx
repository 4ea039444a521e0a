import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { ClutchLoader } from '@/components/clutches/ClutchLoader';
import { Badge } from '@/components/core/Badge';
import { Field } from '@/components/core/Field';
import { FormTextField } from '@/components/core/FormTextField';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useAddChicks } from '@/hooks/clutches/useChicks';
import type { ClutchDetail } from '@/types/api';
import {
  type AddChicksValues,
  buildAddChicksSchema,
  countAddableChicks,
  ENTRY_MODES,
} from './add-chicks-form';

function AddChicksForm({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { t } = useTranslation();
  const [clientId] = useState(randomUUID);
  const addChicks = useAddChicks(clutch.id);
  const maxCount = countAddableChicks(clutch);
  const schema = buildAddChicksSchema(maxCount);
  const form = useForm<AddChicksValues, unknown, string[]>({
    resolver: zodResolver(schema),
    defaultValues: { mode: 'sequence', bandNumbers: '', count: String(maxCount) },
  });
  const values = useWatch({ control: form.control });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const preview = schema.safeParse(values).data;

  return (
    <RecordFormScreen
      title={t('chicks.add')}
      form={form}
      onSave={(bandNumbers) => addChicks.mutateAsync({ bandNumbers, clientId })}
    >
      <SegmentedControl
        options={ENTRY_MODES.map((value) => ({ value, label: t(`chicks.modes.${value}.tab`) }))}
        value={mode}
        onChange={(value) => form.setValue('mode', value)}
      />
      <FormTextField
        control={form.control}
        name="bandNumbers"
        label={t(`chicks.modes.${mode}.label`)}
        hint={t(`chicks.modes.${mode}.hint`)}
        multiline={mode === 'list'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {mode === 'sequence' && (
        <FormTextField
          control={form.control}
          name="count"
          label={t('chicks.count')}
          hint={t('chicks.addableCount', { count: maxCount })}
          inputMode="numeric"
        />
      )}
      {preview && (
        <Field label={t('chicks.preview', { count: preview.length })}>
          <View className="flex-row flex-wrap gap-1.5">
            {preview.map((bandNumber) => (
              <Badge key={bandNumber} label={bandNumber} tone="primary" />
            ))}
          </View>
        </Field>
      )}
    </RecordFormScreen>
  );
}

export function AddChicksScreen(): ReactNode {
  return <ClutchLoader screen={AddChicksForm} />;
}
