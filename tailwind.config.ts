import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { DARK_COLORS, FONTS, LIGHT_COLORS, type ThemeColors } from './src/constants/theme';

const toKebabCase = (name: string): string => name.replace(/[A-Z]/g, '-$&').toLowerCase();

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [`--${toKebabCase(name)}`, toRgbChannels(hexColor)]),
  );
}

const colorNames = Object.keys(LIGHT_COLORS).map(toKebabCase);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  theme: {
    fontFamily: { heading: [FONTS.heading], body: [FONTS.body], strong: [FONTS.strong] },
    // A line height under 1.5 clips Thai marks.
    fontSize: {
      display: ['44px', '68px'],
      title: ['28px', '42px'],
      heading: ['20px', '32px'],
      subheading: ['17px', '27px'],
      body: ['16px', '26px'],
      small: ['14px', '22px'],
      caption: ['12px', '19px'],
    },
    extend: {
      colors: Object.fromEntries(colorNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
      borderRadius: { field: '14px', card: '20px', 'swipe-card': '24px', sheet: '28px' },
      spacing: { control: '52px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
