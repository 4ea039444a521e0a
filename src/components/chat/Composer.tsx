import { clsx } from 'clsx';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { LIMITS } from '@/constants/limits';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useReportTyping } from '@/hooks/chat/useTyping';
import { useSessionServices } from '@/hooks/session/session-services';
import { useThemeColors } from '@/hooks/useThemeColors';
import { setChatDraft, useChatDraftStore } from '@/stores/chat-draft-store';
import { countCharacters } from '@/utils/text';
import { AttachPhotoButton } from './AttachPhotoButton';

/** The only subscriber to the draft, so that typing re-renders nothing else. */
export function Composer({ matchId, isDisabled }: { matchId: string; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { outbox } = useSessionServices();
  const reportTyping = useReportTyping(matchId);
  const draft = useChatDraftStore((drafts) => drafts[matchId] ?? '');
  const characterCount = countCharacters(draft);
  const isTooLong = characterCount > LIMITS.messageMaxLength;

  function changeDraft(text: string): void {
    setChatDraft(matchId, text);
    if (text) reportTyping();
  }

  function sendDraft(): void {
    void outbox.enqueueOperation({ kind: 'text', matchId, body: draft.trim() });
    setChatDraft(matchId, '');
  }

  return (
    <>
      {isTooLong && (
        <Text variant="small" color="danger" role="alert">
          {t('chat.tooLong', { max: LIMITS.messageMaxLength, length: characterCount })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <AttachPhotoButton matchId={matchId} isDisabled={isDisabled} />
        <TextInput
          aria-label={t('chat.messageLabel')}
          aria-disabled={isDisabled}
          readOnly={isDisabled}
          multiline
          value={draft}
          onChangeText={changeDraft}
          placeholder={t('chat.messageLabel')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={clsx(
            'max-h-36 min-h-11 flex-1 rounded-[22px] bg-field px-4 py-[9px] font-body text-body',
            isDisabled && 'opacity-40',
          )}
          style={{ color: colors.text }}
        />
        <IconButton
          icon={Send}
          label={t('chat.send')}
          variant="primary"
          isDisabled={isDisabled || characterCount === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
