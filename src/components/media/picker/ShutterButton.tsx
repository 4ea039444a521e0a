import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/core/Touchable';
import type { MediaKind } from '@/types/api';

interface ShutterButtonProps {
  mode: MediaKind;
  isRecording: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ mode, isRecording, isDisabled, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={isRecording ? t('mediaPicker.stopRecording') : t(`mediaPicker.shutter.${mode}`)}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-20 w-20 items-center justify-center rounded-full border-4 border-on-photo',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          isRecording ? 'h-8 w-8 rounded-lg' : 'h-16 w-16 rounded-full',
          mode === 'video' ? 'bg-danger' : 'bg-on-photo',
        )}
      />
    </Touchable>
  );
}
