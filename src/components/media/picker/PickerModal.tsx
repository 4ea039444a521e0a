import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';

interface PickerModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The camera and the crop editor share this modal, because iOS cannot present one while another closes. */
export function PickerModal({ title, onClose, children }: PickerModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useCloseOnBlur(onClose);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View
          className="flex-1 bg-photo-panel"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 12 }}
        >
          <View className="min-h-14 flex-row items-center gap-2 px-3">
            <IconButton icon={X} label={t('common.close')} variant="onPhoto" onPress={onClose} />
            <Text variant="heading" color="onPhoto" role="heading" numberOfLines={1} className="flex-1">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
