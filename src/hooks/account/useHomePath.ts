import { useAccount, useUserId } from './useAccount';

/** The first route that the account's state allows. */
export function useHomePath(): string {
  const isSignedIn = useUserId() !== undefined;
  const profile = useAccount().data?.profile;
  if (!isSignedIn) return '/sign-in';
  if (!profile) return '/onboarding';
  return profile.status === 'active' ? '/' : '/suspended';
}
