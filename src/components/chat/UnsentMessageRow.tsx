import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { getDevice } from '@/device/device';
import { useUnsentMessage } from '@/hooks/chat/useUnsentMessage';
import type { MessageEntry } from '@/outbox/outbox-entry';
import { requestConfirmation } from '@/stores/confirmation-store';
import { getErrorCodeMessage } from '@/utils/error-message';
import { PhotoFrame } from './PhotoFrame';
import { TextBubble } from './TextBubble';

function StatusLabel({ label, isError }: { label: string; isError?: boolean }): ReactNode {
  const color = isError ? 'danger' : 'muted';
  return (
    <View aria-live="polite" className="max-w-full flex-row items-center gap-1 px-1">
      <Icon icon={isError ? CircleAlert : Clock} color={color} size={13} />
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A message that is still in the outbox. */
export const UnsentMessageRow = memo(function UnsentMessageRow({
  entry,
}: {
  entry: MessageEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { status, retryMessage, deleteMessage } = useUnsentMessage(entry);
  const onPress = status === 'pending' ? undefined : retryMessage;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteMessage();
  }

  return (
    <View className="items-end gap-0.5 py-[3px]">
      {entry.kind === 'text' ? (
        <TextBubble body={entry.body} isOwn onPress={onPress} />
      ) : (
        <PhotoFrame photo={entry} onPress={onPress}>
          <Image source={getDevice().files.getStoredFileUri(entry.fileName)} style={{ flex: 1 }} />
          {status === 'pending' && <UploadOverlay uploadKey={entry.clientId} />}
        </PhotoFrame>
      )}
      {status === 'pending' && <StatusLabel label={t('chat.statuses.pending')} />}
      {status === 'failed' && (
        <View className="max-w-full flex-row">
          <Touchable className="min-h-11 shrink justify-center" onPress={retryMessage}>
            <StatusLabel isError label={t('chat.statuses.failed')} />
          </Touchable>
          <Touchable className="min-h-11 min-w-11 items-center justify-center px-1" onPress={confirmDeletion}>
            <Text variant="captionStrong" color="muted">
              {t('common.delete')}
            </Text>
          </Touchable>
        </View>
      )}
      {entry.rejectionCode && (
        <>
          <StatusLabel
            isError
            label={t('chat.rejected', { reason: getErrorCodeMessage(entry.rejectionCode) })}
          />
          <View className="flex-row gap-2 py-1">
            <Button
              label={t('common.delete')}
              icon={Trash}
              variant="neutral"
              size="small"
              onPress={confirmDeletion}
            />
            <Button
              label={t('common.retry')}
              icon={RotateCw}
              variant="secondary"
              size="small"
              onPress={retryMessage}
            />
          </View>
        </>
      )}
    </View>
  );
});
