import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useUnblockUser } from '@/hooks/blocks/useUnblockUser';
import type { Match } from '@/types/api';
import { Composer } from './Composer';

function ReadOnlyNotice({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const { unblockUser, isPending } = useUnblockUser();
  const blockedUser = match.isBlockedByMe ? match.otherUser : null;
  return (
    <View role="status" className="min-h-9 flex-row items-center gap-2 pl-3">
      <Icon icon={Lock} color="muted" size={16} />
      <Text variant="small" color="muted" className="flex-1">
        {t(blockedUser ? 'chat.blockedByMe' : 'chat.readOnly')}
      </Text>
      {blockedUser && (
        <Button
          label={t('blocks.unblock')}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={() => unblockUser(blockedUser)}
        />
      )}
    </View>
  );
}

export function ChatFooter({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // On a small phone, the keyboard leaves little room for the messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-3.5 pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      {match.isReadOnly && <ReadOnlyNotice match={match} />}
      {!match.isReadOnly && !isKeyboardVisible && (
        <Button
          label={t('chat.proposeViewing')}
          icon={CalendarPlus}
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => router.push(`/chat/${match.id}/viewing`)}
        />
      )}
      <Composer matchId={match.id} isDisabled={match.isReadOnly} />
    </View>
  );
}
