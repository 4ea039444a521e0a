import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { getOtherUserName } from '@/components/matches/match-format';
import { MatchThumbnail } from '@/components/matches/MatchThumbnail';
import { useIsOtherUserTyping } from '@/hooks/chat/useTyping';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Match } from '@/types/api';
import { ChatMenu } from './ChatMenu';
import { MatchDetailsSheet } from './MatchDetailsSheet';

function Subtitle({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const { otherChicken, myChicken } = match;
  if (useIsOtherUserTyping(match)) {
    return (
      <Text variant="captionStrong" color="primary">
        {t('chat.typing')}
      </Text>
    );
  }
  if (!otherChicken || !myChicken) return null;
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {t('chat.chickenPair', { first: otherChicken.name, second: myChicken.name })}
    </Text>
  );
}

export function ChatHeader({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const details = useDisclosure();
  return (
    <View className="border-b border-border">
      <ScreenHeader>
        <Touchable
          accessibilityHint={t('chat.details')}
          className="min-h-16 flex-1 flex-row items-center gap-3"
          onPress={details.open}
        >
          <MatchThumbnail match={match} size={44} />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={1}>
              {getOtherUserName(t, match)}
            </Text>
            <Subtitle match={match} />
          </View>
        </Touchable>
        {match.otherUser && <ChatMenu match={match} otherUser={match.otherUser} />}
      </ScreenHeader>
      <MatchDetailsSheet match={match} isOpen={details.isOpen} onClose={details.close} />
    </View>
  );
}
