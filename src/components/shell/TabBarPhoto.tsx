import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Logo } from '@/components/core/Logo';
import { SHADOWS } from '@/constants/theme';
import { useMyChickens } from '@/hooks/chickens/useMyChickens';

/** The raised center of the tab bar: the user's newest chicken, or the logo before the first. */
export function TabBarPhoto(): ReactNode {
  const cover = useMyChickens().data?.pages[0]?.items[0]?.media[0];
  return (
    <View
      className="h-14 w-14 items-center justify-center rounded-full border-2 border-primary bg-surface"
      style={SHADOWS.card}
    >
      {cover ? (
        <ChickenThumbnail cover={cover} className="h-12 w-12 rounded-full" />
      ) : (
        <Logo size={48} borderRadius={24} />
      )}
    </View>
  );
}
