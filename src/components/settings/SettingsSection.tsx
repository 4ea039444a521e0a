import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';

/** A card with a divider between its children. */
export function SettingsSection({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1">
      {title !== undefined && (
        <Text variant="smallStrong" color="muted" role="heading">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-border px-4' : 'px-4'}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
