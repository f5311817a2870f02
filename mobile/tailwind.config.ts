import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { COLUMN_WIDTH, PALETTES, RADII, TYPE_SCALE, type Palette } from './constants/theme';

const px = (size: number): string => `${size}px`;

const mapTokens = <From, To>(
  tokens: Record<string, From>,
  convert: (value: From, name: string) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]));

const variablesOf = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]));

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './public/index.html'],
  presets: [nativewind],
  // Colours follow the system through the variables below, so no class needs a `dark:` twin.
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...mapTokens(PALETTES.light, (_, name) => `var(--color-${name})`),
        // Tailwind's reset paints placeholders in this grey, which is too faint to read.
        gray: { 400: 'var(--color-muted)' },
      },
      fontSize: mapTokens(TYPE_SCALE, ([size, line]): [string, string] => [px(size), px(line)]),
      borderRadius: mapTokens(RADII, px),
      maxWidth: { column: px(COLUMN_WIDTH) },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
