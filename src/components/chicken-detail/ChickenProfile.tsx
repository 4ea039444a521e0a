import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { OfflineBanner } from '@/components/core/OfflineBanner';
import { useUserId } from '@/hooks/account/useAccount';
import type { Chicken } from '@/types/api';
import { ChickenGallery } from './ChickenGallery';
import { ChickenOverview } from './ChickenOverview';
import { DetailFooter } from './DetailFooter';
import { DetailHeader } from './DetailHeader';
import { DetailTabs } from './DetailTabs';
import { StatusNotice } from './StatusNotice';

const PHOTO_ASPECT_RATIO = 4 / 5;
/** Keeps the name and the breed on the first screen of a short phone. */
const MAX_GALLERY_SHARE_OF_WINDOW_HEIGHT = 0.6;

export function ChickenProfile({ chicken }: { chicken: Chicken }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isOwner = useUserId() === chicken.owner.id;
  const galleryHeight = Math.round(
    Math.min(width / PHOTO_ASPECT_RATIO, height * MAX_GALLERY_SHARE_OF_WINDOW_HEIGHT),
  );
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const scrollRef = useRef<Animated.ScrollView>(null);
  const { tab } = useLocalSearchParams<{ tab?: string }>();

  // The tab that a link selects starts below the viewport.
  useEffect(() => {
    if (tab) scrollRef.current?.scrollTo({ y: galleryHeight });
  }, [tab, galleryHeight]);

  return (
    <View className="flex-1 bg-surface">
      <DetailHeader chicken={chicken} isOwner={isOwner} scrollY={scrollY} galleryHeight={galleryHeight} />
      <Animated.ScrollView ref={scrollRef} onScroll={handleScroll} scrollEventThrottle={16}>
        <ChickenGallery key={chicken.media.length} media={chicken.media} height={galleryHeight} />
        <View className="-mt-7 gap-4 rounded-t-sheet bg-surface px-5 pb-6 pt-4">
          {isOwner && <StatusNotice chicken={chicken} />}
          <ChickenOverview chicken={chicken} />
          <DetailTabs key={tab} chicken={chicken} initialTab={tab} />
        </View>
      </Animated.ScrollView>
      <OfflineBanner />
      <DetailFooter chicken={chicken} isOwner={isOwner} />
    </View>
  );
}
