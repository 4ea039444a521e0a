import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { getDevice } from '@/device/device';
import { isPendingItem, type UploadItem } from '@/services/upload-item';

interface MediaTileProps {
  item: UploadItem;
  label: string;
  isCover: boolean;
  onPress: () => void;
}

export function MediaTile({ item, label, isCover, onPress }: MediaTileProps): ReactNode {
  const { t } = useTranslation();
  const { key, kind, files, media, error } = item;
  return (
    <Touchable
      aria-label={[label, isCover && t('editor.cover'), error && t('common.retry')]
        .filter(Boolean)
        .join(', ')}
      aria-busy={isPendingItem(item)}
      onPress={onPress}
      className="aspect-[4/5] items-center justify-center overflow-hidden rounded-field bg-field"
    >
      {files ? (
        <Image
          source={{ uri: getDevice().files.getStoredFileUri(files.image) }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ChickenThumbnail cover={media} className="absolute inset-0" />
      )}
      {isPendingItem(item) && <UploadOverlay uploadKey={key} />}
      {media && kind === 'video' && (
        <View className="h-9 w-9 items-center justify-center rounded-full bg-black/60">
          <Icon icon={Play} color="onPhoto" size={16} isFilled />
        </View>
      )}
      {media && isCover && (
        <View className="absolute bottom-1.5 left-1.5 rounded-full bg-surface px-2">
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {t('editor.cover')}
          </Text>
        </View>
      )}
      {error && (
        <>
          <View className="absolute inset-0 bg-brand opacity-60" />
          <View className="absolute inset-0 bg-black/45" />
          <Icon icon={RotateCw} color="onPhoto" />
          <Text
            variant="captionStrong"
            color="onPhoto"
            maxFontSizeMultiplier={1.2}
            className="pt-0.5 text-center"
          >
            {t('common.retry')}
          </Text>
        </>
      )}
    </Touchable>
  );
}
