import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The large title of a tab. `children` are actions at the end of the row. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-5">
      <Text variant="title" role="heading" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
