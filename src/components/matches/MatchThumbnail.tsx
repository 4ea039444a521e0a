import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Avatar } from '@/components/core/Avatar';
import { Text } from '@/components/core/Text';
import type { Match } from '@/types/api';

const REMOVED_LABEL_SHARE_OF_SIZE = 0.19;

interface MatchThumbnailProps {
  match: Pick<Match, 'otherChicken' | 'otherUser' | 'isReadOnly'>;
  size: number;
}

/** The other user's chicken in a circle. A read-only match hides that chicken, and shows the user instead. */
export function MatchThumbnail({ match, size }: MatchThumbnailProps): ReactNode {
  const { t } = useTranslation();
  if (match.isReadOnly) return <Avatar user={match.otherUser} size={size} />;
  return (
    <View className="items-center justify-center rounded-full bg-field" style={{ width: size, height: size }}>
      {match.otherChicken ? (
        <ChickenThumbnail cover={match.otherChicken.cover} className="h-full w-full rounded-full" />
      ) : (
        <Text
          variant="captionStrong"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="pb-1.5"
          style={{ fontSize: size * REMOVED_LABEL_SHARE_OF_SIZE }}
        >
          {t('matches.removedChicken')}
        </Text>
      )}
    </View>
  );
}
