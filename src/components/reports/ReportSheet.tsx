import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/core/Button';
import { FormTextField } from '@/components/core/FormTextField';
import { OptionRow } from '@/components/core/OptionRow';
import { Sheet, type SheetControlProps } from '@/components/core/Sheet';
import { Text } from '@/components/core/Text';
import { LIMITS } from '@/constants/limits';
import { useCreateReport } from '@/hooks/reports/useCreateReport';
import type { ReportReason } from '@/types/api';
import { showSubmitError } from '@/utils/form-errors';
import { buildTextSchema } from '@/utils/form-schemas';
import { showToast } from '@/utils/toast';

const REASONS: ReportReason[] = ['animal_welfare', 'fraud', 'inappropriate', 'spam', 'other'];

interface ReportSheetProps extends SheetControlProps {
  target: { chickenId: string } | { userId: string };
}

/** Closing the sheet keeps the reason and the note until the report is sent. */
export function ReportSheet({ target, ...sheet }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const schema = z.object({ reason: z.enum(REASONS), note: buildTextSchema(LIMITS.noteMaxLength) });
  const form = useForm({ resolver: zodResolver(schema), mode: 'onChange', defaultValues: { note: '' } });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });

  function finishReport(): void {
    Keyboard.dismiss();
    sheet.onClose();
    form.reset();
    showToast('success', t('reports.sent'));
  }

  const submitForm = form.handleSubmit((values) =>
    createReport.mutate(
      { ...target, ...values },
      { onSuccess: finishReport, onError: (error) => showSubmitError(form, error) },
    ),
  );

  return (
    <Sheet {...sheet} title={t('chickenId' in target ? 'reports.chickenTitle' : 'reports.userTitle')}>
      <View role="radiogroup">
        <Text variant="small" color="muted">
          {t('reports.hint')}
        </Text>
        {REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`reports.reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="note"
        label={t('reports.note')}
        placeholder={t('reports.notePlaceholder')}
        isOptional
      />
      <Button
        label={t('reports.send')}
        isDisabled={!reasonField.value}
        isLoading={createReport.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
