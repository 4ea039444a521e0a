import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentifier } from '@/hooks/account/useIdentifier';
import type { SignInMethod } from '@/types/api';
import { SettingsRow } from './SettingsRow';

const TILES = { phone: { icon: Smartphone, color: 'green' }, email: { icon: Mail, color: 'blue' } } as const;

export function IdentifierRow({ method }: { method: SignInMethod }): ReactNode {
  const { t } = useTranslation();
  const identifier = useIdentifier(method);
  return (
    <SettingsRow
      {...TILES[method]}
      label={t(`auth.methods.${method}`)}
      value={identifier ?? t('common.add')}
      onPress={() => router.push({ pathname: '/settings/identifier', params: { method } })}
    />
  );
}
