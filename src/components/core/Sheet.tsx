import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { IconButton } from './IconButton';
import { useRegisterOverlay } from './overlay-context';
import { IsInSheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-parts';
import { Text } from './Text';
import { useSheetModal } from './useSheetModal';

const FULL_HEIGHT_SNAP_POINTS = ['94%'];

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  headerAction?: ReactNode;
  /** For content with a list of its own. By default the sheet fits its content, pads it and scrolls it. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The children render in a portal above the navigator, so they cannot read the screen's contexts. */
export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  isFullHeight,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalProps = useSheetModal(isOpen, onClose);
  useCloseOnBlur(onClose, isOpen);
  useRegisterOverlay(isOpen);

  const header = (
    <View className="flex-row items-center pb-2 pl-5 pr-2.5">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      {headerAction}
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      {...modalProps}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInSheetContext value>
        {isFullHeight ? (
          <View role="dialog" aria-modal aria-label={title} className="flex-1">
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View role="dialog" aria-modal aria-label={title} style={{ paddingBottom: insets.bottom + 16 }}>
              {header}
              <View className="gap-4 px-5">{children}</View>
            </View>
          </BottomSheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
