import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unblockUser } from '@/services/blocks-service';
import type { UserSummary } from '@/types/api';
import { showToast } from '@/utils/toast';
import { invalidateBlockQueries } from './block-cache';

type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

export function useUnblockUser(): { unblockUser: (user: NamedUser) => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (user: NamedUser) => unblockUser(user.id),
    onSuccess: (_result, user) => {
      invalidateBlockQueries();
      showToast('success', t('blocks.unblocked', { name: user.displayName }));
    },
  });
  return { unblockUser: mutate, isPending };
}
