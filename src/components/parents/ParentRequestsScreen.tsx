import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { SkeletonList } from '@/components/core/Skeleton';
import { useParentRequests } from '@/hooks/pedigree/useParentRequests';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import type { ParentRequestStatus } from '@/types/api';
import { navigateBack } from '@/utils/navigation';
import { ParentRequestCard } from './ParentRequestCard';

const STATUSES: ParentRequestStatus[] = ['pending', 'confirmed'];

export function ParentRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ParentRequestStatus>('pending');
  const requests = useParentRequests(status);
  useRefetchOnFocus(requests);

  return (
    <Screen header={<ScreenHeader title={t('parentRequests.title')} />}>
      <View className="px-5 pb-2">
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`parentRequests.${value}.tab`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={requests}
        getKey={(request) => request.id}
        // The key stops a recycled cell from showing another request's mutation state.
        renderItem={(request) => <ParentRequestCard key={request.id} request={request} />}
        skeleton={<SkeletonList thumbnailClassName="h-14 w-14 rounded-field" rowCount={3} />}
        empty={
          <EmptyState
            mascot="rooster"
            title={t(`parentRequests.${status}.emptyTitle`)}
            message={t(`parentRequests.${status}.emptyMessage`)}
            action={{ label: t('common.goBack'), onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
