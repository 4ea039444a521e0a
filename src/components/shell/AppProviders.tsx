import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient } from '@/hooks/query/query-client';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useThemeColors } from '@/hooks/useThemeColors';
import { ConfirmationHost } from './ConfirmationHost';
import { OverlayProvider } from './OverlayProvider';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { background } = useThemeColors();
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
            <StatusBar style="auto" />
            <OverlayProvider overlay={<ConfirmationHost />}>{children}</OverlayProvider>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
