import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChickenGridSkeleton } from '@/components/chicken/ChickenTile';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { TabHeader } from '@/components/core/TabHeader';
import { Text } from '@/components/core/Text';
import { useFavorites } from '@/hooks/favorites/useFavorites';
import { usePagedItems } from '@/hooks/query/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import { FavoriteTile } from './FavoriteTile';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const favorites = useFavorites();
  const hasFavorites = usePagedItems(favorites).length > 0;
  useRefetchOnFocus(favorites);

  return (
    <Screen header={<TabHeader title={t('common.tabs.favorites')} />}>
      <PagedList
        query={favorites}
        numColumns={2}
        getKey={(favorite) => favorite.chickenId}
        renderItem={(favorite) => <FavoriteTile favorite={favorite} />}
        header={
          hasFavorites && (
            <Text variant="small" color="muted" className="pb-1">
              {t('favorites.removeHint')}
            </Text>
          )
        }
        skeleton={<ChickenGridSkeleton />}
        empty={
          <EmptyState
            mascot="bantam"
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
            action={{ label: t('favorites.browse'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
