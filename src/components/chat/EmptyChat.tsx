import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Chip } from '@/components/core/Chip';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { getOtherUserName } from '@/components/matches/match-format';
import { setChatDraft, useChatDraftStore } from '@/stores/chat-draft-store';
import type { Match } from '@/types/api';

/** Does not send, because a Thai sentence ends in a polite particle that depends on the speaker. */
function appendToDraft(matchId: string, greeting: string): void {
  setChatDraft(matchId, [useChatDraftStore.getState()[matchId], greeting].filter(Boolean).join(' '));
}

export function EmptyChat({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContainer className="items-center justify-center gap-1 pt-4">
      <View className="mb-1 flex-row">
        {[match.otherChicken, match.myChicken].map((chicken, index) => (
          <View key={index} className="-mx-2.5 rounded-full bg-background p-1">
            <ChickenThumbnail cover={chicken?.cover} className="h-24 w-24 rounded-full" />
          </View>
        ))}
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {t('chat.emptyTitle', { name: getOtherUserName(t, match) })}
      </Text>
      <Text color="muted" className="text-center">
        {t('chat.emptyMessage')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2 pt-2">
        {Object.values(t('chat.greetings', { returnObjects: true })).map((greeting) => (
          <Chip key={greeting} label={greeting} onPress={() => appendToDraft(match.id, greeting)} />
        ))}
      </View>
    </ScrollContainer>
  );
}
