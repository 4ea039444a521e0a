import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { LIMITS } from '@/constants/limits';
import { useCountdown } from '@/hooks/useCountdown';

export function RecordingTimer(): ReactNode {
  const { t } = useTranslation();
  const { remainingSec } = useCountdown(LIMITS.videoMaxDurationSec);
  return (
    <View role="timer" className="mt-7 flex-row items-center gap-2 rounded-full bg-black/60 px-3 py-1">
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <Text variant="smallStrong" color="onPhoto">
        {t('mediaPicker.secondsLeft', { seconds: remainingSec })}
      </Text>
    </View>
  );
}
