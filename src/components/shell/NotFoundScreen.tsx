import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { useHomePath } from '@/hooks/account/useHomePath';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homePath = useHomePath();
  return (
    <Screen>
      <ScrollContainer>
        <EmptyState
          mascot="bantam"
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.replace(homePath) }}
        />
      </ScrollContainer>
    </Screen>
  );
}
