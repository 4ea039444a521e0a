import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';

interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  color?: 'muted' | 'warning';
}

export function IconNote({ icon, text, color = 'muted' }: IconNoteProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-[3px]">
        <Icon icon={icon} color={color} size={16} />
      </View>
      <Text variant="small" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
