import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { backgroundClass: 'bg-transparent', color: 'text' },
  field: { backgroundClass: 'bg-field', color: 'text' },
  surface: { backgroundClass: 'bg-surface', color: 'text' },
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  onPhoto: { backgroundClass: 'bg-black/30', color: 'onPhoto' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, variant = 'plain', badgeCount = 0, isDisabled, className } = props;
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        backgroundClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={color} />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
