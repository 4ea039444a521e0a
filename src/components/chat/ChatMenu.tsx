import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Dna from 'lucide-react-native/icons/dna';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/core/ActionSheet';
import { IconButton } from '@/components/core/IconButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockUser } from '@/hooks/blocks/useBlockUser';
import { useUnblockUser } from '@/hooks/blocks/useUnblockUser';
import { useUnmatch } from '@/hooks/matches/useUnmatch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { Match, UserSummary } from '@/types/api';

export function ChatMenu({ match, otherUser }: { match: Match; otherUser: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
  const unmatch = useUnmatch();
  const { blockUser } = useBlockUser();
  const { unblockUser } = useUnblockUser();

  async function confirmUnmatch(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.unmatchTitle', { name: otherUser.displayName }),
      message: t('chat.unmatchMessage'),
      confirmLabel: t('chat.unmatch'),
      isDestructive: true,
    });
    if (isConfirmed) unmatch.mutate(match.id);
  }

  function openPairingCheck(): void {
    router.push({ pathname: '/pairing-check', params: { chickenId: match.otherChicken?.id } });
  }

  const actions: SheetAction[] = [
    ...(match.otherChicken
      ? [{ label: t('breeding.pairingCheck'), icon: Dna, onPress: openPairingCheck }]
      : []),
    { label: t('chat.report'), icon: Flag, onPress: reportSheet.open },
    ...(match.isReadOnly
      ? []
      : [{ label: t('chat.unmatch'), icon: HeartOff, isDestructive: true, onPress: confirmUnmatch }]),
    match.isBlockedByMe
      ? { label: t('blocks.unblock'), icon: Ban, onPress: () => unblockUser(otherUser) }
      : { label: t('blocks.block'), icon: Ban, isDestructive: true, onPress: () => blockUser(otherUser) },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('chat.menu')} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={otherUser.displayName}
        actions={actions}
      />
      <ReportSheet
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
        target={{ userId: otherUser.id }}
      />
    </>
  );
}
