import type { SignInMethod } from '@/types/api';
import { formatPhoneNumber } from '@/utils/phone-format';
import { useAccount } from './useAccount';

/** The account's phone number or e-mail address, formatted for display. */
export function useIdentifier(method: SignInMethod): string | undefined {
  const identifier = useAccount().data?.[method];
  if (!identifier) return undefined;
  return method === 'phone' ? formatPhoneNumber(identifier) : identifier;
}
