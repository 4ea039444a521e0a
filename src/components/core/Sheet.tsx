import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDevice } from '@/device/device';
import { useThemeColors } from '@/hooks/useThemeColors';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheet-context';
import { Text } from './Text';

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

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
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
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const handleBackButton = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      // Dismissing a sheet that is already closed makes the library ignore the next present().
      if (isPresented.current) modalRef.current?.dismiss();
      return;
    }
    isPresented.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return getDevice().interceptBackButton(() => handleBackButton());
  }, [isOpen]);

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
      ref={modalRef}
      onDismiss={() => {
        isPresented.current = false;
        onClose();
      }}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 28 }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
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
