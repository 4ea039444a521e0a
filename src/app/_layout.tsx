import type { ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { RootNavigator } from '@/components/shell/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
