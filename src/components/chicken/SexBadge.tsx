import { clsx } from 'clsx';
import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import type { Sex } from '@/types/api';

const ICONS = { rooster: Mars, hen: Venus };

interface SexBadgeProps {
  sex: Sex;
  /** Leaves the width to the name beside it. An unknown sex has no icon, and then renders nothing. */
  isIconOnly?: boolean;
}

export function SexBadge({ sex, isIconOnly }: SexBadgeProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`catalog.sexes.${sex}`);
  if (sex === 'unknown') return !isIconOnly && <Badge label={label} />;
  if (!isIconOnly) return <Badge label={label} icon={ICONS[sex]} tone={sex} />;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={clsx('rounded-full p-1', sex === 'rooster' ? 'bg-rooster-tint' : 'bg-hen-tint')}
    >
      <Icon icon={ICONS[sex]} color={sex} size={13} />
    </View>
  );
}
