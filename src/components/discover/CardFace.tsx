import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/core/Touchable';
import { SHADOWS } from '@/constants/theme';
import type { Chicken } from '@/types/api';
import { CardMedia } from './CardMedia';
import { CardPanel } from './CardPanel';
import { CardTopBar } from './CardTopBar';

interface CardFaceProps {
  chicken: Chicken;
  isTop: boolean;
  /** False while the card moves: the release of a drag is not a tap. */
  canTap: () => boolean;
}

/** A tap on the left or right edge changes the photo, and any other tap opens Chicken Detail. */
export function CardFace({ chicken, isTop, canTap }: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const mediaCount = chicken.media.length;
  // A refetch can remove photos.
  const mediaIndex = Math.min(selectedIndex, mediaCount - 1);

  function changeMedia(step: number): void {
    if (canTap()) setSelectedIndex((mediaIndex + step + mediaCount) % mediaCount);
  }

  function openDetail(): void {
    if (canTap()) router.navigate(`/chicken/${chicken.id}`);
  }

  return (
    <View
      className="flex-1 justify-end overflow-hidden rounded-swipe-card bg-photo-panel"
      style={SHADOWS.card}
    >
      <View className="absolute inset-0 flex-row">
        {mediaCount > 1 && (
          <Touchable
            aria-label={t('mediaViewer.previous')}
            className="w-1/4"
            onPress={() => changeMedia(-1)}
          />
        )}
        <Touchable
          aria-label={t('discover.openDetail', { name: chicken.name })}
          className="flex-1"
          onPress={openDetail}
        />
        {mediaCount > 1 && (
          <Touchable aria-label={t('mediaViewer.next')} className="w-1/4" onPress={() => changeMedia(1)} />
        )}
      </View>
      <CardMedia media={chicken.media} index={mediaIndex} isTop={isTop} />
      <CardTopBar chicken={chicken} mediaIndex={mediaIndex} />
      <CardPanel chicken={chicken} onPress={openDetail} />
    </View>
  );
}
