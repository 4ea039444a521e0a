import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { i18n } from '@/i18n/i18n';
import { deleteAccount } from '@/services/account-service';
import { endSession } from '@/stores/session-store';
import { showToast } from '@/utils/toast';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      showToast('success', i18n.t('settings.deletion.done'));
      endSession();
    },
  });
}
