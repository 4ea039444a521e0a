import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import type { MediaPicker } from '@/components/media/useMediaPicker';
import { LIMITS } from '@/constants/limits';
import { countItems, findCoverItem, type UploadItem } from '@/services/upload-item';
import type { UploadQueue } from '@/services/upload-queue';
import { useDisclosure } from '@/hooks/useDisclosure';
import { AddMediaButton } from './AddMediaButton';
import { FailedUploadRow } from './FailedUploadRow';
import { MediaActionSheet } from './MediaActionSheet';
import { MediaTile } from './MediaTile';

const MAX_ITEM_COUNT = LIMITS.photosPerChicken + LIMITS.videosPerChicken;

interface MediaFieldProps {
  items: UploadItem[];
  uploadQueue: UploadQueue;
  picker: MediaPicker;
  isSaving: boolean;
}

export function MediaField({ items, uploadQueue, picker, isSaving }: MediaFieldProps): ReactNode {
  const { t } = useTranslation();
  const actionSheet = useDisclosure();
  // A snapshot, so that the sheet keeps its content while it closes after an action.
  const [selection, setSelection] = useState<{ item: UploadItem; items: UploadItem[]; title: string }>();

  function getItemLabel(item: UploadItem): string {
    const number = items.filter(({ kind }) => kind === item.kind).indexOf(item) + 1;
    return t(`mediaPicker.itemLabels.${item.kind}`, { number });
  }

  function openActions(item: UploadItem): void {
    setSelection({ item, items, title: getItemLabel(item) });
    actionSheet.open();
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="smallStrong">{t('editor.media')}</Text>
        <Text variant="caption" color="muted">
          {t('editor.mediaCounts', {
            photoCount: countItems(items, 'photo'),
            maxPhotoCount: LIMITS.photosPerChicken,
            videoCount: countItems(items, 'video'),
            maxVideoCount: LIMITS.videosPerChicken,
          })}
        </Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {items.map((item) => (
          <View key={item.key} className="w-1/4 p-1">
            <MediaTile
              item={item}
              label={getItemLabel(item)}
              isCover={item === findCoverItem(items)}
              onPress={() => (item.error ? uploadQueue.retryItem(item) : openActions(item))}
            />
          </View>
        ))}
        {items.length < MAX_ITEM_COUNT && (
          <AddMediaButton
            isWide={items.length === 0}
            isLoading={picker.isPreparing}
            isDisabled={isSaving}
            onPress={picker.openPicker}
          />
        )}
      </View>
      {items.map(
        (item) =>
          item.error && (
            <FailedUploadRow
              key={item.key}
              label={getItemLabel(item)}
              reason={item.error.message}
              onRemove={() => uploadQueue.removeItem(item)}
            />
          ),
      )}
      {selection && (
        <MediaActionSheet
          {...selection}
          uploadQueue={uploadQueue}
          isOpen={actionSheet.isOpen}
          onClose={actionSheet.close}
        />
      )}
      {picker.pickerElement}
    </View>
  );
}
