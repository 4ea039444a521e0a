import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { SkeletonList } from '@/components/core/Skeleton';
import { usePairings } from '@/hooks/clutches/useClutches';
import { formatDate } from '@/utils/dates';
import { HatchRateBar } from './HatchRateBar';
import { PairHeader } from './PairHeader';

export function PairingList({ onShowClutches }: { onShowClutches: () => void }): ReactNode {
  const { t } = useTranslation();
  const pairings = usePairings();
  return (
    <PagedList
      query={pairings}
      getKey={(pairing) => pairing.lastClutchId}
      renderItem={(pairing) => (
        <Card accessible className="gap-3 p-4">
          <PairHeader
            pair={pairing}
            details={t('clutches.pairingSummary', {
              count: pairing.clutchCount,
              date: formatDate(pairing.lastSetDate),
            })}
          />
          <HatchRateBar {...pairing} />
        </Card>
      )}
      skeleton={<SkeletonList thumbnailClassName="h-11 w-20 rounded-full" />}
      empty={
        <EmptyState
          mascot="bantam"
          title={t('clutches.noPairingsTitle')}
          message={t('clutches.noPairingsMessage')}
          action={{ label: t('clutches.showAll'), onPress: onShowClutches }}
        />
      }
    />
  );
}
