import type { Config } from 'tailwindcss';

// Their light and dark values are in src/index.css.
const COLORS = 'page card ink muted accent link tint border hairline success warning error';

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  theme: {
    extend: {
      colors: Object.fromEntries(COLORS.split(' ').map((name) => [name, `var(--${name})`])),
    },
  },
} satisfies Config;
