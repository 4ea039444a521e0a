import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import type { Match } from '@/types/api';

/** The other user's chicken, with the user's own at its corner. */
export function MatchAvatar({ match }: { match: Pick<Match, 'myChicken' | 'otherChicken'> }): ReactNode {
  return (
    <View aria-hidden className="h-[60px] w-[62px]">
      <ChickenThumbnail cover={match.otherChicken?.cover} className="h-14 w-14 rounded-full" />
      <View className="absolute bottom-0 right-0 rounded-full bg-surface p-0.5">
        <ChickenThumbnail cover={match.myChicken?.cover} className="h-7 w-7 rounded-full" />
      </View>
    </View>
  );
}
