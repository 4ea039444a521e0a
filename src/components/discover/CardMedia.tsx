import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/core/Photo';
import { OnDemandVideo } from '@/components/media/OnDemandVideo';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Media } from '@/types/api';

interface CardMediaProps {
  media: Media[];
  index: number;
  isTop: boolean;
}

/** The whole 4:5 photo at the top of a card, fading into the panel. */
export function CardMedia({ media, index, isTop }: CardMediaProps): ReactNode {
  const { photoPanel } = useThemeColors();
  const isFocused = useIsFocused();
  const currentItem = media[index];
  // Once the user pages through the photos, the next one loads invisibly.
  const mountedItems = media.slice(index, index === 0 ? 1 : index + 2);
  return (
    <View pointerEvents="box-none" className="absolute top-0 aspect-[4/5] w-full">
      {mountedItems.map((item) => (
        <Photo
          key={item.id}
          url={item.cardUrl}
          thumbhash={item.thumbhash}
          className={clsx('absolute inset-0', item === currentItem ? 'opacity-100' : 'opacity-0')}
        />
      ))}
      {currentItem?.kind === 'video' && isTop && isFocused && (
        <OnDemandVideo key={currentItem.id} url={currentItem.url} isPreview />
      )}
      {/* Keeps the page indicator visible on a bright photo. */}
      {media.length > 1 && (
        <View className="pointer-events-none absolute inset-x-0 top-0 h-12">
          <LinearGradient colors={[`${photoPanel}70`, `${photoPanel}00`]} style={{ flex: 1 }} />
        </View>
      )}
      <View className="pointer-events-none absolute inset-x-0 -bottom-px h-20">
        <LinearGradient colors={[`${photoPanel}00`, `${photoPanel}60`, photoPanel]} style={{ flex: 1 }} />
      </View>
    </View>
  );
}
