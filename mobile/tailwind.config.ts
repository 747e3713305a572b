import type { Config } from 'tailwindcss';
import type { PluginAPI } from 'tailwindcss/types/config';
import { DARK, FONTS, LIGHT, RADII, TYPE_SCALE, type Palette } from './shared/theme/tokens';

const mapValues = <T, U>(record: Record<string, T>, map: (value: T, key: string) => U) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value, key)]));

const variables = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]));

export default {
  content: ['./App.tsx', './{features,navigation,shared}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no usable types
  presets: [require('nativewind/preset')],
  theme: {
    // Tailwind's reset colours placeholders with gray-400, whose default is too faint.
    colors: {
      transparent: 'transparent',
      gray: { 400: 'var(--quiet)' },
      ...mapValues(LIGHT, (_, role) => `var(--${role})`),
    },
    fontFamily: mapValues(FONTS, (family) => [family]),
    fontSize: mapValues(TYPE_SCALE, ([size, line]): [string, string] => [`${size}px`, `${line}px`]),
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    letterSpacing: { label: '1.4px' },
  },
  plugins: [
    ({ addBase }: PluginAPI) =>
      addBase({
        ':root': variables(LIGHT),
        '@media (prefers-color-scheme: dark)': { ':root': variables(DARK) },
      }),
  ],
} satisfies Config;
