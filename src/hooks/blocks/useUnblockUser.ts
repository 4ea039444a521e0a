import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unblockUser } from '@/services/blocks-service';
import { showToast } from '@/utils/toast';
import { invalidateRelationshipQueries } from '../users/relationship-cache';
import type { NamedUser } from './useBlockUser';

export function useUnblockUser(): { unblockUser: (user: NamedUser) => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (user: NamedUser) => unblockUser(user.id),
    onSuccess: (_result, user) => {
      invalidateRelationshipQueries();
      showToast('success', t('blocks.unblocked', { name: user.displayName }));
    },
  });
  return { unblockUser: mutate, isPending };
}
