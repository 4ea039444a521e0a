import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';

export function OpenForBreedingBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="success" icon={HeartHandshake} label={t('catalog.openForBreeding')} />;
}
