import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/core/Logo';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { ScrollContainer } from '@/components/core/ScrollContainer';

/** Shown after sign-in until `query`, which every screen depends on, has data. */
export function StartupScreen({ query }: { query: UseQueryResult }): ReactNode {
  const logo = (
    <View className="grow items-center justify-center">
      <Logo size={112} />
    </View>
  );
  return (
    <Screen>
      <ScrollContainer>
        <QueryFallback query={query} skeleton={logo} />
      </ScrollContainer>
    </Screen>
  );
}
