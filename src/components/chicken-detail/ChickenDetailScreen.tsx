import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Skeleton } from '@/components/core/Skeleton';
import { useChickenDetail } from '@/hooks/chicken-detail/useChickenDetail';
import { navigateBack } from '@/utils/navigation';
import { ChickenProfile } from './ChickenProfile';

function ProfileSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="aspect-square w-full rounded-swipe-card" />
      <Skeleton className="mt-2 h-8 w-44 rounded-full" />
      <Skeleton className="h-4 w-56 rounded-full" />
      <View className="flex-row gap-2">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} className="h-16 flex-1 rounded-field" />
        ))}
      </View>
    </View>
  );
}

export function ChickenDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, isUnavailable } = useChickenDetail(id);
  if (query.data && !isUnavailable) return <ChickenProfile key={id} chicken={query.data} />;

  return (
    <Screen header={<ScreenHeader />} background="surface">
      <ScrollContainer>
        {isUnavailable ? (
          <EmptyState
            mascot="lacedHen"
            title={t('favorites.unavailable')}
            message={t('chickenDetail.unavailableMessage')}
            action={{ label: t('chickenDetail.seeOthers'), onPress: navigateBack }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
        )}
      </ScrollContainer>
    </Screen>
  );
}
