import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useThemeColors } from '@/hooks/useThemeColors';

interface AddMediaButtonProps {
  /** Takes a whole row of the grid instead of one cell. */
  isWide: boolean;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddMediaButton({ isWide, isLoading, isDisabled, onPress }: AddMediaButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className={clsx('p-1', isWide ? 'w-full' : 'w-1/4')}>
      <Touchable
        aria-label={t('editor.addMedia')}
        aria-busy={isLoading}
        disabled={isLoading || isDisabled}
        onPress={onPress}
        className={clsx(
          'items-center justify-center gap-0.5 rounded-field border border-dashed border-primary bg-tint',
          isWide ? 'min-h-28 p-3' : 'aspect-[4/5]',
          isDisabled && 'opacity-40',
        )}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.primary} className="h-6" />
        ) : (
          <Icon icon={Camera} color="primary" size={24} />
        )}
        <Text variant="smallStrong" color="primary">
          {t(isWide ? 'editor.addMedia' : 'common.add')}
        </Text>
        {isWide && (
          <Text variant="caption" color="muted" className="text-center">
            {t('editor.mediaHint')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
