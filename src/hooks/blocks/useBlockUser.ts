import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockUser } from '@/services/blocks-service';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { UserSummary } from '@/types/api';
import { showToast } from '@/utils/toast';
import { invalidateRelationshipQueries } from '../users/relationship-cache';

export type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

interface BlockAction {
  /** Asks for confirmation first. `onBlocked` runs once the server has stored the block. */
  blockUser: (user: NamedUser, onBlocked?: () => void) => Promise<void>;
  isPending: boolean;
}

export function useBlockUser(): BlockAction {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (user: NamedUser) => blockUser(user.id),
    onSuccess: (_result, user) => {
      invalidateRelationshipQueries();
      showToast('success', t('blocks.blocked', { name: user.displayName }));
    },
  });

  async function confirmBlock(user: NamedUser, onBlocked?: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.confirmTitle', { name: user.displayName }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(user, { onSuccess: () => onBlocked?.() });
  }

  return { blockUser: confirmBlock, isPending };
}
