import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { SkeletonList } from '@/components/core/Skeleton';
import { useClutches } from '@/hooks/clutches/useClutches';
import { formatClutchSummary } from './clutch-format';
import { ClutchProgress } from './ClutchProgress';
import { PairHeader } from './PairHeader';

export function ClutchList(): ReactNode {
  const { t } = useTranslation();
  const clutches = useClutches();
  return (
    <PagedList
      query={clutches}
      getKey={(clutch) => clutch.id}
      renderItem={(clutch) => (
        <Card className="gap-3 p-4" onPress={() => router.push(`/clutches/${clutch.id}`)}>
          <PairHeader pair={clutch} details={formatClutchSummary(clutch)} />
          <ClutchProgress clutch={clutch} />
        </Card>
      )}
      skeleton={<SkeletonList thumbnailClassName="h-11 w-20 rounded-full" />}
      empty={
        <EmptyState
          mascot="hen"
          title={t('clutches.emptyTitle')}
          message={t('clutches.emptyMessage')}
          action={{ label: t('clutches.add'), icon: Plus, onPress: () => router.push('/clutches/new') }}
        />
      }
    />
  );
}
