import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '@/components/core/QueryFallback';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Skeleton } from '@/components/core/Skeleton';

/** The loading, offline or error state of a chat. */
export function ChatFallback({ query }: { query: UseQueryResult }): ReactNode {
  const skeleton = (
    <View className="grow justify-end gap-3">
      <Skeleton className="h-11 w-3/5 rounded-card" />
      <Skeleton className="h-16 w-2/3 self-end rounded-card" />
      <Skeleton className="h-11 w-2/5 rounded-card" />
      <Skeleton className="h-11 w-1/2 self-end rounded-card" />
    </View>
  );
  return (
    <ScrollContainer>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollContainer>
  );
}
