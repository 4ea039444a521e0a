import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalDocument } from './LegalDocument';

export function CommunityRulesScreen(): ReactNode {
  const { t } = useTranslation();
  return <LegalDocument title={t('auth.communityRules')} {...t('legal.rules', { returnObjects: true })} />;
}
