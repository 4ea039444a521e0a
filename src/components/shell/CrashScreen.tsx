import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { ScrollContainer } from '@/components/core/ScrollContainer';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContainer>
        <EmptyState
          mascot="lacedHen"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScrollContainer>
    </Screen>
  );
}
