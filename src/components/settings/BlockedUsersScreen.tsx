import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SkeletonList } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { useBlockedUsers } from '@/hooks/blocks/useBlockedUsers';
import { useUnblockUser } from '@/hooks/blocks/useUnblockUser';
import { usePagedItems } from '@/hooks/query/usePagedQuery';
import { useCatalog } from '@/hooks/useCatalog';
import type { UserSummary } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

function BlockedUserRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const { getProvinceName } = useCatalog();
  const { unblockUser, isPending } = useUnblockUser();
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Avatar user={user} size={48} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {getProvinceName(user.province)}
        </Text>
      </View>
      <Button
        label={t('blocks.unblock')}
        variant="secondary"
        size="small"
        isLoading={isPending}
        onPress={() => unblockUser(user)}
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const hasBlockedUsers = usePagedItems(blockedUsers).length > 0;
  return (
    <Screen header={<ScreenHeader title={t('blocks.title')} />}>
      <PagedList
        query={blockedUsers}
        getKey={(user) => user.id}
        renderItem={(user) => <BlockedUserRow key={user.id} user={user} />}
        header={
          hasBlockedUsers && (
            <Text variant="small" color="muted" className="pb-1">
              {t('blocks.listHint')}
            </Text>
          )
        }
        skeleton={<SkeletonList thumbnailClassName="h-12 w-12 rounded-full" />}
        empty={
          <EmptyState
            mascot="hen"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
            action={{ label: t('common.goBack'), onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
