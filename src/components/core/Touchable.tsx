import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

// NativeWind drops a `style` function on phones.
type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role and visible feedback while pressed. */
export function Touchable({ className, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" className={clsx('active:opacity-70', className)} {...props} />;
}
