import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useOutboxEntries } from '@/hooks/session/session-services';
import { useSwipe } from '@/hooks/swipes/useSwipe';
import type { ReceivedLike } from '@/types/api';
import { LikeBackTile } from './LikeBackTile';

/** The chickens of the user who sent `like`. Liking any of them completes the match. */
export function LikeBackCarousel({ like }: { like: ReceivedLike }): ReactNode {
  const { t } = useTranslation();
  const { user, chickens, chickenCount } = like;
  const swipeChicken = useSwipe();
  const queuedChicken = useOutboxEntries((entries) =>
    chickens.find(({ id }) =>
      entries.some((entry) => entry.kind === 'swipe' && entry.action === 'like' && entry.chickenId === id),
    ),
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2.5 px-3.5"
      >
        {chickens.map((chicken) => (
          <LikeBackTile
            key={chicken.id}
            chicken={chicken}
            onLike={queuedChicken ? undefined : () => swipeChicken(chicken.id, 'like')}
          />
        ))}
        {chickenCount > chickens.length && (
          <Touchable
            className="h-40 w-32 items-center justify-center gap-2 rounded-field bg-field p-2"
            onPress={() => router.push(`/user/${user.id}`)}
          >
            <Icon icon={LayoutGrid} color="primary" />
            <Text variant="smallStrong" className="text-center">
              {t('likes.seeAll', { count: chickenCount })}
            </Text>
          </Touchable>
        )}
      </ScrollView>
      {queuedChicken && (
        <Text variant="smallStrong" color="success" aria-live="polite" className="px-3.5">
          {t('likes.likeQueued', { name: queuedChicken.name })}
        </Text>
      )}
    </>
  );
}
