import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import type { Sex } from '@/types/api';

const ICONS = { rooster: Mars, hen: Venus, unknown: undefined };

export function SexBadge({ sex }: { sex: Sex }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(`catalog.sexes.${sex}`)} icon={ICONS[sex]} tone={sex === 'unknown' ? 'muted' : sex} />
  );
}
