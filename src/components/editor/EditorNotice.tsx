import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';

interface EditorNoticeProps {
  icon: LucideIcon;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EditorNotice({ icon, message, action }: EditorNoticeProps): ReactNode {
  return (
    <View className="min-h-control flex-row items-center gap-2.5 rounded-field bg-tint px-4">
      <Icon icon={icon} color="primary" size={20} />
      <Text variant="small" className="flex-1 py-2">
        {message}
      </Text>
      {action && <Button {...action} variant="text" size="small" className="-mx-3" />}
    </View>
  );
}
