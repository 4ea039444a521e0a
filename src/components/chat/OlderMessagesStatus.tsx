import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getErrorMessage } from '@/utils/error-message';

/** Above the oldest loaded message: a spinner, or the failure of the last request. */
export function OlderMessagesStatus({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  if (!error)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} className="py-5" />;
  return (
    <View className="items-center gap-2 py-4">
      <Text variant="small" color="muted" className="text-center">
        {getErrorMessage(error)}
      </Text>
      <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
    </View>
  );
}
