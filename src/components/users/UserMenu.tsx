import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/core/ActionSheet';
import { IconButton } from '@/components/core/IconButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockUser } from '@/hooks/blocks/useBlockUser';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { UserSummary } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

export function UserMenu({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
  const { blockUser, isPending } = useBlockUser();
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('users.menu')}
        isDisabled={isPending}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={user.displayName}
        actions={[
          { label: t('reports.userTitle'), icon: Flag, onPress: reportSheet.open },
          {
            label: t('blocks.block'),
            icon: Ban,
            isDestructive: true,
            onPress: () => blockUser(user, navigateBack),
          },
        ]}
      />
      <ReportSheet isOpen={reportSheet.isOpen} onClose={reportSheet.close} target={{ userId: user.id }} />
    </>
  );
}
