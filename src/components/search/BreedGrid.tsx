import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { ChickenGridSkeleton } from '@/components/chicken/ChickenTile';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Text } from '@/components/core/Text';
import { useBreedSummaries } from '@/hooks/search/useSearch';
import { useCatalog } from '@/hooks/useCatalog';
import type { BreedSummary } from '@/types/api';

function BreedTile({ summary, onPress }: { summary: BreedSummary; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const breedName = useCatalog().getBreedName(summary);
  const countText = t('catalog.chickenCount', { count: summary.chickenCount });
  return (
    <Card aria-label={`${breedName}, ${countText}`} className="p-1.5" onPress={onPress}>
      <ChickenThumbnail cover={summary.cover} className="aspect-square rounded-field" />
      <View className="px-1 pb-1 pt-1.5">
        <Text variant="smallHeading">{breedName}</Text>
        <Text variant="caption" color="muted">
          {countText}
        </Text>
      </View>
    </Card>
  );
}

export function BreedGrid({ onSelect }: { onSelect: (breed: string) => void }): ReactNode {
  const { t } = useTranslation();
  const summaries = useBreedSummaries();
  return (
    <PagedList
      query={summaries}
      numColumns={2}
      getKey={(summary) => summary.breed}
      renderItem={(summary) => <BreedTile summary={summary} onPress={() => onSelect(summary.breed)} />}
      header={
        <Text variant="subheading" role="heading" className="py-1">
          {t('search.browseBreeds')}
        </Text>
      }
      skeleton={<ChickenGridSkeleton />}
      empty={
        <EmptyState
          mascot="hen"
          title={t('search.noBreedsTitle')}
          message={t('search.noBreedsMessage')}
          action={{ label: t('editor.addTitle'), icon: Plus, onPress: () => router.push('/chicken/new') }}
        />
      }
    />
  );
}
