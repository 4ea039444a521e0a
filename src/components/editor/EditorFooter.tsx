import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useIsOnline } from '@/hooks/query/app-status';
import { isPendingItem, isUploadedPhoto, type UploadItem } from '@/services/upload-item';
import type { SaveMode } from './useEditorActions';

interface EditorFooterProps {
  items: UploadItem[];
  isPreparing: boolean;
  canAddAnother: boolean;
  runningSaveMode: SaveMode | undefined;
  onSave: (mode: SaveMode) => void;
}

export function EditorFooter({
  items,
  isPreparing,
  canAddAnother,
  runningSaveMode,
  onSave,
}: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasUploadedPhoto = items.some(isUploadedPhoto);
  const canSave = isOnline && hasUploadedPhoto && !isPreparing;
  const pendingCount = items.filter(isPendingItem).length;
  const isWaiting = !hasUploadedPhoto || (runningSaveMode !== undefined && pendingCount > 0);

  function getButtonProps(mode: SaveMode): Omit<ButtonProps, 'label'> {
    return {
      isLoading: runningSaveMode === mode,
      isDisabled: runningSaveMode ? runningSaveMode !== mode : !canSave,
      onPress: () => onSave(mode),
      className: mode === 'close' ? 'grow' : 'shrink',
    };
  }

  return (
    <>
      {isOnline && isWaiting && (
        <Text variant="caption" color="muted" aria-live="polite" className="-mt-1 text-center">
          {pendingCount > 0
            ? t('editor.waitingForUploads', { count: pendingCount })
            : t('editor.photoRequired')}
        </Text>
      )}
      <View className="flex-row gap-2">
        {canAddAnother && (
          <Button
            label={t('editor.saveAndAddAnother')}
            variant="secondary"
            {...getButtonProps('addAnother')}
          />
        )}
        <Button label={t('common.save')} {...getButtonProps('close')} />
      </View>
    </>
  );
}
