import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { SkeletonList } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { useReceivedLikes } from '@/hooks/likes/useLikes';
import { usePagedItems } from '@/hooks/query/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import { ReceivedLikeItem } from './ReceivedLikeItem';

export function ReceivedLikeList(): ReactNode {
  const { t } = useTranslation();
  const receivedLikes = useReceivedLikes();
  const hasLikes = usePagedItems(receivedLikes).length > 0;
  useRefetchOnFocus(receivedLikes);
  return (
    <PagedList
      query={receivedLikes}
      getKey={(like) => like.user.id}
      renderItem={(like) => <ReceivedLikeItem like={like} />}
      header={
        hasLikes && (
          <Text variant="small" color="muted" className="py-1">
            {t('likes.receivedHint')}
          </Text>
        )
      }
      skeleton={<SkeletonList thumbnailClassName="h-40 w-32 rounded-field" rowCount={3} />}
      empty={
        <EmptyState
          mascot="hen"
          title={t('likes.emptyReceivedTitle')}
          message={t('likes.emptyReceivedMessage')}
          action={{ label: t('likes.openMyChickens'), onPress: () => router.dismissTo('/my-chickens') }}
        />
      }
    />
  );
}
