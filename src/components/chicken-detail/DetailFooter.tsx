import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { useSetFavorite } from '@/hooks/favorites/useFavorites';
import { useIsLiked, useSwipe } from '@/hooks/swipes/useSwipe';
import type { Chicken } from '@/types/api';

function ViewerActions({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const setFavorite = useSetFavorite();
  const swipeChicken = useSwipe();
  const isLiked = useIsLiked(chicken);
  const { id: chickenId, isFavorite } = chicken;
  return (
    <View className="flex-row gap-3">
      <Button
        label={t(isFavorite ? 'chickenDetail.favorited' : 'chickenDetail.favorite')}
        icon={Star}
        isIconFilled={isFavorite}
        variant="secondary"
        onPress={() => setFavorite.mutate({ chickenId, isFavorite: !isFavorite })}
      />
      {/* Stays enabled after a like, because repeating a like runs the match check again. */}
      <Button
        label={t(isLiked ? 'chickenDetail.liked' : 'discover.like')}
        icon={isLiked ? Check : Heart}
        isIconFilled={!isLiked}
        variant={isLiked ? 'neutral' : 'primary'}
        className="flex-1"
        onPress={() => swipeChicken(chickenId, 'like')}
      />
    </View>
  );
}

export function DetailFooter({ chicken, isOwner }: { chicken: Chicken; isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      {isOwner ? (
        <Button
          label={t('editor.editTitle')}
          icon={Pencil}
          onPress={() => router.navigate(`/chicken/${chicken.id}/edit`)}
        />
      ) : (
        <ViewerActions chicken={chicken} />
      )}
    </ScreenFooter>
  );
}
