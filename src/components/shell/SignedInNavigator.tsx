import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserId } from '@/hooks/account/useAccount';
import { SessionServicesContext } from '@/hooks/session/session-services';
import { useStartSessionServices } from '@/hooks/session/useStartSessionServices';
import { OverlayProvider } from './OverlayProvider';
import { SessionEffects } from './SessionEffects';

function SessionStack({ userId }: { userId: string }): ReactNode {
  const services = useStartSessionServices(userId);
  return (
    <SessionServicesContext value={services}>
      {/* A sheet renders at its nearest provider, and the sheets of these screens need the services. */}
      <OverlayProvider overlay={<SessionEffects />}>
        <Stack screenOptions={{ headerShown: false }} />
      </OverlayProvider>
    </SessionServicesContext>
  );
}

export function SignedInNavigator(): ReactNode {
  const userId = useUserId();
  return userId && <SessionStack key={userId} userId={userId} />;
}
