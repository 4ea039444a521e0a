import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';

/** Leaves room below the focused field for its error text. */
const FIELD_CLEARANCE = 48;

/** A scrolling form whose focused field and `footer` stay above the keyboard. */
export function FormScreen({ footer, children, ...screen }: ScreenProps & { footer: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background="surface" {...screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-4 px-5 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
