import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  secondary: { backgroundClass: 'bg-tint', color: 'primary' },
  neutral: { backgroundClass: 'bg-field', color: 'text' },
  onField: { backgroundClass: 'bg-surface', color: 'primary' },
  danger: { backgroundClass: 'bg-danger', color: 'onPrimary' },
  text: { backgroundClass: 'bg-transparent', color: 'primary' },
  dangerText: { backgroundClass: 'bg-transparent', color: 'danger' },
  onBrand: { backgroundClass: 'bg-on-photo', color: 'brand' },
  onBrandOutline: { backgroundClass: 'border border-on-photo bg-brand', color: 'onPhoto' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isIconFilled,
    isLoading,
    isDisabled,
  } = props;
  const colors = useThemeColors();
  const { backgroundClass, color } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center rounded-full py-1',
        isLarge ? 'min-h-control gap-2 px-5' : 'min-h-11 gap-1.5 px-4',
        backgroundClass,
        isDisabled && 'opacity-40',
        props.className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && (
        <Icon icon={icon} color={color} size={isLarge ? 20 : 17} isFilled={isIconFilled} />
      )}
      <Text variant={isLarge ? 'subheading' : 'smallHeading'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
