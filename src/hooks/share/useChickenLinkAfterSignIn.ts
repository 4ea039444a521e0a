import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { usePendingLinkStore } from '@/stores/pending-link-store';
import { parseChickenPath } from '@/utils/chicken-link';
import { useAccount, useUserId } from '../account/useAccount';
import { useAppConfig } from '../useCatalog';

function storeChickenLink(url: string | null): void {
  const path = parseChickenPath(url);
  if (path) usePendingLinkStore.setState({ path });
}

/**
 * The router drops a link that arrives before sign-in and onboarding are complete. This hook opens it
 * afterwards, once. Links that arrive for an active user are left to the router.
 */
export function useChickenLinkAfterSignIn(): void {
  const isSignedIn = useUserId() !== undefined;
  const profile = useAccount().data?.profile;
  const hasAppConfig = useAppConfig().data !== undefined;
  const isSignInIncomplete = !isSignedIn || profile === null;
  const canOpenLink = isSignedIn && hasAppConfig && profile?.status === 'active';

  const isLaunchLinkHandled = useRef(false);

  useEffect(() => {
    if (!isSignInIncomplete) return;
    if (!isLaunchLinkHandled.current) storeChickenLink(getLinkingURL());
    isLaunchLinkHandled.current = true;
    const subscription = addEventListener('url', ({ url }) => storeChickenLink(url));
    return () => subscription.remove();
  }, [isSignInIncomplete]);

  useEffect(() => {
    if (!canOpenLink) return;
    isLaunchLinkHandled.current = true;
    const { path } = usePendingLinkStore.getState();
    if (!path) return;
    usePendingLinkStore.setState({ path: null });
    router.push(path);
  }, [canOpenLink]);
}
