import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { FormScreen } from '@/components/core/FormScreen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { requestConfirmation } from '@/stores/confirmation-store';
import { showSubmitError } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

interface RecordDeletion {
  label: string;
  /** Names the consequence. */
  message: string;
  onDelete: () => Promise<void>;
  /** Replaces going back. */
  onDeleted?: () => void;
}

interface RecordFormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<Result>;
  /** Replaces going back. */
  onSaved?: (result: Result) => void;
  deletion?: RecordDeletion;
  children: ReactNode;
}

/** A form that saves or deletes one record and then closes. It asks before it discards changes. */
export function RecordFormScreen<Values extends FieldValues, Output, Result>(
  props: RecordFormScreenProps<Values, Output, Result>,
): ReactNode {
  const { title, form, onSave, onSaved = navigateBack, deletion, children } = props;
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  async function closeAfterRequest<Response>(
    request: Promise<Response>,
    successMessage: string,
    closeScreen: (response: Response) => void,
  ): Promise<void> {
    try {
      const response = await request;
      showToast('success', successMessage);
      leaveScreen(() => closeScreen(response));
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  async function confirmDeletion({
    label,
    message,
    onDelete,
    onDeleted = navigateBack,
  }: RecordDeletion): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.confirmTitle', { action: label }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await closeAfterRequest(onDelete(), t('breeding.deleted'), onDeleted);
    setIsDeleting(false);
  }

  const submitForm = form.handleSubmit((values) =>
    closeAfterRequest(onSave(values), t('common.saved'), onSaved),
  );

  return (
    <FormScreen
      header={<ScreenHeader title={title} backButton="close" />}
      offlineMessage={t('common.offlineForm')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          isDisabled={isDeleting}
          onPress={submitForm}
        />
      }
    >
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          icon={Trash}
          variant="dangerText"
          isLoading={isDeleting}
          isDisabled={isSubmitting}
          onPress={() => confirmDeletion(deletion)}
        />
      )}
    </FormScreen>
  );
}
