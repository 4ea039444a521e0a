import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenGridSkeleton } from '@/components/chicken/ChickenTile';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Skeleton } from '@/components/core/Skeleton';
import { useUserId } from '@/hooks/account/useAccount';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import { useUser, useUserChickens } from '@/hooks/users/useUser';
import { hasErrorCode } from '@/services/api-error';
import { navigateBack } from '@/utils/navigation';
import { UserChickenGrid } from './UserChickenGrid';
import { UserMenu } from './UserMenu';

function UserSkeleton(): ReactNode {
  return (
    <View className="gap-4 pt-1">
      <Skeleton className="h-64 rounded-card" />
      <ChickenGridSkeleton />
    </View>
  );
}

export function UserScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  const isOwnPage = useUserId() === userId;
  const userQuery = useUser(userId);
  const chickens = useUserChickens(userId);
  useRefetchOnFocus(userQuery);
  useRefetchOnFocus(chickens);

  // A failed refetch keeps the cached data, which must not show once the user is no longer visible.
  const isUnavailable = [userQuery, chickens].some((query) => hasErrorCode(query.error, 'not_found'));
  const user = isUnavailable ? undefined : userQuery.data;

  const header = (
    <ScreenHeader title={t(isOwnPage ? 'users.ownTitle' : 'users.title')}>
      {user && !isOwnPage && <UserMenu user={user} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {user ? (
        <UserChickenGrid user={user} chickens={chickens} isOwnPage={isOwnPage} />
      ) : (
        <ScrollContainer>
          {isUnavailable ? (
            <EmptyState
              mascot="lacedHen"
              title={t('users.unavailable')}
              action={{ label: t('common.goBack'), onPress: navigateBack }}
            />
          ) : (
            <QueryFallback query={userQuery} skeleton={<UserSkeleton />} />
          )}
        </ScrollContainer>
      )}
    </Screen>
  );
}
