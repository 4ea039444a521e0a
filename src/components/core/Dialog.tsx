import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { Text } from './Text';

const ANIMATION_DURATION_MS = 150;

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Runs after the closing animation. iOS cannot present another modal before that. */
  onHidden?: () => void;
  children: ReactNode;
}

export function Dialog({ isOpen, title, onClose, onHidden, children }: DialogProps): ReactNode {
  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.55}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={{ margin: 0, padding: 20 }}
    >
      <View className="max-h-[90%] w-full max-w-sm self-center overflow-hidden rounded-sheet bg-surface">
        <ScrollView bounces={false} contentContainerClassName="gap-3 p-6">
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}
