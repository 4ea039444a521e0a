import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Skeleton, SkeletonForm } from '@/components/core/Skeleton';

/** Shown until `query` has loaded the editor's initial values. */
export function EditorFallback({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  const skeleton = (
    <>
      <Skeleton className="mb-6 mt-2 h-32 rounded-card" />
      <SkeletonForm />
    </>
  );
  return (
    <Screen background="surface" header={<ScreenHeader title={title} backButton="close" />}>
      <ScrollContainer>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContainer>
    </Screen>
  );
}
