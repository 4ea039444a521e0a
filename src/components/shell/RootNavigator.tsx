import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { getDevice } from '@/device/device';
import { useAccount, useUserId } from '@/hooks/account/useAccount';
import { useChickenLinkAfterSignIn } from '@/hooks/share/useChickenLinkAfterSignIn';
import { useOptimisticProfile } from '@/hooks/account/useSettings';
import { useAppConfig } from '@/hooks/useCatalog';
import { selectLanguage } from '@/stores/language-store';
import { StartupScreen } from './StartupScreen';

/** Offers the routes that fit the account's state. When the state changes, the router leaves the others. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useUserId() !== undefined;
  const account = useAccount();
  const appConfig = useAppConfig();
  const profile = isSignedIn ? account.data?.profile : undefined;
  useChickenLinkAfterSignIn();
  const isSuspended = profile?.status === 'hidden';

  const language = useOptimisticProfile()?.language;
  useEffect(() => {
    if (isSignedIn && language) selectLanguage(language);
  }, [isSignedIn, language]);

  // Here and not in sign-out, because the server can also end the session or suspend the user.
  useEffect(() => {
    if (!isSignedIn || isSuspended) void getDevice().notifications.clearNotifications();
  }, [isSignedIn, isSuspended]);

  if (isSignedIn && !account.data) return <StartupScreen query={account} />;
  if (isSignedIn && !appConfig.data) return <StartupScreen query={appConfig} />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={profile?.status === 'active'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/verify" />
      </Stack.Protected>
      <Stack.Protected guard={profile === null}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isSuspended}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}
