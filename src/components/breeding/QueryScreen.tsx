import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { SkeletonList } from '@/components/core/Skeleton';

interface QueryScreenProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
}

/** The loading, offline or error state of a screen that needs `query`'s data to render. */
export function QueryScreen({ title, query }: QueryScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContainer className="pt-2">
        <QueryFallback
          query={query}
          skeleton={<SkeletonList thumbnailClassName="h-14 w-14 rounded-field" />}
        />
      </ScrollContainer>
    </Screen>
  );
}
