import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalDocument } from './LegalDocument';

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return <LegalDocument title={t('auth.privacyNotice')} {...t('legal.privacy', { returnObjects: true })} />;
}
