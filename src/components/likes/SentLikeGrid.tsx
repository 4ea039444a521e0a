import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChickenGridSkeleton, ChickenTile } from '@/components/chicken/ChickenTile';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { useSentLikes } from '@/hooks/likes/useLikes';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';

export function SentLikeGrid(): ReactNode {
  const { t } = useTranslation();
  const sentLikes = useSentLikes();
  useRefetchOnFocus(sentLikes);
  return (
    <PagedList
      query={sentLikes}
      numColumns={2}
      getKey={(chicken) => chicken.id}
      renderItem={(chicken) => <ChickenTile chicken={chicken} />}
      skeleton={<ChickenGridSkeleton />}
      empty={
        <EmptyState
          mascot="rooster"
          title={t('likes.emptySentTitle')}
          message={t('likes.emptySentMessage')}
          action={{ label: t('likes.browse'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}
