import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { useMyChickens } from '@/hooks/chickens/useMyChickens';

/** A user without a chicken cannot match by swiping, so that user's button opens the editor. */
export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  const needsChicken = useMyChickens().data?.pages[0]?.totalCount === 0;
  return (
    <EmptyState
      mascot="rooster"
      title={t('matches.emptyTitle')}
      message={needsChicken ? t('myChickens.emptyMessage') : undefined}
      action={
        needsChicken
          ? { label: t('editor.addTitle'), icon: Plus, onPress: () => router.push('/chicken/new') }
          : { label: t('matches.keepSwiping'), onPress: () => router.navigate('/') }
      }
    />
  );
}
