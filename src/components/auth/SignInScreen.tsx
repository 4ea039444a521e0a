import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '@/components/core/LightStatusBar';
import { LegalLinks } from './LegalLinks';
import { SignInForm } from './SignInForm';
import { SignInHero } from './SignInHero';

/** Keeps the error text and the button below the field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      <LightStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SignInHero />
        <View className="gap-3 px-5 pt-1" style={{ paddingBottom: insets.bottom }}>
          <SignInForm />
          <LegalLinks />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
