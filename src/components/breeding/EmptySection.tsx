import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { TintedIcon } from './TintedIcon';

interface EmptySectionProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The empty state of a part of a screen, where `EmptyState` is too tall. */
export function EmptySection({ icon, title, message }: EmptySectionProps): ReactNode {
  return (
    <View className="items-center gap-1 rounded-card border border-border p-5">
      <TintedIcon icon={icon} tone="primary" />
      <Text variant="subheading" className="pt-1 text-center">
        {title}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
