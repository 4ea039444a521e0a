import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { FormTextField } from '@/components/core/FormTextField';
import { Text } from '@/components/core/Text';
import { useCreateAncestor } from '@/hooks/pedigree/useAncestors';
import type { Ancestor, ParentSex } from '@/types/api';
import { showSubmitError } from '@/utils/form-errors';
import type { AncestorDraft } from './useAncestorDraft';

interface NewAncestorFormProps {
  sex: ParentSex;
  draft: AncestorDraft;
  onCreated: (ancestor: Ancestor) => void;
}

export function NewAncestorForm({ sex, draft, onCreated }: NewAncestorFormProps): ReactNode {
  const { t } = useTranslation();
  const { clientId, form, closeForm } = draft;
  const createAncestor = useCreateAncestor();

  const submitForm = form.handleSubmit((values) =>
    createAncestor.mutate(
      { ...values, sex, clientId },
      { onSuccess: (ancestor) => onCreated(ancestor), onError: (error) => showSubmitError(form, error) },
    ),
  );

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-5">
        <FormTextField
          control={form.control}
          name="name"
          label={t('pedigree.name')}
          autoFocus={form.getValues('name') === ''}
        />
        <FormTextField
          control={form.control}
          name="bandNumber"
          label={t('breeding.bandNumber')}
          isOptional
          autoCorrect={false}
        />
        <View className="flex-row gap-3 pt-1">
          <Button label={t('common.back')} variant="neutral" onPress={closeForm} />
          <Button
            label={t('pedigree.addAndSelect')}
            isLoading={createAncestor.isPending}
            className="flex-1"
            onPress={submitForm}
          />
        </View>
        <Text variant="small" color="muted">
          {t('pedigree.addAncestorHint')}
        </Text>
      </View>
    </BottomSheetScrollView>
  );
}
