import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({
  actions,
  ...sheet
}: SheetControlProps & { title: string; actions: SheetAction[] }): ReactNode {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            className="min-h-14 flex-row items-center gap-3.5"
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-field">
              <Icon icon={icon} color={isDestructive ? 'danger' : 'text'} size={20} />
            </View>
            <Text color={isDestructive ? 'danger' : 'text'} className="flex-1">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
