import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useIsOnline } from '@/hooks/query/app-status';
import { useUploadProgress } from '@/stores/upload-progress-store';

/** Covers its parent with the progress that `setUploadProgress` reports for `uploadKey`. */
export function UploadOverlay({ uploadKey }: { uploadKey: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const percent = Math.round(useUploadProgress(uploadKey) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={isOnline ? t('mediaPicker.uploading', { percent }) : t('mediaPicker.uploadsWhenOnline')}
      className="pointer-events-none absolute inset-0 items-center justify-center gap-0.5 bg-black/60"
    >
      {isOnline ? (
        <>
          <Text variant="smallStrong" color="onPhoto" maxFontSizeMultiplier={1.2}>
            {percent}%
          </Text>
          <View className="h-1 w-3/5 max-w-24 overflow-hidden rounded-full bg-white/30">
            <View className="h-1 rounded-full bg-on-photo" style={{ width: `${percent}%` }} />
          </View>
        </>
      ) : (
        <Icon icon={CloudOff} color="onPhoto" />
      )}
    </View>
  );
}
