import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';

const BACKGROUND_CLASSES = { primary: 'bg-tint', success: 'bg-success-tint', warning: 'bg-warning-tint' };

export function TintedIcon({
  icon,
  tone,
}: {
  icon: LucideIcon;
  tone: keyof typeof BACKGROUND_CLASSES;
}): ReactNode {
  return (
    <View className={clsx('h-10 w-10 items-center justify-center rounded-xl', BACKGROUND_CLASSES[tone])}>
      <Icon icon={icon} color={tone} size={20} />
    </View>
  );
}
