import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import type { Match } from '@/types/api';
import { MatchThumbnail } from './MatchThumbnail';

/** The other user's chicken, with the user's own at its corner. */
export function MatchAvatar({ match }: { match: Match }): ReactNode {
  return (
    <View className="pb-1.5 pr-2">
      <MatchThumbnail match={match} size={58} />
      <View className="absolute bottom-0 right-0 rounded-full bg-surface p-0.5">
        <ChickenThumbnail cover={match.myChicken?.cover} className="h-[26px] w-[26px] rounded-full" />
      </View>
    </View>
  );
}
