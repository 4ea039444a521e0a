import ImageIcon from 'lucide-react-native/icons/image';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/core/IconButton';
import { useMediaPicker } from '@/components/media/useMediaPicker';
import { getDevice } from '@/device/device';
import { useSessionServices } from '@/hooks/session/session-services';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { PreparedFile } from '@/utils/media/prepare-file';

const MAX_PHOTOS_PER_SELECTION = 10;

interface AttachPhotoButtonProps {
  matchId: string;
  isDisabled: boolean;
}

export const AttachPhotoButton = memo(function AttachPhotoButton(props: AttachPhotoButtonProps): ReactNode {
  const { matchId, isDisabled } = props;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { outbox } = useSessionServices();
  const label = t('chat.attachPhoto');

  async function sendPhoto(file: PreparedFile): Promise<void> {
    if (file.kind !== 'photo') return;
    const fileName = await getDevice().files.storeFile(file.uri);
    await outbox.enqueueOperation({
      kind: 'image',
      matchId,
      fileName,
      width: file.width,
      height: file.height,
    });
  }

  const picker = useMediaPicker({ title: label, maxPhotoCount: MAX_PHOTOS_PER_SELECTION, onPick: sendPhoto });
  return (
    <>
      {picker.isPreparing ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} className="h-11 w-11" />
      ) : (
        <IconButton
          icon={ImageIcon}
          label={label}
          variant="field"
          isDisabled={isDisabled}
          onPress={picker.openPicker}
        />
      )}
      {picker.pickerElement}
    </>
  );
});
