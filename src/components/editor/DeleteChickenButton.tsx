import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { useDeleteChicken } from '@/hooks/chickens/useDeleteChicken';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { Chicken } from '@/types/api';
import { showToast } from '@/utils/toast';

interface DeleteChickenButtonProps {
  chicken: Chicken;
  onDeleted: () => void;
}

export function DeleteChickenButton({
  chicken: { id, name },
  onDeleted,
}: DeleteChickenButtonProps): ReactNode {
  const { t } = useTranslation();
  const deleteChicken = useDeleteChicken();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle', { name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteChicken.mutate(id, {
      onSuccess: () => {
        showToast('success', t('editor.deleted', { name }));
        onDeleted();
      },
    });
  }

  return (
    <Button
      label={t('editor.delete')}
      icon={Trash}
      variant="dangerText"
      isLoading={deleteChicken.isPending}
      onPress={confirmDeletion}
    />
  );
}
