import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const BACKGROUND_CLASSES = {
  muted: 'bg-field',
  primary: 'bg-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  rooster: 'bg-rooster-tint',
  hen: 'bg-hen-tint',
  onPhoto: 'bg-black/60',
} satisfies Partial<Record<ColorName, string>>;

export type BadgeTone = keyof typeof BACKGROUND_CLASSES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: LucideIcon;
  className?: string;
}

/** A status label. For something to press, use `Chip`. */
export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5',
        BACKGROUND_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
