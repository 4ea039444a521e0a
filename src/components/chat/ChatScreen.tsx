import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useJoinChat } from '@/hooks/chat/useJoinChat';
import { useMatch } from '@/hooks/matches/useMatch';
import type { Match } from '@/types/api';
import { ChatFallback } from './ChatFallback';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { MessageList } from './MessageList';

function Chat({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useJoinChat(match.id);

  return (
    <Screen background="surface" header={<ChatHeader match={match} />} offlineMessage={t('common.offline')}>
      {/* The keyboard covers the footer's padding for the home indicator. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <View className="flex-1 bg-background">
          <MessageList match={match} />
        </View>
        <ChatFooter match={match} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function ChatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useMatch(id);
  if (match.data) return <Chat key={id} match={match.data} />;
  return (
    <Screen header={<ScreenHeader />}>
      <ChatFallback query={match} />
    </Screen>
  );
}
