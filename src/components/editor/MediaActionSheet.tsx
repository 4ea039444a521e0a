import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/core/ActionSheet';
import type { SheetControlProps } from '@/components/core/Sheet';
import { findCoverItem, isUploadedPhoto, type UploadItem } from '@/services/upload-item';
import type { UploadQueue } from '@/services/upload-queue';
import { showToast } from '@/utils/toast';

interface MediaActionSheetProps extends SheetControlProps {
  title: string;
  item: UploadItem;
  items: UploadItem[];
  uploadQueue: UploadQueue;
}

export function MediaActionSheet({ item, items, uploadQueue, ...sheet }: MediaActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const index = items.indexOf(item);
  const moveItem = (toIndex: number): void => uploadQueue.moveItem(index, toIndex);

  function removeItem(): void {
    const isLastPhoto = isUploadedPhoto(item) && !findCoverItem(items.filter((other) => other !== item));
    if (isLastPhoto) showToast('error', t('editor.lastPhoto'));
    else uploadQueue.removeItem(item);
  }

  const actions: SheetAction[] = [];
  if (item.kind === 'photo' && item !== findCoverItem(items)) {
    actions.push({ label: t('editor.setCover'), icon: ImageIcon, onPress: () => moveItem(0) });
  }
  if (index > 0) {
    actions.push({ label: t('editor.moveEarlier'), icon: ArrowLeft, onPress: () => moveItem(index - 1) });
  }
  if (index < items.length - 1) {
    actions.push({ label: t('editor.moveLater'), icon: ArrowRight, onPress: () => moveItem(index + 1) });
  }
  actions.push({ label: t('common.remove'), icon: Trash, isDestructive: true, onPress: removeItem });

  return <ActionSheet {...sheet} actions={actions} />;
}
