import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, MAX_FONT_SCALE } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

const VARIANT_CLASSES = {
  display: 'font-heading text-display',
  title: 'font-heading text-title',
  heading: 'font-heading text-heading',
  subheading: 'font-heading text-subheading',
  smallHeading: 'font-heading text-small',
  body: 'font-body text-body',
  bodyStrong: 'font-strong text-body',
  small: 'font-body text-small',
  smallStrong: 'font-strong text-small',
  caption: 'font-body text-caption',
  captionStrong: 'font-strong text-caption',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

/** Set the font with `variant` and the color with `color`; `className` is for layout. */
export function Text({ variant = 'body', color = 'text', className, style, ...props }: TextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // React Native maps `aria-live` only on a View.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
