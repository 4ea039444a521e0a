import type { ReactNode } from 'react';
import { Dimensions, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { Text } from './Text';

const ANIMATION_DURATION_MS = 150;

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Runs after the closing animation. */
  onHidden?: () => void;
  /** Covers the parent without a native modal, of which iOS presents only one at a time. */
  isInline?: boolean;
  children: ReactNode;
}

export function Dialog({ isOpen, title, onClose, onHidden, isInline, children }: DialogProps): ReactNode {
  return (
    <Modal
      isVisible={isOpen}
      coverScreen={!isInline}
      // The default is the window's height, which on Android excludes the system bars.
      deviceHeight={Dimensions.get('screen').height}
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
      style={{ margin: 0, padding: 20 }}
    >
      <View
        role={isInline ? 'dialog' : undefined}
        onAccessibilityEscape={onClose}
        className="max-h-[90%] w-full max-w-sm self-center overflow-hidden rounded-sheet border border-border bg-surface"
      >
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6">
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}
