import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { parseChickenPath } from '@/utils/chicken-link';
import { useAccount, useUserId } from '../account/useAccount';
import { useAppConfig } from '../useCatalog';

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

  const [launchPath] = useState(() => parseChickenPath(getLinkingURL()));
  const pendingPath = useRef(launchPath);
  const wasSignInShown = useRef(false);

  useEffect(() => {
    if (!isSignInIncomplete) return;
    wasSignInShown.current = true;
    const subscription = addEventListener('url', ({ url }) => {
      pendingPath.current = parseChickenPath(url) ?? pendingPath.current;
    });
    return () => subscription.remove();
  }, [isSignInIncomplete]);

  useEffect(() => {
    if (!canOpenLink) return;
    if (wasSignInShown.current && pendingPath.current) router.push(pendingPath.current);
    pendingPath.current = undefined;
  }, [canOpenLink]);
}
