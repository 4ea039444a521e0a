import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import { Touchable } from './Touchable';

type CardProps = Omit<ViewProps, 'style'> & { onPress?: () => void };

export function Card({ className, onPress, ...props }: CardProps): ReactNode {
  const cardProps = { ...props, className: clsx('rounded-card bg-surface', className), style: SHADOWS.card };
  return onPress ? <Touchable {...cardProps} onPress={() => onPress()} /> : <View {...cardProps} />;
}
