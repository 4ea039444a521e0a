import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BreedingShortcuts } from '@/components/breeding/BreedingShortcuts';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { SkeletonList } from '@/components/core/Skeleton';
import { TabHeader } from '@/components/core/TabHeader';
import { Text } from '@/components/core/Text';
import { useOfflineMyChickens } from '@/hooks/chickens/useOfflineMyChickens';
import { useMyChickens } from '@/hooks/chickens/useMyChickens';
import { usePagedItems } from '@/hooks/query/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import { type FlockFilters, FlockFilterBar } from './FlockFilterBar';
import { MyChickenRow } from './MyChickenRow';
import { UnfinishedChickenCard } from './UnfinishedChickenCard';

const NO_FILTERS: FlockFilters = { query: '', sex: undefined };

const openEditor = (): void => router.navigate('/chicken/new');

export function MyChickensScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const allChickens = useMyChickens();
  const shownChickens = useOfflineMyChickens(filters.query, filters.sex);
  const hasChickens = usePagedItems(allChickens).length > 0;
  const isFiltered = Boolean(filters.query || filters.sex);
  const { totalCount = 0, totalLikeCount = 0 } = allChickens.data?.pages[0] ?? {};
  useRefetchOnFocus(allChickens);

  const emptyState = hasChickens ? (
    <EmptyState
      mascot="bantam"
      title={t('myChickens.noMatches')}
      action={{ label: t('myChickens.showAll'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      mascot="hen"
      title={t('myChickens.emptyTitle')}
      message={t('myChickens.emptyMessage')}
      action={{ label: t('editor.addTitle'), icon: Plus, onPress: openEditor }}
    />
  );

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.myChickens')}>
          {(hasChickens || !allChickens.data) && (
            <Button label={t('myChickens.add')} icon={Plus} size="small" onPress={openEditor} />
          )}
        </TabHeader>
      }
    >
      {hasChickens && (
        <View className="gap-2 px-5 pb-1.5">
          <Text variant="small" color="muted">
            {t('catalog.chickenCount', { count: totalCount })} ·{' '}
            {t('myChickens.totalLikes', { count: totalLikeCount })}
          </Text>
          <FlockFilterBar filters={filters} onChange={setFilters} />
        </View>
      )}
      <PagedList
        query={shownChickens}
        getKey={(chicken) => chicken.id}
        renderItem={(chicken) => <MyChickenRow chicken={chicken} />}
        header={
          !isFiltered && (
            <View className="gap-3 py-1.5">
              <UnfinishedChickenCard onPress={openEditor} />
              {hasChickens && <BreedingShortcuts />}
            </View>
          )
        }
        skeleton={<SkeletonList thumbnailClassName="h-[106px] w-[86px] rounded-field" />}
        empty={emptyState}
      />
    </Screen>
  );
}
